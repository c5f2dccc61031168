import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { PillGroup } from '@/components/PillGroup';
import { Stepper } from '@/components/Stepper';
import { clamp } from '@/song/clamp';
import { MAX_DUPLICATE_BAR_COUNT } from '@/song/clipLimits';
import { planRepetitions } from '@/song/duplicateClips';
import type { Clip, Song } from '@/song/model';
import { getBeatsPerBar } from '@/song/timing';
import { duplicateSelection } from '@/store/editor/clipThunks';
import { useAppDispatch } from '@/store/hooks';

import { formatBarCount } from '../labels';
import { Readout } from './Readout';

const PRESET_OPTIONS = [2, 4, 8, 16, 32, MAX_DUPLICATE_BAR_COUNT].map((barCount) => ({
  value: barCount,
  label: String(barCount),
}));

interface DuplicateFormProps {
  song: Song;
  clips: Clip[];
  onDone: () => void;
}

/** The bars that one whole copy needs. */
function getInitialBarCount(song: Song, clips: Clip[]): number {
  const { periodBeats } = planRepetitions(song, clips, 1);
  const barCount = Math.ceil(periodBeats / getBeatsPerBar(song.timeSignature));
  return clamp(barCount, 1, MAX_DUPLICATE_BAR_COUNT);
}

function describeCopies(song: Song, clips: Clip[], barCount: number): string {
  const { periodBeats, repetitionCount } = planRepetitions(song, clips, barCount);
  const isTrimmed = repetitionCount * periodBeats > barCount * getBeatsPerBar(song.timeSignature);
  if (repetitionCount === 1) return isTrimmed ? '1 copy, trimmed to fit' : '1 copy';
  return `${repetitionCount} copies${isTrimmed ? ', the last trimmed to fit' : ''}`;
}

export function DuplicateForm({ song, clips, onDone }: DuplicateFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const [barCount, setBarCount] = useState(() => getInitialBarCount(song, clips));

  return (
    <>
      <Stepper
        label="bars"
        value={barCount}
        min={1}
        max={MAX_DUPLICATE_BAR_COUNT}
        onChange={setBarCount}
      >
        <Readout value={formatBarCount(barCount)} caption={describeCopies(song, clips, barCount)} />
      </Stepper>
      <PillGroup
        label="Bars to fill after the selection"
        options={PRESET_OPTIONS}
        value={barCount}
        onChange={setBarCount}
      />
      <Button
        label={`Duplicate for ${formatBarCount(barCount)}`}
        onPress={() => {
          onDone();
          dispatch(duplicateSelection(barCount));
        }}
      />
    </>
  );
}
