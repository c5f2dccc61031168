import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import type { IconName } from '@/components/icons';
import { useAnnouncement } from '@/components/useAnnouncement';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/ThemeContext';
import { DURATION_MS, RADIUS, SPACING, TOUCH_TARGET } from '@/theme/tokens';

const MAX_CARD_FONT_SCALE = 1.3;

interface NoticeCardProps {
  icon: IconName;
  title: string;
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

/** A notice that floats over the lanes, which are too narrow for a `Banner`. */
export function NoticeCard({
  icon,
  title,
  message,
  isError = false,
  action,
  onDismiss,
}: NoticeCardProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  useAnnouncement(title);

  return (
    <Animated.View role="status" entering={FadeIn.duration(DURATION_MS.normal)} style={styles.card}>
      <View style={styles.titleRow}>
        <Icon name={icon} size={20} color={isError ? colors.record : colors.accent} />
        <AppText variant="pill" maxFontSizeMultiplier={MAX_CARD_FONT_SCALE} style={styles.title}>
          {title}
        </AppText>
        {onDismiss && <IconButton icon="close" label="Dismiss" onPress={onDismiss} />}
      </View>
      <AppText
        variant="footnote"
        color="secondaryText"
        maxFontSizeMultiplier={MAX_CARD_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && <Button {...action} variant="plain" style={styles.action} />}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    width: '100%',
    maxWidth: 340,
    alignSelf: 'center',
    borderRadius: 16,
    backgroundColor: colors.raised,
    boxShadow: colors.shadow,
  },
  titleRow: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
  },
  title: { flex: 1, marginLeft: SPACING.sm, marginVertical: SPACING.sm, fontWeight: '600' },
  message: { marginTop: -SPACING.xs, marginHorizontal: SPACING.md, marginBottom: SPACING.md },
  action: {
    minHeight: TOUCH_TARGET,
    marginHorizontal: SPACING.sm,
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentTint,
  },
}));
