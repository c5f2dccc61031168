import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { Slider } from '@/components/Slider';
import { MAX_CLIP_GAIN } from '@/song/clipLimits';
import type { Clip } from '@/song/model';
import { formatClipCount } from '@/store/editor/addClipThunks';
import { setSelectionGain } from '@/store/editor/clipThunks';
import { useAppDispatch } from '@/store/hooks';

import { Readout } from './Readout';

function formatGain(gain: number): string {
  return `${Math.round(gain * 100)}%`;
}

/** A drag is applied at its end, as one edit. */
export function ClipGainForm({ clips }: { clips: Clip[] }): ReactElement {
  const dispatch = useAppDispatch();
  const [draggedGain, setDraggedGain] = useState<number | null>(null);
  const gain = draggedGain ?? clips[0].gain;
  const isMixed = draggedGain === null && clips.some((clip) => clip.gain !== gain);

  const commitGain = (newGain: number): void => {
    dispatch(setSelectionGain(newGain));
    setDraggedGain(null);
  };

  return (
    <>
      <Readout
        value={isMixed ? 'Mixed' : formatGain(gain)}
        caption={`${formatClipCount(clips.length)} selected`}
      />
      <Slider
        label="Gain"
        value={gain}
        min={0}
        max={MAX_CLIP_GAIN}
        step={0.01}
        accessibilityStep={0.1}
        formatValue={formatGain}
        onChange={setDraggedGain}
        onCommit={commitGain}
      />
      <Button
        label="Reset to 100%"
        variant="secondary"
        disabled={!isMixed && gain === 1}
        onPress={() => commitGain(1)}
      />
    </>
  );
}
