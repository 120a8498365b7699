import { encode } from 'uqr';

/** The margin that the QR standard requires around a code. */
const QUIET_ZONE_MODULES = 4;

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
