import { encode } from 'uqr';

/** The margin that the QR standard requires around a code. */
const QUIET_ZONE_MODULES = 4;
const MIN_PNG_WIDTH_PIXELS = 740;

export interface QrImage {
  /** The width and height, including the quiet zone. */
  moduleCount: number;
  /** SVG path data of the dark modules, each one unit wide. */
  pathData: string;
}

export function createQrImage(bytes: Uint8Array): QrImage {
  // Only level L fits 2,953 bytes; boostEcc raises the level wherever that adds no modules.
  const { size, data } = encode([...bytes], {
    ecc: 'L',
    boostEcc: true,
    border: QUIET_ZONE_MODULES,
  });
  const squares = data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return { moduleCount: size, pathData: squares.join('') };
}

/** Returns a `data:` URL. PNG, because phones cannot add an SVG to their photo library. */
export function renderQrPng({ moduleCount, pathData }: QrImage): string {
  const pixelsPerModule = Math.ceil(MIN_PNG_WIDTH_PIXELS / moduleCount);
  const canvas = document.createElement('canvas');
  canvas.width = canvas.height = moduleCount * pixelsPerModule;
  const context = canvas.getContext('2d');
  if (context === null) throw new Error('canvas.getContext("2d") returned null');

  context.scale(pixelsPerModule, pixelsPerModule);
  context.fillStyle = 'white';
  context.fillRect(0, 0, moduleCount, moduleCount);
  context.fillStyle = 'black';
  context.fill(new Path2D(pathData));
  return canvas.toDataURL('image/png');
}
