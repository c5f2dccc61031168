import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Viewport } from './viewport';

/** The scale at which the animated transform does not scale. */
export const REFERENCE_POINTS_PER_BEAT = 16;

interface ScrolledLayerProps {
  viewport: Viewport;
  /** The scale of `children`, which are positioned at `beat * drawnPointsPerBeat`. */
  drawnPointsPerBeat: number;
  children: ReactNode;
}

/**
 * Scrolls and zooms its children on the UI thread. The scale is split over two views, so that a
 * new `drawnPointsPerBeat` takes effect in the same commit as the children that were drawn for it.
 */
export function ScrolledLayer(props: ScrolledLayerProps): ReactElement {
  const { scrollBeat, pointsPerBeat } = props.viewport;
  const viewStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: -scrollBeat.get() * pointsPerBeat.get() },
      { scaleX: pointsPerBeat.get() / REFERENCE_POINTS_PER_BEAT },
    ],
  }));
  const drawnStyle = {
    transform: [{ scaleX: REFERENCE_POINTS_PER_BEAT / props.drawnPointsPerBeat }],
  };
  return (
    <Animated.View testID="scrolled-layer" style={[styles.layer, viewStyle]}>
      <View style={[styles.layer, drawnStyle]}>{props.children}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, transformOrigin: 'left', pointerEvents: 'box-none' },
});
