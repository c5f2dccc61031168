import type { ViewStyle } from 'react-native';
import {
  type AnimatedStyle,
  type DerivedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';

import type { BeatRange } from '@/song/timing';

import { HANDLE_TOUCH_RADIUS } from '../geometry/dimensions';
import { clampValue } from '../geometry/viewRange';
import type { Viewport } from '../viewport/viewport';

/** An edge that is out of view stops this far outside it, which also hides its handle. */
const OFFSCREEN_MARGIN = 2 * HANDLE_TOUCH_RADIUS;

function clampToView(x: number, width: number): number {
  'worklet';
  return clampValue(x, -OFFSCREEN_MARGIN, width + OFFSCREEN_MARGIN);
}

/** Returns `left` and `width` of `range` in the view, cut so that the native view stays small. */
export function useRangeStyle(
  viewport: Viewport,
  range: DerivedValue<BeatRange>,
): AnimatedStyle<ViewStyle> {
  const { scrollBeat, pointsPerBeat, width } = viewport;
  const startX = useDerivedValue(() =>
    clampToView((range.get().startBeat - scrollBeat.get()) * pointsPerBeat.get(), width),
  );
  const endX = useDerivedValue(() =>
    clampToView((range.get().endBeat - scrollBeat.get()) * pointsPerBeat.get(), width),
  );
  return useAnimatedStyle(() => ({ left: startX.get(), width: endX.get() - startX.get() }));
}
