import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAppSelector } from '../../../state/hooks';
import type { RootState } from '../../../state/rootReducer';

// React Native provides both functions, but its types omit them.
declare function requestIdleCallback(callback: () => void): unknown;
declare function cancelIdleCallback(handle: unknown): void;

function hasPendingQuery({ api }: RootState): boolean {
  return Object.values(api.queries).some(query => query?.status === 'pending');
}

/**
 * Mounts the other tabs once the first has loaded, so that opening one only has to show it. It
 * mounts one tab in each idle period, and none while another screen covers the tabs.
 */
export function TabPreloader({ navigation }: Pick<BottomTabBarProps, 'navigation'>): null {
  const [remainingTabs, setRemainingTabs] = useState(() => {
    const { routeNames, index } = navigation.getState();
    return routeNames.filter(name => name !== routeNames[index]);
  });
  const isFocused = useIsFocused();
  const nextTab = useAppSelector(state =>
    isFocused && !hasPendingQuery(state) ? remainingTabs[0] : undefined,
  );

  useEffect(() => {
    if (nextTab === undefined) {
      return undefined;
    }
    const handle = requestIdleCallback(() => {
      navigation.preload(nextTab);
      setRemainingTabs(tabs => tabs.slice(1));
    });
    return () => cancelIdleCallback(handle);
  }, [navigation, nextTab]);

  return null;
}
