import { decodeQrImage } from '@ebbkey/client';
import { encodeUtf8 } from '@ebbkey/crypto';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type { QrCodeService, QrImportResult, QrScannerProps } from '../../src/services';
import { chooseFile } from './files';

const SAMPLE_CODE = 'WIFI:T:WPA;S:Guest;P:sample-password;;';
const SCAN_DELAY_MS = 1_500;

/** Shows a sample code where the camera's picture would be, then reports it. */
function Scanner({ style, onScan }: QrScannerProps): ReactNode {
  useEffect(() => {
    const timer = setTimeout(() => onScan(encodeUtf8(SAMPLE_CODE)), SCAN_DELAY_MS);
    return () => clearTimeout(timer);
  }, [onScan]);
  return (
    <View style={[style, { alignItems: 'center', justifyContent: 'center' }]}>
      <QRCode value={SAMPLE_CODE} size={180} quietZone={12} />
    </View>
  );
}

async function importImage(): Promise<QrImportResult> {
  const file = await chooseFile('image/*');
  if (file === null) return { status: 'cancelled' };

  const bitmap = await createImageBitmap(file);
  const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
  if (context === null) throw new Error('OffscreenCanvas has no 2d context');
  context.drawImage(bitmap, 0, 0);
  const bytes = decodeQrImage(context.getImageData(0, 0, bitmap.width, bitmap.height));
  return bytes === null ? { status: 'not_found' } : { status: 'decoded', bytes };
}

export const qrCodeService: QrCodeService = {
  importImage,
  requestCameraPermission: () => Promise.resolve(confirm('Allow the simulated camera?')),
  Scanner,
};
