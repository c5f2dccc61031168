import type { ViewStyle } from 'react-native';
import {
  type AnimatedStyle,
  type DerivedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';

import type { BeatRange } from '@/song/timing';

import { getRangeFrame } from '../geometry/rangeFrame';
import type { Viewport } from '../viewport/viewport';

/** Positions a view over `range`. The width is a style of its own, which a scroll leaves alone. */
export function useRangeStyle(
  viewport: Viewport,
  range: DerivedValue<BeatRange>,
): AnimatedStyle<ViewStyle>[] {
  const { scrollBeat, pointsPerBeat, width: viewWidth } = viewport;
  const frame = useDerivedValue(() => {
    const position = { scrollBeat: scrollBeat.get(), pointsPerBeat: pointsPerBeat.get() };
    return getRangeFrame(range.get(), position, viewWidth);
  });
  const x = useDerivedValue(() => frame.get().x);
  const positionStyle = useAnimatedStyle(() => ({ transform: [{ translateX: x.get() }] }));
  const widthStyle = useAnimatedStyle(() => ({ width: frame.get().width }));
  return [positionStyle, widthStyle];
}
