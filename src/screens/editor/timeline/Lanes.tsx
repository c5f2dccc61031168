import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { type Song, TRACK_COUNT } from '@/song/model';
import { useAppSelector } from '@/store/hooks';
import { selectEngineStatus } from '@/store/transport/transportSelectors';
import { applyAlpha } from '@/theme/colors';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/ThemeContext';

import { ClipLayer } from './clips/ClipLayer';
import { RecordingLayer } from './clips/RecordingLayer';
import { SelectionLayer } from './clips/SelectionLayer';
import { findLaneGaps, getLayeredClips, placeClips } from './geometry/clipBoxes';
import { CLIP_MARGIN } from './geometry/dimensions';
import type { DrawnRange } from './geometry/drawnRange';
import { START_PADDING } from './geometry/viewRange';
import { useLaneGestures } from './gestures/useLaneGestures';
import { Grid } from './grid/Grid';
import { LaneName } from './LaneName';
import { LoopColumn } from './loop/LoopColumn';
import type { LoopDisplay } from './loop/useLoopDisplay';
import { SelectionAreaView } from './SelectionAreaView';
import { ScrolledLayer } from './viewport/ScrolledLayer';
import type { Viewport } from './viewport/viewport';

interface LanesProps {
  song: Song;
  viewport: Viewport;
  range: DrawnRange;
  loop: LoopDisplay;
}

export function Lanes({ song, viewport, range, loop }: LanesProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { laneHeight, scrollY } = viewport;
  const { clips, tracks, baseTempoBpm } = song;
  const placedClips = useMemo(
    () => placeClips(clips, { tracks, baseTempoBpm }),
    [clips, tracks, baseTempoBpm],
  );
  const drawnClips = useMemo(() => getLayeredClips(placedClips, range), [placedClips, range]);
  const selectedClipIds = useAppSelector((state) => state.editor.selectedClipIds);
  const selectedIds = useMemo(() => new Set(selectedClipIds), [selectedClipIds]);
  const recordings = useAppSelector((state) => selectEngineStatus(state).recordings);
  const { gesture, clipDrag, area } = useLaneGestures(viewport, song, placedClips);
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateY: -scrollY.get() }] }));

  // A shorter gap cannot fill the view, and leaving it out keeps the worklets' data small.
  const minGapBeatCount = viewport.width / range.pointsPerBeat / 2;
  const gapsByLane = useMemo(
    () => findLaneGaps(drawnClips, minGapBeatCount),
    [drawnClips, minGapBeatCount],
  );
  const getNameColor = (trackId: string): string =>
    recordings.some((recording) => recording.trackId === trackId)
      ? colors.recordText
      : colors.secondaryText;

  return (
    <GestureDetector gesture={gesture}>
      <View testID="lanes" style={styles.lanes}>
        <Animated.View style={[{ height: TRACK_COUNT * laneHeight }, scrollStyle]}>
          {tracks.map((track) => (
            <View key={track.id} style={[styles.lane, { height: laneHeight }]}>
              <LaneName
                name={track.name}
                color={getNameColor(track.id)}
                gaps={gapsByLane[track.index]}
                viewport={viewport}
              />
            </View>
          ))}
          <ScrolledLayer viewport={viewport} drawnPointsPerBeat={range.pointsPerBeat}>
            <Grid range={range} timeSignature={song.timeSignature} />
            <ClipLayer
              song={song}
              clips={drawnClips}
              selectedIds={selectedIds}
              clipDrag={clipDrag}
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
  lane: {
    paddingTop: CLIP_MARGIN,
    paddingLeft: START_PADDING,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: applyAlpha(colors.text, 0.09),
  },
}));
