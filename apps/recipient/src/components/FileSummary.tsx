import { formatFileSize } from '@ebbkey/shared/core';
import { File } from 'lucide';
import type { VNode } from 'preact';
import { Icon } from './Icon';

/** The contents of an element with class `file`. */
export function FileSummary({
  fileName,
  sizeBytes,
}: {
  fileName: string;
  sizeBytes: number;
}): VNode {
  return (
    <>
      <Icon icon={File} />
      <span>
        <strong translate={false}>{fileName}</strong>
        <span class="caption">{formatFileSize(sizeBytes)}</span>
      </span>
    </>
  );
}
