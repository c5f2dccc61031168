import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import type { IconName } from '@/components/icons';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/ThemeContext';
import { RADIUS } from '@/theme/tokens';

export const TOOL_BAR_HEIGHT = 56;

interface ToolButtonProps extends Omit<PressableProps, 'children' | 'style'> {
  icon: IconName;
  label: string;
}

/** An icon over a label. Tools share the width of their bar. */
export function ToolButton({ icon, label, ...pressableProps }: ToolButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const isDisabled = pressableProps.disabled;

  return (
    <Pressable
      role="button"
      aria-label={label}
      {...pressableProps}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Icon name={icon} color={isDisabled ? colors.disabled : colors.accent} />
      <AppText
        variant="toolLabel"
        color={isDisabled ? 'disabled' : 'secondaryText'}
        style={styles.label}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flex: 1,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: RADIUS.tool,
  },
  // Wider than the button, so that a long label in large text stays on one line.
  label: { width: 96, textAlign: 'center', pointerEvents: 'none' },
  pressed: { backgroundColor: colors.fill },
}));
