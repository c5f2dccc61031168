import { createContext, useContext, useEffect } from 'react';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { DURATION_MS } from '@/theme/tokens';

/** False only during the exit animation of the enclosing overlay. */
export const IsOverlayOpenContext = createContext(true);

/** Animates from 0 to 1 as the enclosing overlay opens, and back as it closes. */
export function useOpenProgress(): SharedValue<number> {
  const isOpen = useContext(IsOverlayOpenContext);
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(isOpen ? 1 : 0, { duration: DURATION_MS.fast }));
  }, [isOpen, progress]);

  return progress;
}
