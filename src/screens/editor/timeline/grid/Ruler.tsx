import { memo, type ReactElement, useCallback, useMemo } from 'react';
import { Text, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import type { TimeSignature } from '@/song/model';
import { getBeatsPerBar } from '@/song/timing';
import { useAppDispatch, useAppSelector, useEngine } from '@/store/hooks';
import { seekToBeat } from '@/store/transport/playbackThunks';
import { selectEngineStatus } from '@/store/transport/transportSelectors';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { TYPE } from '@/theme/tokens';

import { getAdjustableBeatProps } from '../adjustableBeatProps';
import { RULER_HEIGHT } from '../geometry/dimensions';
import { getGridLines } from '../geometry/gridLines';
import type { DrawnRange } from '../geometry/drawnRange';
import { useSnapping } from '../gestures/useSnapping';
import { createScrollGesture, DRAG_THRESHOLD } from '../gestures/viewGestures';
import { ScrolledLayer } from '../viewport/ScrolledLayer';
import { getBeatAt, type Viewport } from '../viewport/viewport';

const LABEL_WIDTH = 36;

const BarNumber = memo(function BarNumber(props: { left: number; value: number }): ReactElement {
  const styles = useStyles();
  return (
    <Text maxFontSizeMultiplier={1.3} style={[styles.barNumber, { left: props.left }]}>
      {props.value}
    </Text>
  );
});

interface RulerProps {
  viewport: Viewport;
  range: DrawnRange;
  timeSignature: TimeSignature;
  /** The end of the song or of the loop, whichever is later. */
  lastBeat: number;
  onRevealBeat: (beat: number) => void;
}

/** Bar numbers. A tap moves the playhead and a drag scrolls. */
export function Ruler(props: RulerProps): ReactElement {
  const { viewport, range, timeSignature } = props;
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const engine = useEngine();
  const restingBeat = useAppSelector((state) => selectEngineStatus(state).restingBeat);
  const { isSnapEnabled, playSnapHaptic } = useSnapping();

  const seekToTappedBeat = useCallback(
    (beat: number) => {
      playSnapHaptic();
      dispatch(seekToBeat(Math.max(0, isSnapEnabled ? Math.round(beat) : beat)));
    },
    [dispatch, isSnapEnabled, playSnapHaptic],
  );
  const gesture = useMemo(() => {
    const tap = Gesture.Tap()
      .withTestId('ruler-tap')
      .maxDistance(DRAG_THRESHOLD)
      .onEnd(({ x }, isSuccess) => {
        if (isSuccess) scheduleOnRN(seekToTappedBeat, getBeatAt(viewport, x));
      });
    return Gesture.Race(createScrollGesture(viewport), tap);
  }, [viewport, seekToTappedBeat]);

  const accessibilityProps = getAdjustableBeatProps({
    label: 'Playhead',
    beat: restingBeat,
    maxBeat: props.lastBeat,
    beatsPerBar: getBeatsPerBar(timeSignature),
    onAdjust: (deltaBeats) => {
      const beat = Math.max(0, Math.round(engine.getPosition().beat) + deltaBeats);
      dispatch(seekToBeat(beat));
      props.onRevealBeat(beat);
    },
  });

  return (
    <GestureDetector gesture={gesture}>
      <View {...accessibilityProps} style={styles.ruler}>
        <ScrolledLayer viewport={viewport} drawnPointsPerBeat={range.pointsPerBeat}>
          {getGridLines(range, timeSignature).map(
            ({ beat, barNumber }) =>
              barNumber !== null && (
                <BarNumber key={beat} left={beat * range.pointsPerBeat} value={barNumber} />
              ),
          )}
        </ScrolledLayer>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ruler: { height: RULER_HEIGHT, overflow: 'hidden' },
  barNumber: {
    ...TYPE.ruler,
    position: 'absolute',
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    lineHeight: RULER_HEIGHT,
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
    color: colors.secondaryText,
  },
}));
