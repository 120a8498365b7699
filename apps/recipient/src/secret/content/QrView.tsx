import { createQrImage } from '@ebbkey/client/browser';
import { decodeUtf8 } from '@ebbkey/crypto';
import { isHttpUrl } from '@ebbkey/shared/core';
import type { VNode } from 'preact';
import { useMemo } from 'preact/hooks';
import { FieldList } from './FieldList';

// A dense code grows up to the card's width; a sparse one leaves room for the rest of the screen.
const MIN_HEIGHT_PIXELS = 240;
const PIXELS_PER_MODULE = 4;

export function QrView({ bytes, onCopied }: { bytes: Uint8Array; onCopied: () => void }): VNode {
  const { moduleCount, pathData } = useMemo(() => createQrImage(bytes), [bytes]);
  const text = decodeText(bytes);

  return (
    <>
      <svg
        class="card qr-code"
        role="img"
        aria-label="QR code"
        height={Math.max(MIN_HEIGHT_PIXELS, moduleCount * PIXELS_PER_MODULE)}
        viewBox={`0 0 ${moduleCount} ${moduleCount}`}
      >
        <path d={pathData} />
      </svg>
      {/* A phone cannot scan its own screen, so the code's text is offered too. */}
      {text !== null && (
        <FieldList
          fields={[{ name: 'Contents', value: text, kind: isHttpUrl(text) ? 'link' : 'text' }]}
          onCopied={onCopied}
        />
      )}
    </>
  );
}

/** Returns `null` for a binary code. */
function decodeText(bytes: Uint8Array): string | null {
  try {
    return decodeUtf8(bytes);
  } catch {
    return null;
  }
}
