import { useEffect, useMemo } from 'react';
import {
  type DerivedValue,
  type SharedValue,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';

import type { Song } from '@/song/model';
import type { BeatRange } from '@/song/timing';
import { useAppSelector } from '@/store/hooks';
import { selectEngineStatus } from '@/store/transport/transportSelectors';

/** `pending`: a moved region waits for its boundary. `growing`: a first loop is being recorded. */
export type LoopState = 'off' | 'on' | 'pending' | 'growing';

export interface LoopDisplay {
  state: LoopState;
  /** The region in the song. */
  region: BeatRange;
  /** The region that sounds until a pending change takes effect. */
  outgoingRegion: BeatRange | null;
  /** `region`, or the preview of a drag. */
  editedRange: SharedValue<BeatRange>;
  /** `editedRange`, or the first loop as far as it has been recorded. */
  shownRange: DerivedValue<BeatRange>;
}

export function useLoopDisplay(
  song: Song,
  playheadBeat: SharedValue<number>,
  firstLoopStartBeat: number | null,
): LoopDisplay {
  const { loopStartBeat: startBeat, loopEndBeat: endBeat } = song;
  const outgoingRegion = useAppSelector((state) => selectEngineStatus(state).outgoingLoop);
  const region = useMemo(() => ({ startBeat, endBeat }), [startBeat, endBeat]);
  const editedRange = useSharedValue(region);
  useEffect(() => editedRange.set(region), [editedRange, region]);
  // The playhead wraps before the input of a first loop has arrived in full.
  const recordedEndBeat = useSharedValue(0);
  useAnimatedReaction(
    () => (firstLoopStartBeat === null ? null : playheadBeat.get()),
    (beat) => recordedEndBeat.set(beat === null ? 0 : Math.max(recordedEndBeat.get(), beat)),
  );
  const shownRange = useDerivedValue(() =>
    firstLoopStartBeat === null
      ? editedRange.get()
      : {
          startBeat: firstLoopStartBeat,
          endBeat: Math.max(firstLoopStartBeat, recordedEndBeat.get()),
        },
  );

  let state: LoopState = 'off';
  if (firstLoopStartBeat !== null) state = 'growing';
  else if (song.loopEnabled) state = outgoingRegion === null ? 'on' : 'pending';
  return useMemo(
    () => ({ state, region, outgoingRegion, editedRange, shownRange }),
    [state, region, outgoingRegion, editedRange, shownRange],
  );
}
