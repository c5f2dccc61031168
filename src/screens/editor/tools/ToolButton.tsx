import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import type { IconName } from '@/components/icons';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/ThemeContext';
import { RADIUS, TOUCH_TARGET } from '@/theme/tokens';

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
        numberOfLines={1}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGET,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: RADIUS.tool,
  },
  pressed: { backgroundColor: colors.fill },
}));
