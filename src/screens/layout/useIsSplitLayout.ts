import { useWindowDimensions } from 'react-native';

export const SIDEBAR_WIDTH = 340;

const MIN_SPLIT_WIDTH = 768;
/** A phone in landscape is wide enough, but lower than this. */
const MIN_SPLIT_HEIGHT = 520;

/** True where the Song List is a sidebar beside the other screens. */
export function useIsSplitLayout(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= MIN_SPLIT_WIDTH && height >= MIN_SPLIT_HEIGHT;
}
