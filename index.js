// uuid reads crypto.getRandomValues, so this polyfill is the first import.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { createNativeAdapters } from './src/adapters/native/createNativeAdapters';
import { createApp } from './src/app/createApp';
import { handleBackgroundEvent } from './src/services/reminders/notificationEvents';

const adapters = createNativeAdapters();

// Android starts this file without the root component when a notification event wakes the app.
adapters.notifications.setBackgroundHandler(event => handleBackgroundEvent(adapters, event));

AppRegistry.registerComponent(appName, () => createApp(adapters));
