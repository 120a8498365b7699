import { useAccount } from '@ebbkey/client/react';
import type { Label } from '@ebbkey/shared';

/** Returns the labels with these ids. The id of a deleted label is skipped. */
export function useLabels(labelIds: readonly string[]): Label[] {
  return useAccount().labels.filter(({ id }) => labelIds.includes(id));
}
