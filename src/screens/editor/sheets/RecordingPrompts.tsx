import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Group } from '@/components/Group';
import { Sheet } from '@/components/Sheet';
import { ChoiceRow } from '@/components/ChoiceRow';
import { useServices } from '@/services/ServicesContext';
import { type Song, TRACK_COUNT } from '@/song/model';
import { toggleArm } from '@/store/editor/trackThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { showNotice } from '@/store/notices/noticeSlice';
import { dismissPrompt } from '@/store/transport/transportSlice';
import { useTheme } from '@/theme/ThemeContext';

interface RecordingPromptsProps {
  song: Song;
  onMerge: () => void;
}

/** Explains why a tap on Record started nothing, and offers the way forward. */
export function RecordingPrompts({ song, onMerge }: RecordingPromptsProps): ReactElement {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const { openSystemSettings } = useServices();
  const prompt = useAppSelector((state) => state.transport.prompt);
  const dismiss = (): void => void dispatch(dismissPrompt());

  return (
    <>
      <Dialog
        isOpen={prompt === 'microphoneDenied'}
        icon="microphoneOff"
        title="Microphone access is off"
        message="Riffspool needs the microphone to record what you play. Allow it in your phone’s settings, then come back. Your recordings stay on this device."
        actions={[
          { label: 'Not Now', onPress: dismiss },
          {
            label: 'Open Settings',
            variant: 'primary',
            onPress: () => {
              dismiss();
              void openSystemSettings();
            },
          },
        ]}
        onClose={dismiss}
      />
      <Dialog
        isOpen={prompt === 'lowStorage'}
        icon="storage"
        title="Not enough storage"
        message="Recording needs at least 100 MB of free space. Delete songs or other files that you no longer need, then try again."
        actions={[{ label: 'OK', variant: 'primary', onPress: dismiss }]}
        onClose={dismiss}
      />
      <Sheet
        isOpen={prompt === 'tracksFull'}
        title={`All ${TRACK_COUNT} tracks hold audio`}
        onClose={dismiss}
      >
        <AppText color="secondaryText">
          Merge tracks to free one, or pick a track to layer onto. Its clips stay.
        </AppText>
        <Button
          label="Merge Tracks"
          icon="merge"
          onPress={() => {
            dismiss();
            onMerge();
          }}
        />
        <Group title="Record on">
          {song.tracks.map((track) => (
            <ChoiceRow
              key={track.id}
              title={track.name}
              color={colors.tracks[track.index]}
              isSelected={track.armed}
              onPress={() => {
                dismiss();
                dispatch(toggleArm(track.id));
                dispatch(showNotice({ message: `${track.name} is armed. Tap Record to start.` }));
              }}
            />
          ))}
        </Group>
      </Sheet>
    </>
  );
}
