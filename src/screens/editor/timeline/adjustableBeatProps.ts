import type { ViewProps } from 'react-native';

import { describePosition } from './descriptions';

const ACTIONS = [
  { name: 'increment' },
  { name: 'decrement' },
  { name: 'nextBar', label: 'One bar later' },
  { name: 'previousBar', label: 'One bar earlier' },
];

interface AdjustableBeat {
  label: string;
  beat: number;
  maxBeat: number;
  beatsPerBar: number;
  onAdjust: (deltaBeats: number) => void;
}

/** Makes a view a position that a screen reader adjusts by beats, or by bars through its actions. */
export function getAdjustableBeatProps(options: AdjustableBeat): ViewProps {
  const { beat, beatsPerBar } = options;
  const deltaBeatsByAction: Record<string, number> = {
    increment: 1,
    decrement: -1,
    nextBar: beatsPerBar,
    previousBar: -beatsPerBar,
  };
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': options.label,
    // The platforms accept only integers for the range.
    'aria-valuemin': 0,
    'aria-valuemax': Math.ceil(Math.max(beat, options.maxBeat)) + beatsPerBar,
    'aria-valuenow': Math.round(beat),
    'aria-valuetext': describePosition(beat, beatsPerBar),
    accessibilityActions: ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) =>
      options.onAdjust(deltaBeatsByAction[nativeEvent.actionName]),
  };
}
