import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 500;

/** True on a phone in landscape, where what is stacked elsewhere goes side by side. */
export function useIsShortWindow() {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
