import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';

import { getTrimLimits } from '@/song/clipLimits';
import type { Song } from '@/song/model';

import { getLayeredClips, type LayeredClip, type PlacedClip } from '../geometry/clipBoxes';
import type { ClipDrag } from '../geometry/dragPreviews';
import type { DrawnRange } from '../geometry/drawnRange';
import type { RangePart } from '../geometry/hitTesting';
import { clampValue } from '../geometry/viewRange';
import { ScrolledLayer } from '../viewport/ScrolledLayer';
import { useDrawnRange } from '../viewport/useDrawnRange';
import type { Viewport } from '../viewport/viewport';
import { getClipProps } from './clipProps';
import { SelectedClipView } from './SelectedClipView';
import { useTrimmedEdge } from './useTrimmedEdge';

interface SelectionLayerProps {
  song: Song;
  clips: readonly PlacedClip[];
  selectedIds: ReadonlySet<string>;
  clipDrag: SharedValue<ClipDrag | null>;
  /** The drawn range of the lanes. During a move, this layer draws a range of its own. */
  initialRange: DrawnRange;
  viewport: Viewport;
}

function getEdgeShift(drag: ClipDrag | null, edge: RangePart, pointsPerBeat: number): number {
  'worklet';
  return drag?.part === edge ? drag.deltaBeats * pointsPerBeat : 0;
}

/** The selected clips. A move is one transform of this layer; a trim is one style for all. */
export const SelectionLayer = memo(function SelectionLayer(
  props: SelectionLayerProps,
): ReactElement | null {
  const { song, clips, selectedIds, clipDrag, viewport } = props;
  const trimmedEdge = useTrimmedEdge(clipDrag);
  const { laneHeight, pointsPerBeat } = viewport;
  const range = useDrawnRange(viewport, props.initialRange, clipDrag);
  const drawnPointsPerBeat = range.pointsPerBeat;
  const selectedClips = useMemo(
    () => getLayeredClips(clips, range).filter(({ clip }) => selectedIds.has(clip.id)),
    [clips, range, selectedIds],
  );

  const moveStyle = useAnimatedStyle(() => {
    const drag = clipDrag.get();
    const translateX = drag?.part === 'body' ? drag.deltaBeats * pointsPerBeat.get() : 0;
    return { transform: [{ translateX }, { translateY: (drag?.deltaLanes ?? 0) * laneHeight }] };
  });
  const startShift = useDerivedValue(() =>
    getEdgeShift(clipDrag.get(), 'start', drawnPointsPerBeat),
  );
  const endShift = useDerivedValue(() => getEdgeShift(clipDrag.get(), 'end', drawnPointsPerBeat));
  const edgeStyle = useAnimatedStyle(() => ({ left: startShift.get(), right: -endShift.get() }));
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -startShift.get() }] }));

  /** The width of the audio that a drag of `edge` can uncover, within the drawn range. */
  const getExtraWidth = (layered: LayeredClip, edge: 'start' | 'end'): number => {
    if (trimmedEdge !== edge) return 0;
    const limits = getTrimLimits(song, [layered.clip], edge);
    const extraBeats =
      edge === 'start'
        ? clampValue(layered.startBeat - range.startBeat, 0, -limits.minDeltaBeats)
        : clampValue(range.endBeat - layered.endBeat, 0, limits.maxDeltaBeats);
    return extraBeats * drawnPointsPerBeat;
  };

  if (selectedClips.length === 0) return null;
  return (
    <Animated.View testID="selection-layer" aria-hidden style={[styles.layer, moveStyle]}>
      <ScrolledLayer viewport={viewport} drawnPointsPerBeat={drawnPointsPerBeat}>
        {selectedClips.map((layered) => (
          <SelectedClipView
            key={layered.clip.id}
            {...getClipProps(layered, song, range, viewport)}
            edgeStyle={edgeStyle}
            contentStyle={contentStyle}
            extraStartWidth={getExtraWidth(layered, 'start')}
            extraEndWidth={getExtraWidth(layered, 'end')}
          />
        ))}
      </ScrolledLayer>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
