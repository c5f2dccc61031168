import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/ThemeContext';
import { PRESSED_OPACITY, RADIUS, SPACING, TOUCH_TARGET } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import type { IconName } from './icons';
import { useAnnouncement } from './useAnnouncement';

const MAX_BANNER_FONT_SCALE = 1.4;

interface BannerProps {
  icon: IconName;
  message: string;
  tone?: 'info' | 'error';
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

/** A notice that stays in the layout until its cause is gone. The caller sets its margins. */
export function Banner({
  icon,
  message,
  tone = 'info',
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const isError = tone === 'error';
  useAnnouncement(message);

  return (
    <View role="status" style={[styles.banner, isError && styles.errorBanner]}>
      <Icon name={icon} size={20} color={isError ? colors.record : colors.accent} />
      <AppText
        variant="footnote"
        maxFontSizeMultiplier={MAX_BANNER_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <Pressable
          role="button"
          onPress={action.onPress}
          style={({ pressed }) => [styles.action, pressed && styles.pressed]}
        >
          <AppText variant="pill" color={isError ? 'recordText' : 'accentText'}>
            {action.label}
          </AppText>
        </Pressable>
      )}
      {onDismiss && <IconButton icon="close" label="Dismiss" onPress={onDismiss} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.tool,
    backgroundColor: colors.accentTint,
  },
  errorBanner: { backgroundColor: colors.recordTint },
  message: { flex: 1, paddingHorizontal: 10, paddingVertical: SPACING.sm },
  action: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: SPACING.md },
  pressed: { opacity: PRESSED_OPACITY },
}));
