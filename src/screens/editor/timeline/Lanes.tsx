import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { type Song, TRACK_COUNT } from '@/song/model';
import { useAppSelector } from '@/store/hooks';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { ClipLayer } from './clips/ClipLayer';
import { RecordingLayer } from './clips/RecordingLayer';
import { SelectionLayer } from './clips/SelectionLayer';
import { getLayeredClips } from './geometry/clipBoxes';
import type { DrawnRange } from './geometry/drawnRange';
import { useLaneGestures } from './gestures/useLaneGestures';
import { Grid } from './grid/Grid';
import { LaneRows } from './LaneRows';
import { LoopColumn } from './loop/LoopColumn';
import type { LoopDisplay } from './loop/useLoopDisplay';
import { SelectionAreaView } from './SelectionAreaView';
import { selectPlacedClips } from './selectPlacedClips';
import { ScrolledLayer } from './viewport/ScrolledLayer';
import type { Viewport } from './viewport/viewport';

interface LanesProps {
  song: Song;
  viewport: Viewport;
  range: DrawnRange;
  loop: LoopDisplay;
}

export function Lanes({ song, viewport, range, loop }: LanesProps): ReactElement {
  const styles = useStyles();
  const { laneHeight, scrollY } = viewport;
  const placedClips = useAppSelector(selectPlacedClips);
  const drawnClips = useMemo(() => getLayeredClips(placedClips, range), [placedClips, range]);
  const selectedClipIds = useAppSelector((state) => state.editor.selectedClipIds);
  const selectedIds = useMemo(() => new Set(selectedClipIds), [selectedClipIds]);
  const { gesture, clipDrag, area } = useLaneGestures(viewport, song);
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateY: -scrollY.get() }] }));

  return (
    <GestureDetector gesture={gesture}>
      <View testID="lanes" style={styles.lanes}>
        <Animated.View style={[{ height: TRACK_COUNT * laneHeight }, scrollStyle]}>
          <LaneRows
            tracks={song.tracks}
            drawnClips={drawnClips}
            drawnPointsPerBeat={range.pointsPerBeat}
            viewport={viewport}
          />
          <ScrolledLayer viewport={viewport} drawnPointsPerBeat={range.pointsPerBeat}>
            <Grid range={range} timeSignature={song.timeSignature} />
            <ClipLayer
              song={song}
              clips={drawnClips}
              selectedIds={selectedIds}
              range={range}
              viewport={viewport}
            />
            <RecordingLayer song={song} range={range} viewport={viewport} />
          </ScrolledLayer>
          <LoopColumn viewport={viewport} loop={loop} />
          {selectedIds.size > 0 && (
            <SelectionLayer
              song={song}
              clips={placedClips}
              selectedIds={selectedIds}
              clipDrag={clipDrag}
              initialRange={range}
              viewport={viewport}
            />
          )}
          <SelectionAreaView viewport={viewport} area={area} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  lanes: { flex: 1, overflow: 'hidden', backgroundColor: colors.lanes },
}));
