import { useState } from 'react';
import { type DerivedValue, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Mirrors a shared value in React state. Only for values that change at most once per beat. */
export function useSharedState<Value>(
  sharedValue: DerivedValue<Value>,
  initialValue: Value,
): Value {
  const [value, setValue] = useState(initialValue);

  useAnimatedReaction(
    () => sharedValue.get(),
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setValue, current);
    },
  );

  return value;
}
