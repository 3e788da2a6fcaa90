import { View } from 'react-native';
import { createFakeAuthenticator } from './authenticator';
import { createFakeCamera } from './camera';
import { createFakeDatabase } from './database';
import { createFakeFiles } from './files';
import { createFakeNotifications } from './notifications';
import { faultFilteringLogger } from './SimulatedFault';
import {
  createFakeClipboard,
  createFakeClock,
  createFakeLifecycle,
  createFakeLinks,
  createFakeShare,
  createFakeStorage,
  createFakeVibration,
} from './system';

function FakeDateTimePicker({ onSelect, onClose }) {
  function handleConfirm(value) {
    onSelect(value);
    onClose();
  }
  return <View testID="dateTimePicker" onConfirm={handleConfirm} />;
}

export function createFakeAdapters({ language = 'en', initialTime, initialUrl } = {}) {
  const clock = createFakeClock(initialTime);
  return {
    authenticator: createFakeAuthenticator(),
    camera: createFakeCamera(),
    clipboard: createFakeClipboard(),
    clock,
    database: createFakeDatabase(),
    display: { hideSplashScreen() {}, setColorScheme() {} },
    files: createFakeFiles(),
    lifecycle: createFakeLifecycle(),
    links: createFakeLinks(initialUrl),
    locale: { getDeviceLanguage: () => language },
    logger: { ...faultFilteringLogger },
    notifications: createFakeNotifications(clock),
    share: createFakeShare(),
    storage: createFakeStorage(),
    vibration: createFakeVibration(),
    DateTimePicker: FakeDateTimePicker,
    GradientView: () => null,
  };
}
