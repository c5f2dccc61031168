import { useRef } from 'react';
import type { GestureResponderEvent, PressableProps } from 'react-native';

/** Larger than any screen, so that a finger cannot leave the button and press it in again. */
const PRESS_RETENTION_OFFSET = 10_000;

type TouchDownPressProps = Pick<
  PressableProps,
  | 'onPressIn'
  | 'onPress'
  | 'onTouchCancel'
  | 'pressRetentionOffset'
  | 'cancelable'
  | 'android_disableSound'
>;

/**
 * Pressable props that call `onTap` once per tap, at touch-down, with the age of the touch. An
 * activation without a touch, as from a screen reader, has age 0.
 *
 * A touch's timestamp and `performance.now()` share one clock: `mach_absolute_time` on iOS and
 * `CLOCK_MONOTONIC` (`SystemClock.uptimeMillis`) on Android.
 */
export function useTouchDownPress(onTap: (tapAgeMs: number) => void): TouchDownPressProps {
  const isTouchHandled = useRef(false);

  return {
    onPressIn: (event: GestureResponderEvent) => {
      isTouchHandled.current = true;
      onTap(Math.max(0, performance.now() - event.nativeEvent.timestamp));
    },
    onPress: () => {
      if (!isTouchHandled.current) onTap(0);
      isTouchHandled.current = false;
    },
    onTouchCancel: () => {
      isTouchHandled.current = false;
    },
    pressRetentionOffset: PRESS_RETENTION_OFFSET,
    cancelable: false,
    // The microphone would record the system's touch sound.
    android_disableSound: true,
  };
}
