import { decodeQrImage } from '@ebbkey/client';
import type { Bytes } from '@ebbkey/crypto';
import { Images, type Image } from 'react-native-nitro-image';

const WHITE = { r: 1, g: 1, b: 1 };

/**
 * Returns the bytes of the QR code in `image`, or null if it has none. Decoding blocks the
 * JavaScript thread, so the image is first scaled down to at most `maxSidePixels` on each side.
 */
export async function decodeImage(image: Image, maxSidePixels: number): Promise<Bytes | null> {
  const scale = Math.min(1, maxSidePixels / Math.max(image.width, image.height));
  const width = Math.ceil(image.width * scale);
  const height = Math.ceil(image.height * scale);
  const scaledImage = await image.resizeAsync(width, height);

  // Drawing onto white removes transparency, which the decoder would read as black. The alpha
  // channel makes each pixel four bytes: RGBA on Android and BGRA on iOS, which decode alike.
  const hasAlpha = true;
  const background = await Images.createBlankImageAsync(width, height, hasAlpha, WHITE);
  const opaqueImage = await background.renderIntoAsync(scaledImage, 0, 0, width, height);
  const { buffer } = await opaqueImage.toRawPixelDataAsync();
  return decodeQrImage({ data: new Uint8ClampedArray(buffer), width, height });
}
