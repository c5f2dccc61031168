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
  /** For a label that is much longer than its neighbors'. */
  isWide?: boolean;
}

/** An icon over a label. Tools share the width of their bar. */
export function ToolButton({
  icon,
  label,
  isWide = false,
  ...pressableProps
}: ToolButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const isDisabled = pressableProps.disabled;

  return (
    <Pressable
      role="button"
      aria-label={label}
      {...pressableProps}
      style={({ pressed }) => [styles.button, isWide && styles.wide, pressed && styles.pressed]}
    >
      <Icon name={icon} color={isDisabled ? colors.disabled : colors.accent} />
      <AppText
        variant="toolLabel"
        numberOfLines={1}
        adjustsFontSizeToFit
        color={isDisabled ? 'disabled' : 'secondaryText'}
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
  wide: { flex: 1.2 },
  pressed: { backgroundColor: colors.fill },
}));
