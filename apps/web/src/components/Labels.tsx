import { useAccount } from '@ebbkey/client/react';
import type { Label } from '@ebbkey/shared';
import type { ReactNode } from 'react';
import styles from './Labels.module.css';

/** Returns the labels of `labelIds` that still exist. */
export function useLabels(labelIds: string[]): Label[] {
  return useAccount().labels.filter(({ id }) => labelIds.includes(id));
}

export function LabelName({ name, color }: Pick<Label, 'name' | 'color'>): ReactNode {
  return (
    <span>
      <span className={styles.swatch} style={{ background: color }} />
      {name}
    </span>
  );
}

export function LabelChips({ labels }: { labels: Label[] }): ReactNode {
  return (
    <span className={styles.chips}>
      {labels.map(({ id, name, color }) => (
        <LabelName key={id} name={name} color={color} />
      ))}
    </span>
  );
}
