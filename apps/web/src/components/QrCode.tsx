import { createQrImage } from '@ebbkey/client/browser';
import { COLORS } from '@ebbkey/shared';
import { useMemo, type ReactNode } from 'react';

interface QrCodeProps {
  content: string | Uint8Array;
  label: string;
  size: number;
}

/** Dark on light in every theme, because many scanners cannot read an inverted code. */
export function QrCode({ content, label, size }: QrCodeProps): ReactNode {
  const { moduleCount, pathData } = useMemo(
    () => createQrImage(typeof content === 'string' ? new TextEncoder().encode(content) : content),
    [content],
  );
  return (
    <svg
      role="img"
      aria-label={label}
      width={size}
      height={size}
      viewBox={`0 0 ${moduleCount} ${moduleCount}`}
      shapeRendering="crispEdges"
    >
      <rect width={moduleCount} height={moduleCount} fill={COLORS.light.background} />
      <path d={pathData} fill={COLORS.light.brandBackground} />
    </svg>
  );
}
