import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { useServices } from '@/services/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSettings } from '@/store/settings/settingsSlice';
import { tapRecord } from '@/store/transport/recordingThunks';
import { selectEngineStatus } from '@/store/transport/transportSelectors';
import { useTheme } from '@/theme/ThemeContext';

import { RECORD_MODE_LABELS } from '../labels';
import { useTouchDownPress } from '../useTouchDownPress';
import { getRecordingPhase, type RecordingPhase } from './recordingPhase';

const SIZE = 80;
const CENTER = { cx: SIZE / 2, cy: SIZE / 2 };
const RING = { ...CENTER, r: 37, strokeWidth: 4, fill: 'none' };
const RING_LENGTH = 2 * Math.PI * RING.r;
const CHECK_PATH = 'M28 41l8.5 8.5L53 31.5';
const CROSS_PATH = 'M31 31l18 18M49 31L31 49';

const LABELS: Record<RecordingPhase, string> = {
  ready: 'Record',
  waiting: 'Cancel recording',
  recording: 'Finish recording',
  closing: 'Record',
};

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface RecordButtonProps {
  loopProgress: SharedValue<number | null>;
}

export function RecordButton({ loopProgress }: RecordButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const { playHaptic } = useServices();
  const phase = useAppSelector((state) => getRecordingPhase(selectEngineStatus(state)));
  const isLinear = useAppSelector((state) => selectSettings(state).recordMode === 'linear');

  const pressProps = useTouchDownPress((tapAgeMs) => {
    void dispatch(tapRecord(tapAgeMs));
    playHaptic('medium');
  });

  // The header shows the selection instead of the mode while clips are selected.
  const hasModeLabel = isLinear && phase === 'ready';
  return (
    <Pressable
      role="button"
      aria-label={LABELS[phase]}
      {...pressProps}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <View aria-hidden style={styles.face}>
        <Svg width={SIZE} height={SIZE}>
          {phase === 'ready' ? (
            <>
              <Circle {...CENTER} r={36} fill={hasModeLabel ? colors.recordFill : colors.record} />
              <Circle {...CENTER} r={26.5} fill="none" stroke={colors.onFill} strokeWidth={3.5} />
            </>
          ) : (
            <ActiveFace phase={phase} loopProgress={loopProgress} />
          )}
        </Svg>
        {hasModeLabel && (
          <AppText variant="toolLabel" color="onFill" style={styles.modeLabel}>
            {RECORD_MODE_LABELS.linear}
          </AppText>
        )}
      </View>
    </Pressable>
  );
}

function ActiveFace({
  phase,
  loopProgress,
}: RecordButtonProps & { phase: RecordingPhase }): ReactElement {
  const { colors } = useTheme();
  // A recording without a known length shows the full ring.
  const progressProps = useAnimatedProps(() => ({
    strokeDashoffset: RING_LENGTH * (1 - (loopProgress.get() ?? 1)),
  }));

  return (
    <>
      <Circle {...RING} stroke={colors.fill} />
      {phase !== 'waiting' && (
        <AnimatedCircle
          {...RING}
          stroke={colors.record}
          strokeLinecap="round"
          strokeDasharray={RING_LENGTH}
          transform={`rotate(-90 ${CENTER.cx} ${CENTER.cy})`}
          animatedProps={progressProps}
        />
      )}
      <Circle {...CENTER} r={30} fill={colors.record} />
      {phase === 'closing' ? (
        <Circle {...CENTER} r={21} fill="none" stroke={colors.onFill} strokeWidth={3.5} />
      ) : (
        <Path
          d={phase === 'waiting' ? CROSS_PATH : CHECK_PATH}
          fill="none"
          stroke={colors.onFill}
          strokeWidth={4.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Rounds the focus indicator.
  button: { borderRadius: SIZE / 2 },
  // The face is replaced during a touch, so it must not be the touch's target.
  face: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  modeLabel: { position: 'absolute', fontWeight: '700' },
  pressed: { transform: [{ scale: 0.94 }] },
});
