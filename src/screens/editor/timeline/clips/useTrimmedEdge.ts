import { type SharedValue, useDerivedValue } from 'react-native-reanimated';

import { useSharedState } from '../../useSharedState';
import type { ClipDrag } from '../geometry/dragPreviews';

/** The edge of the selection that is being dragged. Renders only the caller when it changes. */
export function useTrimmedEdge(clipDrag: SharedValue<ClipDrag | null>): 'start' | 'end' | null {
  const edge = useDerivedValue(() => {
    const part = clipDrag.get()?.part;
    return part === 'start' || part === 'end' ? part : null;
  });
  return useSharedState(edge, null);
}
