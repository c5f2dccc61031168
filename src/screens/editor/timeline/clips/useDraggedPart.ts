import { type SharedValue, useDerivedValue } from 'react-native-reanimated';

import { useSharedState } from '../../useSharedState';
import type { ClipDrag } from '../geometry/dragPreviews';
import type { RangePart } from '../geometry/hitTesting';

/** The part of the selection that is being dragged. Renders only the caller when it changes. */
export function useDraggedPart(clipDrag: SharedValue<ClipDrag | null>): RangePart | null {
  return useSharedState(
    useDerivedValue(() => clipDrag.get()?.part ?? null),
    null,
  );
}
