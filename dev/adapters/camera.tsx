import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import type { Camera, CameraPermission, CameraViewProps } from '../../src/adapters/camera';
import { SimulatedFault } from '../../test/fakes/SimulatedFault';
import type { SimulatedDevice } from '../device';
import { showSystemOverlay } from '../systemOverlay';
import { SimulatedCameraView } from './SimulatedCameraView';

export function createPreviewCamera(device: SimulatedDevice): Camera {
  const getCameraState = (): string => device.getState().camera;

  async function getPermission(): Promise<CameraPermission> {
    return ['not asked', 'denied'].includes(getCameraState()) ? 'denied' : 'granted';
  }

  async function showPermissionPrompt(title: string): Promise<void> {
    device.foregroundEvents.emit(false);
    const action = await showSystemOverlay(title, 'Allow Bekal to use the camera?', [
      'Allow',
      'Don’t allow',
    ]);
    device.setState({ camera: action === 'Allow' ? 'granted' : 'denied' });
    device.foregroundEvents.emit(true);
  }

  function CameraView({ onError, ...viewProps }: CameraViewProps): ReactElement {
    const cameraState = useSyncExternalStore(device.subscribe, getCameraState);
    useEffect(() => {
      if (cameraState === 'fails') {
        onError(new SimulatedFault('Camera session failed'));
      }
    }, [cameraState, onError]);
    return <SimulatedCameraView {...viewProps} />;
  }

  return {
    getPermission,
    async requestPermission() {
      if (getCameraState() === 'not asked') {
        await showPermissionPrompt('Camera permission');
      }
      return getPermission();
    },
    openSettings: () => showPermissionPrompt('System settings'),
    findDevice: async () => (getCameraState() === 'missing' ? null : { hasTorch: true }),
    CameraView,
  };
}
