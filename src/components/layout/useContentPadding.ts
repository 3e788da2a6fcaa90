import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';

/** Height of the tab bar with its raised button, above the bottom safe area. */
export const TAB_BAR_CLEARANCE = 92;

/** Returns the padding that keeps scrolling content clear of the gutters, the tab bar and the home indicator. */
export function useContentPadding(): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = bottom + spacing.lg + (isInsideTabs ? TAB_BAR_CLEARANCE : 0);
  return useMemo(
    () => ({ paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom }),
    [paddingBottom],
  );
}
