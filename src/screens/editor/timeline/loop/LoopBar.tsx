import { memo, type ReactElement } from 'react';
import { Text, View, type ViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useDerivedValue } from 'react-native-reanimated';

import type { BeatRange } from '@/song/timing';
import { setLoopRegion } from '@/store/editor/songControlThunks';
import { useAppDispatch } from '@/store/hooks';
import { applyAlpha } from '@/theme/colors';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { useSharedState } from '../../useSharedState';
import { getAdjustableBeatProps } from '../adjustableBeatProps';
import { describeLoopLength } from '../descriptions';
import { HANDLE_TOUCH_RADIUS, LOOP_BAR_HEIGHT, LOOP_ROW_HEIGHT } from '../geometry/dimensions';
import { getDraggedLoop } from '../geometry/dragPreviews';
import type { RangePart } from '../geometry/hitTesting';
import type { Viewport } from '../viewport/viewport';
import type { LoopDisplay, LoopState } from './useLoopDisplay';
import { useLoopGesture } from './useLoopGesture';
import { useRangeStyle } from './useRangeStyle';

interface LoopBarProps {
  viewport: Viewport;
  loop: LoopDisplay;
  beatsPerBar: number;
  onRevealBeat: (beat: number) => void;
}

function getLoopText(state: LoopState, length: string): string {
  const textByState = {
    on: length,
    off: length,
    pending: `Next: ${length}`,
    growing: 'First loop',
  };
  return textByState[state];
}

/** A component of its own, because it renders at each step of a drag. */
function LoopText({ loop, beatsPerBar }: Pick<LoopBarProps, 'loop' | 'beatsPerBar'>): ReactElement {
  const styles = useStyles();
  const { editedRange, region, state } = loop;
  const editedBeatCount = useDerivedValue(
    () => editedRange.get().endBeat - editedRange.get().startBeat,
  );
  const beatCount = useSharedState(editedBeatCount, region.endBeat - region.startBeat);
  const textProps = {
    numberOfLines: 1,
    maxFontSizeMultiplier: 1.3,
    style: [
      styles.text,
      state === 'off' && styles.offText,
      state === 'pending' && styles.pendingText,
    ],
  };
  // In a narrow bar the suffix wraps out of view, so that the length is not truncated.
  return (
    <View style={styles.textRow}>
      <View style={styles.textLine}>
        <Text {...textProps}>{getLoopText(state, describeLoopLength(beatCount, beatsPerBar))}</Text>
      </View>
      {state === 'off' && (
        <View style={styles.textLine}>
          <Text {...textProps}>· loop off</Text>
        </View>
      )}
    </View>
  );
}

function OutgoingLoop(props: { viewport: Viewport; region: BeatRange }): ReactElement {
  const styles = useStyles();
  const { region } = props;
  const rangeStyle = useRangeStyle(
    props.viewport,
    useDerivedValue(() => region),
  );
  return <Animated.View testID="outgoing-loop" style={[styles.outgoing, rangeStyle]} />;
}

export const LoopBar = memo(function LoopBar(props: LoopBarProps): ReactElement {
  const { viewport, loop, beatsPerBar } = props;
  const { state, region } = loop;
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isEditable = state !== 'growing';
  const gesture = useLoopGesture(viewport, isEditable ? region : null, loop.editedRange);
  const rangeStyle = useRangeStyle(viewport, loop.shownRange);

  const getPartProps = (part: RangePart, label: string): ViewProps =>
    getAdjustableBeatProps({
      label,
      beat: part === 'end' ? region.endBeat : region.startBeat,
      maxBeat: region.endBeat,
      beatsPerBar,
      onAdjust: (deltaBeats) => {
        const { startBeat, endBeat } = getDraggedLoop(region, part, deltaBeats, false);
        dispatch(setLoopRegion(startBeat, endBeat));
        props.onRevealBeat(part === 'end' ? endBeat : startBeat);
      },
    });
  const gripStyle = [styles.grip, state !== 'on' && styles.gripOnTint];

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.row}>
        {loop.outgoingRegion && <OutgoingLoop viewport={viewport} region={loop.outgoingRegion} />}
        <Animated.View testID="loop-bar" style={[styles.bar, rangeStyle]}>
          <View
            {...(isEditable && getPartProps('body', 'Loop region'))}
            style={[styles.body, styles[state]]}
          >
            <LoopText loop={loop} beatsPerBar={beatsPerBar} />
          </View>
          {isEditable && (
            <>
              <View {...getPartProps('start', 'Loop start')} style={[styles.handle, styles.start]}>
                <View style={[gripStyle, styles.startGrip]} />
              </View>
              <View {...getPartProps('end', 'Loop end')} style={[styles.handle, styles.end]}>
                <View style={[gripStyle, styles.endGrip]} />
              </View>
            </>
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
});

const GRIP_HEIGHT = 11;
const GRIP_INSET = 6;

const useStyles = createThemedStyles((colors) => ({
  row: { height: LOOP_ROW_HEIGHT, overflow: 'hidden' },
  bar: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'flex-end' },
  body: {
    height: LOOP_BAR_HEIGHT,
    marginHorizontal: -1,
    justifyContent: 'center',
    borderTopLeftRadius: 7,
    borderTopRightRadius: 7,
    overflow: 'hidden',
  },
  on: { backgroundColor: colors.loop },
  growing: { backgroundColor: colors.loop },
  off: { backgroundColor: colors.fill },
  pending: {
    backgroundColor: applyAlpha(colors.loop, 0.25),
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.loop,
  },
  outgoing: { position: 'absolute', bottom: 0, height: 4, backgroundColor: colors.loop },
  textRow: {
    height: LOOP_BAR_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 3,
    marginHorizontal: 2 * GRIP_INSET,
  },
  textLine: { height: LOOP_BAR_HEIGHT, maxWidth: '100%', justifyContent: 'center' },
  text: {
    fontSize: 12,
    fontWeight: '600',
    fontVariant: ['tabular-nums'],
    color: colors.onLoop,
  },
  offText: { color: colors.secondaryText },
  pendingText: { color: colors.text },
  handle: { position: 'absolute', top: 0, bottom: 0, width: 2 * HANDLE_TOUCH_RADIUS },
  start: { left: -HANDLE_TOUCH_RADIUS },
  end: { right: -HANDLE_TOUCH_RADIUS },
  grip: {
    position: 'absolute',
    bottom: (LOOP_BAR_HEIGHT - GRIP_HEIGHT) / 2,
    width: 3,
    height: GRIP_HEIGHT,
    borderRadius: 1.5,
    backgroundColor: applyAlpha(colors.onLoop, 0.5),
  },
  gripOnTint: { backgroundColor: colors.secondaryText },
  startGrip: { left: HANDLE_TOUCH_RADIUS + GRIP_INSET - 1 },
  endGrip: { right: HANDLE_TOUCH_RADIUS + GRIP_INSET - 1 },
}));
