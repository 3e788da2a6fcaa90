import { useEffect } from 'react';
import { SimulatedFault } from './SimulatedFault';

export function createFakeCamera() {
  let viewProps = null;

  function CameraView(props) {
    if (camera.permission !== 'granted' && viewProps === null) {
      throw new Error(`CameraView was mounted without access: permission=${camera.permission}`);
    }
    useEffect(() => {
      viewProps = props;
      return () => {
        viewProps = null;
      };
    });
    return null;
  }

  const camera = {
    permission: 'granted',
    /** The user's answer to the system prompt, or a promise of it. */
    promptResult: 'denied',
    device: { hasTorch: true },
    requestCount: 0,
    openSettingsCount: 0,

    CameraView,
    getPermission: async () => camera.permission,
    findDevice: async () => camera.device,
    async requestPermission() {
      camera.requestCount += 1;
      camera.permission = await camera.promptResult;
      return camera.permission;
    },
    async openSettings() {
      camera.openSettingsCount += 1;
    },

    isActive: () => viewProps?.isActive === true,
    isTorchOn: () => camera.isActive() && viewProps.isTorchOn,
    /** Delivers one frame that contains a code. An inactive camera has no frames. */
    emitCode(value, format = 'QR_CODE') {
      if (camera.isActive()) {
        viewProps.onDetect({ format, value });
      }
    },
    emitError: () => viewProps.onError(new SimulatedFault('Camera session failed')),
    emitTorchError: () => viewProps.onTorchError(new SimulatedFault('Torch is unavailable')),
  };
  return camera;
}
