import { File } from 'lucide';
import type { VNode } from 'preact';
import { formatByteSize } from '../format';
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
        <span class="caption">{formatByteSize(sizeBytes)}</span>
      </span>
    </>
  );
}
