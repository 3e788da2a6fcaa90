import type { Adapters } from '../../src/adapters/Adapters';
import { faultFilteringLogger } from '../../test/fakes/SimulatedFault';
import type { SimulatedDevice } from '../device';
import { showSystemOverlay } from '../systemOverlay';
import { createPreviewAuthenticator } from './authenticator';
import { createPreviewCamera } from './camera';
import { createPreviewDatabase } from './database';
import { createPreviewFiles } from './files';
import { createPreviewLifecycle } from './lifecycle';
import { createPreviewNotifications } from './notifications';
import type { SqliteClient } from './sqliteClient';
import { DateTimePicker, GradientView } from './views';

export function createPreviewAdapters(
  device: SimulatedDevice,
  sqliteClient: SqliteClient,
): Adapters {
  const phone = document.getElementById('phone')!;
  return {
    authenticator: createPreviewAuthenticator(device),
    camera: createPreviewCamera(device),
    clipboard: {
      readText: () => navigator.clipboard.readText(),
      writeText: text => navigator.clipboard.writeText(text),
    },
    clock: { getCurrentTime: device.getCurrentTime },
    database: createPreviewDatabase(device, sqliteClient),
    display: {
      hideSplashScreen: () => phone.setAttribute('data-started', ''),
      setColorScheme: colorScheme => phone.setAttribute('data-color-scheme', colorScheme),
    },
    files: createPreviewFiles(),
    lifecycle: createPreviewLifecycle(device),
    links: {
      async openUrl(url) {
        await showSystemOverlay('System browser', <pre>{url}</pre>, ['Return to Bekal']);
      },
      getInitialUrl: async () => new URLSearchParams(location.search).get('link'),
      subscribe: device.deepLinks.subscribe,
    },
    locale: { getDeviceLanguage: () => (navigator.language.startsWith('id') ? 'id' : 'en') },
    logger: faultFilteringLogger,
    notifications: createPreviewNotifications(device),
    share: {
      async shareText(text) {
        await showSystemOverlay('Share sheet', <pre>{text}</pre>, ['Return to Bekal']);
      },
    },
    storage: {
      getItem: async key => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      removeItem: async key => localStorage.removeItem(key),
    },
    vibration: { vibrate: () => phone.animate({ translate: ['-2px', '2px', '0'] }, 100) },
    DateTimePicker,
    GradientView,
  };
}
