import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Vibration } from 'react-native';
import type { Adapters } from '../Adapters';
import { createNativeAuthenticator } from './authenticator';
import { createNativeCamera } from './camera';
import { nativeClipboard } from './clipboard';
import { createNativeDatabase } from './database';
import { DateTimePicker } from './DateTimePicker';
import { nativeDisplay } from './display';
import { createNativeFiles } from './files';
import { GradientView } from './GradientView';
import { nativeLifecycle } from './lifecycle';
import { nativeLinks } from './links';
import { nativeLocale } from './locale';
import { createNativeNotifications } from './notifications';
import { nativeShare } from './share';

const VIBRATION_DURATION_MS = 60;

export function createNativeAdapters(): Adapters {
  return {
    authenticator: createNativeAuthenticator(),
    camera: createNativeCamera(),
    clipboard: nativeClipboard,
    clock: { getCurrentTime: Date.now },
    database: createNativeDatabase(),
    display: nativeDisplay,
    files: createNativeFiles(),
    lifecycle: nativeLifecycle,
    links: nativeLinks,
    locale: nativeLocale,
    logger: { logError: console.error },
    notifications: createNativeNotifications(),
    share: nativeShare,
    storage: createAsyncStorage('bekal'),
    vibration: { vibrate: () => Vibration.vibrate(VIBRATION_DURATION_MS) },
    DateTimePicker,
    GradientView,
  };
}
