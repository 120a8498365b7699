import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  Camera,
  VisionCamera,
  type CameraDevice,
  type CameraViewProps,
} from 'react-native-vision-camera';

interface BackCameraProps extends Omit<CameraViewProps, 'device' | 'isActive'> {
  onError: (error: Error) => void;
}

/** An active preview of the back camera. A device without one is reported through `onError`. */
export function BackCamera(props: BackCameraProps): ReactElement {
  const [device, setDevice] = useState<CameraDevice>();
  const reportError = useEffectEvent((error: unknown) => props.onError(error as Error));

  useEffect(() => {
    getBackCamera().then(setDevice, (error: unknown) => reportError(error));
  }, []);

  return device ? <Camera {...props} device={device} isActive /> : <View style={props.style} />;
}

async function getBackCamera(): Promise<CameraDevice> {
  const deviceFactory = await VisionCamera.createDeviceFactory();
  const device = deviceFactory.getDefaultCamera('back');
  if (!device) throw new Error('the device has no back camera');
  return device;
}
