import { useCallback, useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { type SharedValue, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import type { Song } from '@/song/model';
import type { BeatRange } from '@/song/timing';
import { useAppSelector, useEngine } from '@/store/hooks';
import { selectEngineStatus } from '@/store/transport/transportSelectors';

import { getFollowingPosition, getRevealingPosition } from '../geometry/following';
import { fitRange, isBeatVisible, isRangeFitted } from '../geometry/viewRange';
import { animateViewPosition, getViewPosition, type Viewport } from './viewport';

/** The loop region while looping is on, extended by the outgoing region of a pending change. */
function useRestingRange(song: Song): BeatRange | null {
  const outgoingLoop = useAppSelector((state) => selectEngineStatus(state).outgoingLoop);
  const startBeat = Math.min(song.loopStartBeat, outgoingLoop?.startBeat ?? Infinity);
  const endBeat = Math.max(song.loopEndBeat, outgoingLoop?.endBeat ?? 0);
  const { loopEnabled } = song;
  return useMemo(
    () => (loopEnabled ? { startBeat, endBeat } : null),
    [loopEnabled, startBeat, endBeat],
  );
}

/** Fits `range` when looping turns on or the view is resized, and when it moves out of view. */
function useLoopFitting(viewport: Viewport, range: BeatRange | null): void {
  const fittedWidth = useRef(range && viewport.width);
  const fitLoop = useEffectEvent(() => {
    const isForced = fittedWidth.current !== viewport.width;
    fittedWidth.current = range && viewport.width;
    if (range === null) return;
    scheduleOnUI(() => {
      'worklet';
      if (viewport.isDragging.get()) return;
      if (isForced || !isRangeFitted(range, getViewPosition(viewport), viewport.width)) {
        animateViewPosition(viewport, fitRange(range, viewport.width));
      }
    });
  });
  useEffect(() => fitLoop(), [range, viewport.width]);
}

/**
 * Rests the view on the loop, pages after the playhead outside it, and zooms out as a first loop
 * grows. Returns a function that brings a beat into view.
 */
export function useViewFollowing(
  viewport: Viewport,
  song: Song,
  playheadBeat: SharedValue<number>,
  firstLoopStartBeat: number | null,
): (beat: number) => void {
  const engine = useEngine();
  const restingRange = useRestingRange(song);
  useLoopFitting(viewport, restingRange);

  useAnimatedReaction(
    () => playheadBeat.get(),
    (beat, previousBeat) => {
      if (previousBeat === null || viewport.isDragging.get()) return;
      const position = getFollowingPosition(getViewPosition(viewport), viewport.width, {
        previousBeat,
        beat,
        restingRange,
        firstLoopStartBeat,
      });
      if (position !== null) animateViewPosition(viewport, position);
    },
  );

  const revealBeat = useCallback(
    (beat: number) =>
      scheduleOnUI(() => {
        'worklet';
        const position = getViewPosition(viewport);
        if (viewport.isDragging.get() || isBeatVisible(beat, position, viewport.width)) return;
        animateViewPosition(
          viewport,
          getRevealingPosition(position, viewport.width, beat, restingRange),
        );
      }),
    [viewport, restingRange],
  );

  const isIdle = useAppSelector((state) => selectEngineStatus(state).mode === 'idle');
  const revealPlayhead = useEffectEvent(() => revealBeat(engine.getPosition().beat));
  useEffect(() => {
    if (!isIdle) revealPlayhead();
  }, [isIdle]);

  return revealBeat;
}
