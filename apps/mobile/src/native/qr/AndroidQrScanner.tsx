import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import type { CameraRef } from 'react-native-vision-camera';
import type { QrScannerProps } from '../../services';
import { BackCamera } from './BackCamera';
import { decodeImage } from './decode-image';
import { startScanLoop } from './scan-loop';

const MAX_SIDE_PIXELS = 640;

/**
 * Decodes snapshots of the preview. The camera library's own Android scanner depends on ML Kit,
 * which reports usage to Google.
 */
export function AndroidQrScanner({ style, onScan, onError }: QrScannerProps): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  const [isPreviewRunning, setIsPreviewRunning] = useState(false);
  const reportScan = useEffectEvent(onScan);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const camera = cameraRef.current;
    if (!camera || !isPreviewRunning) return;
    return startScanLoop({
      decodeFrame: async () => decodeImage(await camera.takeSnapshot(), MAX_SIDE_PIXELS),
      onScan: (bytes) => reportScan(bytes),
      onError: (error) => reportError(error),
    });
  }, [isPreviewRunning]);

  return (
    <BackCamera
      ref={cameraRef}
      style={style}
      // A TextureView, whose content can be read although the window has FLAG_SECURE.
      implementationMode="compatible"
      onPreviewStarted={() => setIsPreviewRunning(true)}
      onPreviewStopped={() => setIsPreviewRunning(false)}
      onError={onError}
    />
  );
}
