import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MixFormat, MixScope } from '@/audio/render/renderMix';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { PillGroup } from '@/components/PillGroup';
import { ProgressBar } from '@/components/ProgressBar';
import { getClipIds } from '@/song/clips';
import type { Clip, Song } from '@/song/model';
import { mixDown, type MixdownRequest } from '@/store/exchange/mixdownThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectJob } from '@/store/jobs/jobSlice';
import { cancelJob } from '@/store/jobs/jobThunks';
import { SPACING } from '@/theme/tokens';

import { describeMix } from './describeMix';

const SCOPE_OPTIONS = [
  { value: 'selection', label: 'Selection' },
  { value: 'song', label: 'Whole song' },
  { value: 'tracks', label: 'Each track' },
] as const;
const FORMAT_OPTIONS = [
  { value: 'wav', label: 'WAV' },
  { value: 'm4a', label: 'M4A' },
] as const;

interface MixdownFormProps {
  song: Song;
  selectedClips: Clip[];
  initialKind: MixScope['kind'];
  onDone: () => void;
}

export function MixdownForm({
  song,
  selectedClips,
  initialKind,
  onDone,
}: MixdownFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const job = useAppSelector(selectJob);
  const [preferredKind, setPreferredKind] = useState(initialKind);
  const [format, setFormat] = useState<MixFormat>('m4a');
  const [phase, setPhase] = useState<'choosing' | 'running' | 'failed'>('choosing');

  const hasSelection = selectedClips.length > 0;
  const kind = preferredKind === 'selection' && !hasSelection ? 'song' : preferredKind;
  const { summary, notes } = describeMix({ song, kind, clipIds: getClipIds(selectedClips) });
  const isRunning = phase === 'running';

  const startMixdown = async (destination: MixdownRequest['destination']): Promise<void> => {
    setPhase('running');
    const outcome = await dispatch(mixDown({ scope: kind, format, destination }));
    if (outcome === 'completed') onDone();
    else setPhase(outcome === 'failed' ? 'failed' : 'choosing');
  };

  return (
    <>
      <View style={styles.choices}>
        <View style={styles.scope}>
          <PillGroup
            label="What"
            options={SCOPE_OPTIONS.map((option) => ({
              ...option,
              disabled: isRunning
                ? option.value !== kind
                : option.value === 'selection' && !hasSelection,
            }))}
            value={kind}
            onChange={setPreferredKind}
          />
        </View>
        <View style={styles.format}>
          <PillGroup
            label="Format"
            options={FORMAT_OPTIONS.map((option) => ({
              ...option,
              disabled: isRunning && option.value !== format,
            }))}
            value={format}
            onChange={setFormat}
          />
        </View>
      </View>
      {isRunning ? (
        <>
          {/* The job has ended while the system's share sheet is open. */}
          <ProgressBar label={job ? 'Mixing down…' : 'Done'} progress={job?.progress ?? 1} />
          <Button
            label="Cancel"
            variant="secondary"
            disabled={!job}
            onPress={() => dispatch(cancelJob())}
          />
        </>
      ) : (
        <>
          <View accessible style={styles.description}>
            <AppText variant="subtitle">{summary}</AppText>
            {notes.map((note) => (
              <AppText key={note} variant="footnote" color="secondaryText">
                {note}
              </AppText>
            ))}
          </View>
          {phase === 'failed' && (
            <Banner icon="error" tone="error" message="No file was made. You can try again." />
          )}
          <View style={styles.buttons}>
            <Button
              label="Copy Audio"
              variant="secondary"
              disabled={kind === 'tracks'}
              onPress={() => void startMixdown('pasteboard')}
              style={styles.button}
            />
            <Button
              label="Share"
              icon="share"
              onPress={() => void startMixdown('share')}
              style={styles.button}
            />
          </View>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Side by side in a wide sheet, so that the buttons stay in view in landscape.
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xl },
  scope: { flexGrow: 2, flexBasis: 300 },
  format: { flexGrow: 1, flexBasis: 140 },
  // As high as the progress bar that replaces it, so that the sheet keeps its height.
  description: { gap: 2, minHeight: 31, justifyContent: 'center' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '47%' },
});
