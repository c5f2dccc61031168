import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/ThemeContext';
import { TOUCH_TARGET } from '@/theme/tokens';

import { Icon } from './Icon';
import type { IconName } from './icons';

interface HeaderButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  disabled?: boolean;
  color?: string;
  /** When set, the button is a switch with this state. */
  isActive?: boolean;
}

/** A floating round button, drawn in glass where the system has it. */
export function HeaderButton({
  icon,
  label,
  onPress,
  disabled = false,
  color,
  isActive,
}: HeaderButtonProps): ReactElement {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const enabledColor = color ?? (isActive === false ? colors.secondaryText : colors.accent);
  const iconElement = <Icon name={icon} color={disabled ? colors.disabled : enabledColor} />;

  return (
    <Pressable
      role={isActive === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isActive}
      disabled={disabled}
      onPress={onPress}
      style={styles.circle}
    >
      {({ pressed }) =>
        isLiquidGlassAvailable() && !isActive ? (
          <GlassView
            isInteractive={!disabled}
            colorScheme={isDark ? 'dark' : 'light'}
            style={styles.circle}
          >
            {iconElement}
          </GlassView>
        ) : (
          <View
            style={[
              styles.circle,
              isActive ? styles.active : styles.raised,
              pressed && styles.pressed,
            ]}
          >
            {iconElement}
          </View>
        )
      }
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  raised: { backgroundColor: colors.raised, boxShadow: colors.shadow },
  active: { backgroundColor: colors.accentTint, borderWidth: 1.5, borderColor: colors.accent },
  pressed: { backgroundColor: colors.fillPressed, transform: [{ scale: 0.94 }] },
}));
