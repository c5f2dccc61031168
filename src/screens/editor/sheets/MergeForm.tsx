import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { ChoiceRow } from '@/components/ChoiceRow';
import { Group } from '@/components/Group';
import { PillGroup } from '@/components/PillGroup';
import type { Clip, Song } from '@/song/model';
import { getClipTracks } from '@/song/tracks';
import { mergeTracks } from '@/store/editor/renderThunks';
import { useAppDispatch } from '@/store/hooks';
import { useTheme } from '@/theme/ThemeContext';

const MIN_SOURCE_COUNT = 2;

interface MergeFormProps {
  song: Song;
  /** Their tracks are checked initially. */
  selectedClips: Clip[];
  onDone: () => void;
}

export function MergeForm({ song, selectedClips, onDone }: MergeFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const [checkedIds, setCheckedIds] = useState(() =>
    getClipTracks(song, selectedClips).map((track) => track.id),
  );
  const [chosenTargetId, setChosenTargetId] = useState<string | null>(null);

  const usedTracks = getClipTracks(song, song.clips);
  const sources = usedTracks.filter((track) => checkedIds.includes(track.id));
  // An unchecked track with clips is no target, since its clips would join the merge.
  const targets = song.tracks.filter(
    (track) => sources.includes(track) || !usedTracks.includes(track),
  );
  const target = targets.find((track) => track.id === chosenTargetId) ?? sources.at(0);
  const canMerge = target !== undefined && sources.length >= MIN_SOURCE_COUNT;

  const toggleTrack = (trackId: string): void =>
    setCheckedIds((ids) =>
      ids.includes(trackId) ? ids.filter((id) => id !== trackId) : [...ids, trackId],
    );

  return (
    <>
      <Group
        title="Pick 2 or more tracks"
        footer="They become one clip, at their current volumes. Muted tracks are included."
      >
        {usedTracks.map((track) => (
          <ChoiceRow
            key={track.id}
            isMultiple
            title={track.name}
            subtitle={track.muted ? 'Muted' : undefined}
            color={colors.tracks[track.index]}
            isSelected={sources.includes(track)}
            onPress={() => toggleTrack(track.id)}
          />
        ))}
      </Group>
      <PillGroup
        label="Merge into"
        options={song.tracks.map((track) => ({
          value: track.id,
          label: track.name,
          disabled: !targets.includes(track),
        }))}
        value={target?.id ?? null}
        onChange={setChosenTargetId}
      />
      <Button
        label={canMerge ? `Merge ${sources.length} Tracks` : 'Merge'}
        disabled={!canMerge}
        onPress={() => {
          if (!canMerge) return;
          onDone();
          const sourceIds = sources.map((track) => track.id);
          void dispatch(mergeTracks(sourceIds, target.id));
        }}
      />
    </>
  );
}
