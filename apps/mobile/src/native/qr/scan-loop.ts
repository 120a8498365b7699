import type { Bytes } from '@ebbkey/crypto';
import type { QrScannerProps } from '../../services';

// Decoding blocks the JavaScript thread, so touches are handled in the interval between frames.
const FRAME_INTERVAL_MS = 250;

interface ScanLoopOptions extends Pick<QrScannerProps, 'onScan' | 'onError'> {
  /** Resolves to null if the current frame shows no code. */
  decodeFrame: () => Promise<Bytes | null>;
}

/** Decodes one frame at a time until `decodeFrame` fails or the returned function is called. */
export function startScanLoop({ decodeFrame, onScan, onError }: ScanLoopOptions): () => void {
  let isStopped = false;
  let timer = setTimeout(scanFrame, FRAME_INTERVAL_MS);

  function scanFrame(): void {
    decodeFrame().then(
      (bytes) => {
        if (isStopped) return;
        timer = setTimeout(scanFrame, FRAME_INTERVAL_MS);
        if (bytes) onScan(bytes);
      },
      (error: unknown) => {
        if (!isStopped) onError(error as Error);
      },
    );
  }

  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}
