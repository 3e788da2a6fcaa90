import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';
import { getDefaultCameraDevice } from 'react-native-vision-camera';
import type { Camera, CameraPermission } from '../camera';
import { CameraView } from './CameraView';

function getPermissionName(): Permission {
  return Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;
}

// Android's `check` never reports "blocked", so every refusal is treated alike.
function toCameraPermission(status: PermissionStatus): CameraPermission {
  return status === 'granted' ? 'granted' : 'denied';
}

/**
 * VisionCamera enumerates the cameras as soon as it is evaluated. Metro evaluates an import at its
 * first use, so using the imports only inside these functions keeps that work out of the launch.
 */
export function createNativeCamera(): Camera {
  return {
    getPermission: async () => toCameraPermission(await check(getPermissionName())),
    requestPermission: async () => toCameraPermission(await request(getPermissionName())),
    openSettings: () => openSettings('application'),
    async findDevice() {
      const device = await getDefaultCameraDevice('back');
      return device ? { hasTorch: device.hasTorch } : null;
    },
    CameraView: props => <CameraView {...props} />,
  };
}
