import type { Authenticator } from '../../src/adapters/authenticator';
import type { SimulatedDevice } from '../device';
import { showSystemOverlay } from '../systemOverlay';

const RESULTS = {
  accepts: 'success',
  cancels: 'cancelled',
  fails: 'failed',
  'not set': 'noScreenLock',
} as const;

export function createPreviewAuthenticator(device: SimulatedDevice): Authenticator {
  return {
    async authenticate({ message }) {
      const { screenLock } = device.getState();
      if (screenLock !== 'prompts') {
        return RESULTS[screenLock];
      }
      const action = await showSystemOverlay(message, null, ['Touch the sensor', 'Cancel']);
      return action === 'Cancel' ? 'cancelled' : 'success';
    },
    setRecentsPreviewHidden: isHidden =>
      document.getElementById('phone')!.toggleAttribute('data-recents-hidden', isHidden),
  };
}
