import type { Authenticator } from '../../src/adapters/authenticator';
import type { SimulatedDevice } from '../device';

export function createPreviewAuthenticator(_device: SimulatedDevice): Authenticator {
  return {};
}
