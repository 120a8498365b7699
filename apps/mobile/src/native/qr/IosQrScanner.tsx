import { encodeUtf8 } from '@ebbkey/crypto';
import type { ReactElement } from 'react';
import { isScannedCode, useObjectOutput, type ScannedObjectType } from 'react-native-vision-camera';
import type { QrScannerProps } from '../../services';
import { BackCamera } from './BackCamera';

// useObjectOutput creates a new output whenever this array's identity changes.
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

/** Scans with the system's detector, which reports a code as text and skips binary codes. */
export function IosQrScanner({ style, onScan, onError }: QrScannerProps): ReactElement {
  const objectOutput = useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      const text = objects.find(isScannedCode)?.value;
      if (text) onScan(encodeUtf8(text));
    },
  });
  return <BackCamera style={style} outputs={[objectOutput]} onError={onError} />;
}
