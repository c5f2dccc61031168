import { useMemo, useState } from 'react';
import Animated, {
  type SharedValue,
  useAnimatedRef,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';

import type { Song } from '@/song/model';
import { type BeatRange, getBeatsPerBar, getSongEndBeat } from '@/song/timing';

import { clampValue, fitRange } from '../geometry/viewRange';
import type { Viewport, ViewportSize } from './viewport';

const MIN_INITIAL_BAR_COUNT = 4;
const MAX_INITIAL_BAR_COUNT = 8;
/** Empty bars after the content that the view can scroll to. */
const SPARE_BAR_COUNT = 4;

function getInitialRange(song: Song): BeatRange {
  if (song.loopEnabled) return { startBeat: song.loopStartBeat, endBeat: song.loopEndBeat };
  const beatsPerBar = getBeatsPerBar(song.timeSignature);
  const barCount = Math.ceil(getSongEndBeat(song) / beatsPerBar);
  return {
    startBeat: 0,
    endBeat: clampValue(barCount, MIN_INITIAL_BAR_COUNT, MAX_INITIAL_BAR_COUNT) * beatsPerBar,
  };
}

/** Starts on the loop of `song`, or on its first bars when looping is off. */
export function useViewport(
  song: Song,
  { width, height, laneHeight }: ViewportSize,
  lastBeat: number,
  playheadBeat: SharedValue<number>,
): Viewport {
  const [initialPosition] = useState(() => fitRange(getInitialRange(song), width));
  const scrollBeat = useSharedValue(initialPosition.scrollBeat);
  const pointsPerBeat = useSharedValue(initialPosition.pointsPerBeat);
  const headersRef = useAnimatedRef<Animated.ScrollView>();
  const scrollY = useSharedValue(0);
  const isZooming = useSharedValue(false);
  const isDragging = useSharedValue(false);

  const spareBeatCount = SPARE_BAR_COUNT * getBeatsPerBar(song.timeSignature);
  const contentEndBeat = useDerivedValue(
    () => Math.max(lastBeat, playheadBeat.get()) + spareBeatCount,
  );

  return useMemo(
    () => ({
      initialPosition,
      width,
      height,
      laneHeight,
      scrollBeat,
      pointsPerBeat,
      headersRef,
      scrollY,
      contentEndBeat,
      isZooming,
      isDragging,
    }),
    [
      initialPosition,
      width,
      height,
      laneHeight,
      scrollBeat,
      pointsPerBeat,
      headersRef,
      scrollY,
      contentEndBeat,
      isZooming,
      isDragging,
    ],
  );
}
