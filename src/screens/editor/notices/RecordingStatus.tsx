import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { useAnnouncement } from '@/components/useAnnouncement';
import type { Song } from '@/song/model';
import { useAppSelector } from '@/store/hooks';
import { selectSettings } from '@/store/settings/settingsSlice';
import { selectEngineStatus } from '@/store/transport/transportSelectors';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { DURATION_MS, SPACING } from '@/theme/tokens';

import { describeRecordingState, getRecordingHint } from './recordingMessages';

/** A state that lasts only as long as the input latency ends before its hint is visible. */
const HINT_DELAY_MS = 100;

/** Shows the current hint, and announces the recording state to screen readers. */
export function RecordingStatus({ song }: { song: Song }): ReactElement | null {
  const styles = useStyles();
  const status = useAppSelector(selectEngineStatus);
  const settings = useAppSelector(selectSettings);

  const stateDescription = describeRecordingState(song, status);
  const [hasRecorded, setHasRecorded] = useState(false);
  if (stateDescription !== null && !hasRecorded) setHasRecorded(true);
  useAnnouncement(stateDescription ?? (hasRecorded ? 'Recording ended' : undefined));

  const hint = getRecordingHint(song, status, settings);
  if (!hint) return null;
  return (
    <Animated.View
      key={hint.message}
      entering={FadeIn.duration(DURATION_MS.fast).delay(HINT_DELAY_MS)}
      style={styles.hint}
    >
      <View aria-hidden style={styles.badge}>
        {hint.stepNumber === undefined ? (
          <View style={styles.dot} />
        ) : (
          <AppText variant="toolLabel" color="onFill" style={styles.stepNumber}>
            {hint.stepNumber}
          </AppText>
        )}
      </View>
      <AppText variant="pill" color="editorBackground" style={styles.message}>
        {hint.message}
      </AppText>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // It fits under the name of the lowest lane, and its margin keeps a card off that name.
  hint: {
    alignSelf: 'center',
    marginTop: 10,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: 5,
    paddingRight: SPACING.md,
    borderRadius: 15,
    backgroundColor: colors.text,
    boxShadow: colors.shadow,
    pointerEvents: 'none',
  },
  badge: {
    width: 20,
    height: 20,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.recordFill,
  },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.onFill },
  stepNumber: { fontWeight: '700' },
  message: { flexShrink: 1 },
}));
