import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 520;

/** True on a phone in landscape, and in any window that is as low. */
export function useIsWindowLow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
