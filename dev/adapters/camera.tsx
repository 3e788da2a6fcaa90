import type { Camera } from '../../src/adapters/camera';
import type { SimulatedDevice } from '../device';

export function createPreviewCamera(_device: SimulatedDevice): Camera {
  return {};
}
