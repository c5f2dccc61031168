import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Stepper } from '@/components/Stepper';
import { type ClipEdge, getTrimLimits } from '@/song/clipLimits';
import type { Clip, Song } from '@/song/model';
import { normalizeBeat } from '@/song/sliceClip';
import { getBeatsPerBar, getClipsBeatRange } from '@/song/timing';
import { trimSelection } from '@/store/editor/clipThunks';
import { useAppDispatch } from '@/store/hooks';

import { Readout } from './Readout';

interface TrimFormProps {
  song: Song;
  clips: Clip[];
}

export function TrimForm({ song, clips }: TrimFormProps): ReactElement {
  return (
    <>
      <EdgeStepper song={song} clips={clips} edge="start" />
      <EdgeStepper song={song} clips={clips} edge="end" />
      <AppText variant="footnote" color="secondaryText">
        Each step is one beat. You can also drag the yellow handles of a selected clip. Trimmed
        audio is kept, so you can bring it back.
      </AppText>
    </>
  );
}

function EdgeStepper({ song, clips, edge }: TrimFormProps & { edge: ClipEdge }): ReactElement {
  const dispatch = useAppDispatch();
  const range = getClipsBeatRange(clips, song.baseTempoBpm);
  const beat = normalizeBeat(edge === 'start' ? range.startBeat : range.endBeat);
  const { minDeltaBeats, maxDeltaBeats } = getTrimLimits(song, clips, edge);
  const minBeat = normalizeBeat(beat + minDeltaBeats);
  const maxBeat = normalizeBeat(beat + maxDeltaBeats);
  const beatsPerBar = getBeatsPerBar(song.timeSignature);

  // Inwards the edge stops on the last whole beat, so that no step leaves a sliver.
  return (
    <Stepper
      label={`clip ${edge}`}
      value={beat}
      min={edge === 'start' ? minBeat : Math.ceil(minBeat)}
      max={edge === 'start' ? Math.floor(maxBeat) : maxBeat}
      onChange={(newBeat) => dispatch(trimSelection(edge, newBeat - beat))}
    >
      <Readout
        value={`${Math.floor(beat / beatsPerBar) + 1}.${Math.floor(beat % beatsPerBar) + 1}`}
        caption={edge === 'start' ? 'Start' : 'End'}
      />
    </Stepper>
  );
}
