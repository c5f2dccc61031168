import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, Pressable, View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/ThemeContext';
import { DISABLED_OPACITY, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './icons';

interface RowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  /** Shown before the title. */
  leading?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  /** Shown at the trailing edge. */
  children?: ReactNode;
}

/** One row of a `Group`. */
export function Row({
  title,
  subtitle,
  value,
  icon,
  leading,
  onPress,
  disabled = false,
  children,
  ...accessibilityProps
}: RowProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} color={colors.accent} />}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <AppText variant="control">{title}</AppText>
          {subtitle !== undefined && (
            <AppText variant="footnote" color="secondaryText">
              {subtitle}
            </AppText>
          )}
        </View>
        {value !== undefined && <AppText color="secondaryText">{value}</AppText>}
      </View>
      {children}
    </>
  );

  if (!onPress) {
    return (
      <View accessible={children === undefined} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={title}
      accessibilityHint={subtitle}
      {...accessibilityProps}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed, disabled && styles.disabled]}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  // With large text the value wraps under the title, which would otherwise break inside a word.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  titles: { flexGrow: 1, maxWidth: '100%', gap: 2 },
  pressed: { backgroundColor: colors.fillPressed },
  disabled: { opacity: DISABLED_OPACITY },
}));
