import { Appearance } from 'react-native';
import { hide } from 'react-native-bootsplash';
import type { Display } from '../system';

export const nativeDisplay: Display = {
  hideSplashScreen: () => hide({ fade: true }),
  setColorScheme: colorScheme =>
    Appearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme),
};
