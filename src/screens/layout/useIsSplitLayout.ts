import { useWindowDimensions } from 'react-native';

import { useIsWindowLow } from './useIsWindowLow';

export const SIDEBAR_WIDTH = 340;

const MIN_SPLIT_WIDTH = 768;

/** True where the Song List is a sidebar beside the other screens. */
export function useIsSplitLayout(): boolean {
  const isWindowLow = useIsWindowLow();
  return useWindowDimensions().width >= MIN_SPLIT_WIDTH && !isWindowLow;
}
