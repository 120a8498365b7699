const BYTES_PER_KB = 1_024;
const BYTES_PER_MB = 1_048_576;

/** Returns "812 bytes", "14 KB" or "20.4 MB", in the binary units of the 21 MB limit. */
export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < BYTES_PER_KB) return sizeBytes === 1 ? '1 byte' : `${sizeBytes} bytes`;
  if (sizeBytes < BYTES_PER_MB) return `${Math.floor(sizeBytes / BYTES_PER_KB)} KB`;
  return `${Number((sizeBytes / BYTES_PER_MB).toFixed(1))} MB`;
}
