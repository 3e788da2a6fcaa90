import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TAB_BAR_CLEARANCE } from '../../../components/layout/useContentPadding';
import { createThemedStyles, radii, shadows, spacing } from '../../../theme';
import type { TabName } from '../../../types/navigation';
import { PrimaryActionButton } from './PrimaryActionButton';
import { TabButton } from './TabButton';
import { TabPreloader } from './TabPreloader';

const BAR_HEIGHT = 64;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const tabNames = state.routeNames as TabName[];
  const selectedTab = tabNames[state.index] as TabName;
  const buttons = tabNames.map(tab => (
    <TabButton
      key={tab}
      tab={tab}
      isSelected={tab === selectedTab}
      onSelect={navigation.navigate}
    />
  ));

  // The container includes the raised half of the button: Android delivers no touch outside a parent.
  return (
    <View style={styles.container}>
      <View
        role="tablist"
        style={[styles.bar, { height: BAR_HEIGHT + insets.bottom, paddingBottom: insets.bottom }]}
      >
        {buttons.slice(0, 2)}
        <View style={styles.centerGap} />
        {buttons.slice(2)}
      </View>
      <PrimaryActionButton tab={selectedTab} />
      <TabPreloader navigation={navigation} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    paddingTop: TAB_BAR_CLEARANCE - BAR_HEIGHT,
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs / 2,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.bar,
  },
  centerGap: { width: '18%' },
}));
