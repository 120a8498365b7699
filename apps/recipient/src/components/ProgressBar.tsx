import { formatFileSize } from '@ebbkey/shared/core';
import type { VNode } from 'preact';

export interface Progress {
  transferredBytes: number;
  sizeBytes: number;
}

export function ProgressBar({ label, progress }: { label: string; progress: Progress }): VNode {
  const { transferredBytes, sizeBytes } = progress;
  return (
    <div class="progress">
      <progress aria-label={label} value={transferredBytes} max={sizeBytes} />
      <p class="caption">
        <span>
          {formatFileSize(transferredBytes)} of {formatFileSize(sizeBytes)}
        </span>
        <span>{Math.floor((100 * transferredBytes) / sizeBytes)}%</span>
      </p>
    </div>
  );
}
