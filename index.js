// uuid reads crypto.getRandomValues, so this polyfill is the first import.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { createNativeAdapters } from './src/adapters/native/createNativeAdapters';
import { createApp } from './src/app/createApp';

const adapters = createNativeAdapters();

AppRegistry.registerComponent(appName, () => createApp(adapters));
