import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ComponentType, type ReactElement } from 'react';
import { useTheme } from '../../theme';
import { DeepLinkListener } from '../listeners/DeepLinkListener';
import { MaintenanceTasks } from '../listeners/MaintenanceTasks';
import { ReminderListener } from '../listeners/ReminderListener';
import { stackScreens } from './routes';

const Stack = createNativeStackNavigator<ParamListBase>();

export function RootNavigator(): ReactElement {
  const { mode, colors } = useTheme();
  const [isReady, setIsReady] = useState(false);
  const navigationTheme = useMemo(() => {
    const baseTheme = mode === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [mode, colors]);

  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator initialRouteName="Home" screenOptions={{ headerShown: false }}>
        {Object.entries(stackScreens).map(([name, getComponent]) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent as () => ComponentType} />
        ))}
      </Stack.Navigator>
      {isReady && (
        <>
          <DeepLinkListener />
          <ReminderListener />
          <MaintenanceTasks />
        </>
      )}
    </NavigationContainer>
  );
}
