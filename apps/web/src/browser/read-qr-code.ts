// Import this module dynamically: it brings in the QR decoder.
import { decodeQrImage, QR_NOT_FOUND_MESSAGE, UserFacingError, type Bytes } from '@ebbkey/client';

/** A photo decodes best when reduced; a small code in a screenshot needs the larger size. */
const MAX_SIDE_LENGTHS_PIXELS = [1_000, 3_000];

/** @throws UserFacingError if `file` is not an image or shows no QR code. */
export async function readQrCode(file: File): Promise<Bytes> {
  const bitmap = await createImageBitmap(file).catch((error: unknown) => {
    throw new UserFacingError('That file can’t be read as an image. Use a PNG or a JPEG.', {
      cause: error,
    });
  });
  try {
    for (const maxSideLength of MAX_SIDE_LENGTHS_PIXELS) {
      const bytes = decodeQrImage(readPixels(bitmap, maxSideLength));
      if (bytes !== null) return bytes;
    }
    throw new UserFacingError(QR_NOT_FOUND_MESSAGE);
  } finally {
    bitmap.close();
  }
}

function readPixels(bitmap: ImageBitmap, maxSideLength: number): ImageData {
  const scale = Math.min(1, maxSideLength / Math.max(bitmap.width, bitmap.height));
  const width = Math.ceil(bitmap.width * scale);
  const height = Math.ceil(bitmap.height * scale);
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (context === null) throw new Error('OffscreenCanvas.getContext("2d") returned null');

  // The decoder ignores alpha, so a transparent background would read as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(bitmap, 0, 0, width, height);
  return context.getImageData(0, 0, width, height);
}
