import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { NotesScreen } from '../../screens/notes/NotesScreen';
import { RemindersScreen } from '../../screens/reminders/RemindersScreen';
import { ToolsScreen } from '../../screens/tools/ToolsScreen';
import { WalletScreen } from '../../screens/wallet/WalletScreen';
import { useAppStore } from '../../state/hooks';
import { updateDisplay } from '../../state/slices/displaySlice';
import type { TabParamList } from '../../types/navigation';
import { TabBar } from './components/TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function HomeTabs(): ReactElement {
  const store = useAppStore();
  return (
    <Tab.Navigator
      initialRouteName={store.getState().display.lastTab}
      backBehavior="none"
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
      screenListeners={({ route }) => ({
        focus: () => store.dispatch(updateDisplay({ lastTab: route.name })),
      })}
    >
      <Tab.Screen name="Notes" getComponent={() => NotesScreen} />
      <Tab.Screen name="Wallet" getComponent={() => WalletScreen} />
      <Tab.Screen name="Tools" getComponent={() => ToolsScreen} />
      <Tab.Screen name="Reminders" getComponent={() => RemindersScreen} />
    </Tab.Navigator>
  );
}
