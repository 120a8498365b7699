import type { Bytes } from '@ebbkey/crypto';
import jsQR from 'jsqr';

export const QR_NOT_FOUND_MESSAGE = 'No QR code was found in that image';

export interface RgbaImage {
  data: Uint8ClampedArray;
  width: number;
  height: number;
}

/** Returns the bytes that the QR code in `image` encodes, or `null` if there is none. */
export function decodeQrImage({ data, width, height }: RgbaImage): Bytes | null {
  const code = jsQR(data, width, height);
  return code === null || code.binaryData.length === 0 ? null : Uint8Array.from(code.binaryData);
}
