import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { dismissNotice, type Notice, selectCurrentNotice } from '@/store/notices/noticeSlice';
import type { ColorName } from '@/theme/colors';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/ThemeContext';
import { DURATION_MS, HEADER_HEIGHT, RADIUS, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { useAnnouncement } from './useAnnouncement';

const BASE_DURATION_MS = 1800;
const DURATION_PER_CHARACTER_MS = 45;

const TONE_ICONS: Record<Notice['tone'], { name: IconName; color: ColorName }> = {
  info: { name: 'info', color: 'accent' },
  success: { name: 'success', color: 'success' },
  error: { name: 'error', color: 'record' },
};

/** Shows the queued notices one at a time, below the header. Touches pass through them. */
export function ToastHost(): ReactElement | null {
  const notice = useAppSelector(selectCurrentNotice);
  return notice && <Toast key={notice.id} notice={notice} />;
}

function Toast({ notice }: { notice: Notice }): ReactElement {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const icon = TONE_ICONS[notice.tone];
  const entryProgress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: entryProgress.get(),
    transform: [{ translateY: (entryProgress.get() - 1) * SPACING.md }],
  }));

  useAnnouncement(notice.message);

  useEffect(() => {
    entryProgress.set(withTiming(1, { duration: DURATION_MS.fast }));
    const durationMs = BASE_DURATION_MS + notice.message.length * DURATION_PER_CHARACTER_MS;
    const timer = setTimeout(() => dispatch(dismissNotice(notice.id)), durationMs);
    return () => clearTimeout(timer);
  }, [dispatch, entryProgress, notice]);

  return (
    <View style={[styles.host, { top: insets.top + HEADER_HEIGHT }]}>
      <Animated.View accessible role="alert" style={[styles.toast, animatedStyle]}>
        <Icon name={icon.name} size={20} color={colors[icon.color]} />
        <AppText variant="subtitle" style={styles.message}>
          {notice.message}
        </AppText>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  host: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: 440,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.raised,
    boxShadow: colors.shadow,
  },
  message: { flexShrink: 1, fontWeight: '500' },
}));
