import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 680;

/** True on a small phone, or where large text leaves as little room as one. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / Math.max(fontScale, 1) < SHORT_WINDOW_HEIGHT;
}
