import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Group } from '@/components/Group';
import { Row } from '@/components/Row';
import { SwitchRow } from '@/components/SwitchRow';
import type { Song } from '@/song/model';
import { formatClipCount } from '@/store/editor/addClipThunks';
import { copySelectionToSong } from '@/store/editor/renderThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSongsByDate } from '@/store/library/librarySelectors';

import { formatTempo } from '../labels';

/** A library can hold hundreds of songs, and the sheet does not virtualize its content. */
const PAGE_SIZE = 30;

interface CopyToSongFormProps {
  song: Song;
  clipCount: number;
  onDone: () => void;
}

export function CopyToSongForm({ song, clipCount, onDone }: CopyToSongFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const otherSongs = useAppSelector(selectSongsByDate).filter((other) => other.id !== song.id);
  const [fitToTempo, setFitToTempo] = useState(false);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  if (otherSongs.length === 0) {
    return (
      <EmptyState
        icon="copyToSong"
        title="No other song yet"
        hint="Create another song first. You can also Copy these clips now and Paste them there."
      />
    );
  }

  return (
    <>
      {otherSongs.some((other) => other.baseTempoBpm !== song.baseTempoBpm) && (
        <Group>
          <SwitchRow
            title="Fit to tempo"
            subtitle="In a song with another tempo, the clips keep their length in beats and change pitch"
            value={fitToTempo}
            onChange={setFitToTempo}
          />
        </Group>
      )}
      <Group title={`Copy ${formatClipCount(clipCount)} to the same beats in`}>
        {otherSongs.slice(0, visibleCount).map((other) => (
          <Row
            key={other.id}
            icon="waveform"
            title={other.name}
            subtitle={`${formatTempo(other.tempoBpm)} · ${other.timeSignature}`}
            onPress={() => {
              onDone();
              void dispatch(copySelectionToSong(other.id, { fitToTempo }));
            }}
          />
        ))}
      </Group>
      {otherSongs.length > visibleCount && (
        <Button
          label="Show Older Songs"
          variant="secondary"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
