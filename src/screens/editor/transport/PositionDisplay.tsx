import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import type { TimeSignature } from '@/song/model';
import { getBeatsPerBar } from '@/song/timing';
import { useAppSelector } from '@/store/hooks';
import { selectIsRecording, selectTransportState } from '@/store/transport/transportSelectors';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { useSharedState } from '../useSharedState';

/** Keeps a position that is a rounding error short of a whole beat on that beat. */
const BEAT_TOLERANCE = 1e-6;
/** By the number of digits in the bar number, so that the text keeps its width. */
const FONT_SIZES = [36, 32, 25, 20];

const STATE_LABELS: Record<ReturnType<typeof selectTransportState>, string> = {
  idle: 'Stopped',
  playing: 'Playing',
  countIn: 'Counting in',
  awaitingSound: 'Waiting to record',
  awaitingBoundary: 'Waiting to record',
  recordingLoop: 'Recording a loop',
  recordingLinear: 'Recording',
  rendering: 'Processing audio',
};

interface PositionDisplayProps {
  beat: SharedValue<number>;
  timeSignature: TimeSignature;
}

/** The bar and the beat, over one dot for each beat of the bar. Renders once per beat. */
export function PositionDisplay({ beat, timeSignature }: PositionDisplayProps): ReactElement {
  const styles = useStyles();
  const isRecording = useAppSelector(selectIsRecording);
  const transportState = useAppSelector(selectTransportState);
  const wholeBeat = useSharedState(
    useDerivedValue(() => Math.max(0, Math.floor(beat.get() + BEAT_TOLERANCE))),
    0,
  );

  const beatsPerBar = getBeatsPerBar(timeSignature);
  const barText = String(Math.floor(wholeBeat / beatsPerBar) + 1);
  const beatIndex = wholeBeat % beatsPerBar;
  const fontSize = FONT_SIZES[Math.min(barText.length, FONT_SIZES.length) - 1];

  return (
    <View
      accessible
      role="timer"
      aria-label={`${STATE_LABELS[transportState]}, bar ${barText} beat ${beatIndex + 1}`}
      style={styles.display}
    >
      <AppText
        variant="position"
        color={isRecording ? 'record' : 'text'}
        allowFontScaling={false}
        style={[styles.position, { fontSize }]}
      >
        {barText}.{beatIndex + 1}
      </AppText>
      <View style={styles.dots}>
        {Array.from({ length: beatsPerBar }, (_, index) => (
          <View
            key={index}
            testID="beat-dot"
            style={[
              styles.dot,
              index === beatIndex && (isRecording ? styles.recordingDot : styles.currentDot),
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  display: { width: 66, alignItems: 'center' },
  position: { lineHeight: 40 },
  dots: { flexDirection: 'row', gap: 5 },
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.fillPressed },
  currentDot: { backgroundColor: colors.text },
  recordingDot: { backgroundColor: colors.record },
}));
