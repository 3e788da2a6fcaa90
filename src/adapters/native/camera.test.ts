import { check, request } from 'react-native-permissions';
import { getDefaultCameraDevice } from 'react-native-vision-camera';
import { createNativeCamera } from './camera';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-vision-camera', () => ({ getDefaultCameraDevice: jest.fn() }));

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('reports the status %s as %s', async (status, expectedPermission) => {
  check.mockResolvedValue(status);

  expect(await createNativeCamera().getPermission()).toBe(expectedPermission);
});

test('requests the camera permission of the platform', async () => {
  await createNativeCamera().requestPermission();

  expect(request).toHaveBeenCalledWith('ios.permission.CAMERA');
});

test('finds no device on a phone without a back camera', async () => {
  getDefaultCameraDevice.mockResolvedValue(undefined);

  expect(await createNativeCamera().findDevice()).toBeNull();
});
