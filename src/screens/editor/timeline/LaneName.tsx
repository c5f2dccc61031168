import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import type { BeatRange } from '@/song/timing';

import { TitleText } from './clips/ClipTitle';
import { START_PADDING } from './geometry/viewRange';
import type { Viewport } from './viewport/viewport';

/** A clip that reaches no further into the view shows no title, and does not cover the name. */
const EDGE_WIDTH = START_PADDING + 4;

interface LaneNameProps {
  name: string;
  color: string;
  /** The ranges of the lane that have no clip. */
  gaps: BeatRange[];
  viewport: Viewport;
}

/** Clips carry the name of their track, so a lane shows it only while none of them is in view. */
export function LaneName({ name, color, gaps, viewport }: LaneNameProps): ReactElement {
  const { scrollBeat, pointsPerBeat, width } = viewport;
  const isVisible = useDerivedValue(() => {
    const startBeat = scrollBeat.get() + EDGE_WIDTH / pointsPerBeat.get();
    const endBeat = scrollBeat.get() + (width - 2 * EDGE_WIDTH) / pointsPerBeat.get();
    return gaps.some((gap) => gap.startBeat <= startBeat && gap.endBeat >= endBeat);
  });
  const visibilityStyle = useAnimatedStyle(() => ({ opacity: isVisible.get() ? 1 : 0 }));
  return (
    <Animated.View testID="lane-name" aria-hidden style={visibilityStyle}>
      <TitleText title={name} color={color} width={width} />
    </Animated.View>
  );
}
