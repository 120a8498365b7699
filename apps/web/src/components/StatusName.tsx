import type { StatusText } from '@ebbkey/client';
import type { ReactNode } from 'react';
import styles from './StatusName.module.css';

export function StatusName({ status }: { status: StatusText }): ReactNode {
  return (
    <span className={styles.status} data-color={status.color}>
      {status.name}
    </span>
  );
}
