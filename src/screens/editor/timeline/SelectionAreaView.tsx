import { memo, type ReactElement } from 'react';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { applyAlpha } from '@/theme/colors';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { RADIUS } from '@/theme/tokens';

import type { SelectionArea } from './gestures/useLaneGestures';
import type { Viewport } from './viewport/viewport';

interface SelectionAreaViewProps {
  viewport: Viewport;
  area: SharedValue<SelectionArea | null>;
}

/** The rectangle of an area drag. It covers whole lanes, as the selection will. */
export const SelectionAreaView = memo(function SelectionAreaView({
  viewport,
  area,
}: SelectionAreaViewProps): ReactElement {
  const styles = useStyles();
  const { scrollBeat, pointsPerBeat, laneHeight, width } = viewport;
  const areaStyle = useAnimatedStyle(() => {
    const current = area.get();
    if (current === null) return { opacity: 0, left: 0, top: 0, width: 0, height: 0 };
    const { from, to } = current;
    const fromX = (from.beat - scrollBeat.get()) * pointsPerBeat.get();
    const toX = (to.beat - scrollBeat.get()) * pointsPerBeat.get();
    const left = Math.max(-RADIUS.clip, Math.min(fromX, toX));
    const right = Math.min(width + RADIUS.clip, Math.max(fromX, toX));
    const firstLaneIndex = Math.floor(Math.min(from.lane, to.lane));
    const laneCount = Math.floor(Math.max(from.lane, to.lane)) - firstLaneIndex + 1;
    return {
      opacity: 1,
      left,
      top: firstLaneIndex * laneHeight,
      width: right - left,
      height: laneCount * laneHeight,
    };
  });
  return <Animated.View testID="selection-area" style={[styles.area, areaStyle]} />;
});

const useStyles = createThemedStyles((colors) => ({
  area: {
    position: 'absolute',
    borderRadius: RADIUS.clip,
    borderWidth: 1.5,
    borderColor: colors.accent,
    backgroundColor: applyAlpha(colors.accent, 0.16),
    pointerEvents: 'none',
  },
}));
