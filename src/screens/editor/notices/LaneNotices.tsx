import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Song } from '@/song/model';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSettings } from '@/store/settings/settingsSlice';
import { retryAudio } from '@/store/transport/editorSession';
import { selectEngineStatus } from '@/store/transport/transportSelectors';
import { SPACING } from '@/theme/tokens';

import { NoticeCard } from './NoticeCard';
import { RecordingStatus } from './RecordingStatus';
import { useCalibrationOffer } from './useCalibrationOffer';

/** Hints and notices float over the lanes, so that none of them moves or hides a control. */
export function LaneNotices({ song }: { song: Song }): ReactElement {
  const { deviceState, route } = useAppSelector(selectEngineStatus);
  const { headphoneReminder } = useAppSelector(selectSettings);
  const [isReminderDismissed, setIsReminderDismissed] = useState(false);
  const calibrationOffer = useCalibrationOffer();

  const isOnSpeaker = deviceState === 'ready' && route.outputKind === 'speaker';
  return (
    <View style={[StyleSheet.absoluteFill, styles.notices]}>
      {isOnSpeaker && headphoneReminder && !isReminderDismissed && (
        <NoticeCard
          icon="headphones"
          title="Headphones advised"
          message="Without them, the microphone also records what is playing."
          onDismiss={() => setIsReminderDismissed(true)}
        />
      )}
      {calibrationOffer.isVisible && (
        <NoticeCard
          icon="bluetooth"
          title="Keep layers in time"
          message={`Sound reaches “${route.name}” a little late. Measure the delay once.`}
          action={{
            label: 'Calibrate',
            onPress: () => {
              calibrationOffer.dismiss();
              router.push('/settings?calibrate=1');
            },
          }}
          onDismiss={calibrationOffer.dismiss}
        />
      )}
      {deviceState === 'unavailable' ? <AudioUnavailableCard /> : <RecordingStatus song={song} />}
    </View>
  );
}

/** Dismissing frees the lanes for editing. The next failed attempt mounts the card anew. */
function AudioUnavailableCard(): ReactElement | null {
  const dispatch = useAppDispatch();
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed) return null;

  return (
    <NoticeCard
      isError
      icon="warning"
      title="Audio unavailable"
      message="A call or another app may be using it. You can still edit your song."
      action={{ label: 'Try Again', onPress: () => void dispatch(retryAudio()) }}
      onDismiss={() => setIsDismissed(true)}
    />
  );
}

const styles = StyleSheet.create({
  notices: {
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    padding: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
