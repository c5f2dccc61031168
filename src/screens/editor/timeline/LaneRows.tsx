import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';

import type { Track } from '@/song/model';
import { useAppSelector } from '@/store/hooks';
import { selectEngineStatus } from '@/store/transport/transportSelectors';
import { applyAlpha } from '@/theme/colors';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/ThemeContext';

import { TitleText } from './clips/ClipTitle';
import { type ClipBox, findLaneGaps } from './geometry/clipBoxes';
import { CLIP_MARGIN } from './geometry/dimensions';
import { START_PADDING } from './geometry/viewRange';
import type { Viewport } from './viewport/viewport';

/** A clip that reaches no further into the view shows no title, and does not cover the name. */
const EDGE_WIDTH = START_PADDING + 4;

interface LaneRowProps extends Pick<Track, 'id' | 'index' | 'name'> {
  /** Bit `index` is set while the lane has no clip in view. */
  emptyLaneMask: DerivedValue<number>;
  viewport: Viewport;
}

const LaneRow = memo(function LaneRow(props: LaneRowProps): ReactElement {
  const { id, index, emptyLaneMask, viewport } = props;
  const { colors } = useTheme();
  const styles = useStyles();
  const isRecording = useAppSelector((state) =>
    selectEngineStatus(state).recordings.some((recording) => recording.trackId === id),
  );
  const nameStyle = useAnimatedStyle(() => ({ opacity: (emptyLaneMask.get() >> index) & 1 }));
  return (
    <View style={[styles.lane, { height: viewport.laneHeight }]}>
      <Animated.View testID="lane-name" aria-hidden style={nameStyle}>
        <TitleText
          title={props.name}
          color={isRecording ? colors.recordText : colors.secondaryText}
          width={viewport.width}
        />
      </Animated.View>
    </View>
  );
});

interface LaneRowsProps {
  tracks: readonly Track[];
  drawnClips: readonly ClipBox[];
  drawnPointsPerBeat: number;
  viewport: Viewport;
}

/** Clips carry the name of their track, so a lane shows it only while none of them is in view. */
export function LaneRows(props: LaneRowsProps): ReactElement[] {
  const { drawnClips, viewport } = props;
  const { scrollBeat, pointsPerBeat, width } = viewport;
  // A shorter gap cannot fill the view, and leaving it out keeps the worklet's data small.
  const minGapBeatCount = width / props.drawnPointsPerBeat / 2;
  const gapsByLane = useMemo(
    () => findLaneGaps(drawnClips, minGapBeatCount),
    [drawnClips, minGapBeatCount],
  );
  const emptyLaneMask = useDerivedValue(() => {
    const startBeat = scrollBeat.get() + EDGE_WIDTH / pointsPerBeat.get();
    const endBeat = scrollBeat.get() + (width - 2 * EDGE_WIDTH) / pointsPerBeat.get();
    return gapsByLane.reduce((mask, gaps, laneIndex) => {
      const isEmpty = gaps.some((gap) => gap.startBeat <= startBeat && gap.endBeat >= endBeat);
      return isEmpty ? mask | (1 << laneIndex) : mask;
    }, 0);
  });

  return props.tracks.map(({ id, index, name }) => (
    <LaneRow
      key={id}
      id={id}
      index={index}
      name={name}
      emptyLaneMask={emptyLaneMask}
      viewport={viewport}
    />
  ));
}

const useStyles = createThemedStyles((colors) => ({
  lane: {
    paddingTop: CLIP_MARGIN,
    paddingLeft: START_PADDING,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: applyAlpha(colors.text, 0.09),
  },
}));
