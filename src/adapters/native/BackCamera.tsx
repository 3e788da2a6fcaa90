import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  useCameraDevice,
  type CameraOutput,
  type CameraRef,
} from 'react-native-vision-camera';
import type { CameraViewProps } from '../camera';

interface BackCameraProps extends Omit<CameraViewProps, 'onDetect'> {
  /** The platform's code detector. */
  output: CameraOutput;
}

export function BackCamera({
  output,
  isActive,
  isTorchOn,
  onError,
  onTorchError,
}: BackCameraProps): ReactElement | null {
  const device = useCameraDevice('back');
  const cameraRef = useRef<CameraRef>(null);
  const [isStarted, setIsStarted] = useState(false);
  const canSetTorch = isActive && isStarted && device?.hasTorch === true;

  // Android also rejects a request that a newer one or a stopping session cancels.
  const handleTorchRejection = useEffectEvent((error: Error) => {
    if (canSetTorch && isTorchOn) {
      onTorchError(error);
    }
  });

  // The `torchMode` prop is not applied again after a restart, and its errors look like fatal ones.
  useEffect(() => {
    if (canSetTorch) {
      cameraRef.current?.controller
        ?.setTorchMode(isTorchOn ? 'on' : 'off')
        .catch(error => handleTorchRejection(error));
    }
  }, [canSetTorch, isTorchOn]);

  if (device === undefined) {
    return null;
  }
  return (
    <Camera
      ref={cameraRef}
      device={device}
      outputs={[output]}
      isActive={isActive}
      orientationSource="interface"
      // Android's default SurfaceView supports neither screen transitions nor layered views.
      implementationMode="compatible"
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onStarted={() => setIsStarted(true)}
      onStopped={() => setIsStarted(false)}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
