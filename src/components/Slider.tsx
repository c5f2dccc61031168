import { type ReactElement, useEffect } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/ThemeContext';
import { DISABLED_OPACITY, TOUCH_TARGET } from '@/theme/tokens';

import { snapToStep, type SteppedRange } from './snapToStep';

const REGULAR_SIZE = { height: TOUCH_TARGET, thumbSize: 24 };
const COMPACT_SIZE = { height: 24, thumbSize: 15 };
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderProps extends SteppedRange {
  label: string;
  value: number;
  /** The value as a screen reader speaks it. */
  formatValue: (value: number) => string;
  /** Called for each new value during a drag. */
  onChange: (value: number) => void;
  /** Called once at the end of a drag, a tap or a screen reader's adjustment. */
  onCommit?: (value: number) => void;
  /** The size of a screen reader's adjustment; `step` by default. */
  accessibilityStep?: number;
  color?: string;
  isCompact?: boolean;
  disabled?: boolean;
}

/** A drag moves the value from where it is, so grabbing the slider never makes the audio jump. */
export function Slider({
  label,
  value,
  min,
  max,
  step,
  formatValue,
  onChange,
  onCommit,
  accessibilityStep = step,
  color,
  isCompact = false,
  disabled = false,
}: SliderProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { height, thumbSize } = isCompact ? COMPACT_SIZE : REGULAR_SIZE;
  const range = { min, max, step };
  const trackWidth = useSharedValue(1);
  const thumbValue = useSharedValue(value);
  const dragStartValue = useSharedValue<number | null>(null);

  useEffect(() => {
    if (dragStartValue.get() === null) thumbValue.set(value);
  }, [value, thumbValue, dragStartValue]);

  const commitValue = (newValue: number): void => onCommit?.(newValue);
  const jumpToValue = (newValue: number): void => {
    onChange(newValue);
    commitValue(newValue);
  };

  const drag = Gesture.Pan()
    .withTestId(`${label} drag`)
    .enabled(!disabled)
    .activeOffsetX([-3, 3])
    .failOffsetY([-12, 12])
    .onStart(() => dragStartValue.set(thumbValue.get()))
    .onUpdate(({ translationX }) => {
      const delta = (translationX / trackWidth.get()) * (max - min);
      const newValue = snapToStep((dragStartValue.get() ?? min) + delta, range);
      if (newValue === thumbValue.get()) return;
      thumbValue.set(newValue);
      scheduleOnRN(onChange, newValue);
    })
    .onEnd(() => {
      dragStartValue.set(null);
      scheduleOnRN(commitValue, thumbValue.get());
    });

  const tap = Gesture.Tap()
    .enabled(!disabled)
    .maxDistance(8)
    .onEnd(({ x }) => {
      const tapX = x - thumbSize / 2;
      const thumbX = ((thumbValue.get() - min) / (max - min)) * trackWidth.get();
      if (Math.abs(tapX - thumbX) <= thumbSize / 2) return;
      scheduleOnRN(jumpToValue, snapToStep(min + (tapX / trackWidth.get()) * (max - min), range));
    });

  const handleAccessibilityAction = ({ nativeEvent }: AccessibilityActionEvent): void => {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    if (!disabled) jumpToValue(snapToStep(value + direction * accessibilityStep, range));
  };

  const fillStyle = useAnimatedStyle(() => ({
    width: `${((thumbValue.get() - min) / (max - min)) * 100}%`,
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ scale: dragStartValue.get() === null ? 1 : 1.2 }],
  }));
  const thumbBox = { width: thumbSize, height: thumbSize, marginRight: -thumbSize / 2 };

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-disabled={disabled}
        // The platforms accept only integers here, so the range is given in steps.
        aria-valuemin={Math.round(min / step)}
        aria-valuemax={Math.round(max / step)}
        aria-valuenow={Math.round(value / step)}
        aria-valuetext={formatValue(value)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={({ nativeEvent }) => trackWidth.set(nativeEvent.layout.width - thumbSize)}
        style={[
          styles.slider,
          { height, paddingHorizontal: thumbSize / 2 },
          disabled && styles.disabled,
        ]}
      >
        <View style={[styles.track, { marginHorizontal: -thumbSize / 2 }]} />
        <Animated.View style={[styles.filledSpan, fillStyle]}>
          <View
            style={[styles.fill, { left: -thumbSize / 2, backgroundColor: color ?? colors.accent }]}
          />
          <Animated.View style={[styles.thumb, thumbBox, thumbStyle]} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const TRACK_HEIGHT = 4;

const useStyles = createThemedStyles((colors) => ({
  slider: { justifyContent: 'center' },
  track: { height: TRACK_HEIGHT, borderRadius: 2, backgroundColor: colors.fillPressed },
  filledSpan: {
    height: TRACK_HEIGHT,
    marginTop: -TRACK_HEIGHT,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  fill: { position: 'absolute', right: 0, height: TRACK_HEIGHT, borderRadius: 2 },
  thumb: {
    borderRadius: TOUCH_TARGET,
    backgroundColor: colors.onFill,
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.4)',
  },
  disabled: { opacity: DISABLED_OPACITY },
}));
