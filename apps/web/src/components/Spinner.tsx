import { LoaderCircle } from 'lucide-react';
import type { ReactNode } from 'react';
import styles from './Spinner.module.css';

export function Spinner(): ReactNode {
  return <LoaderCircle className={styles.spinner} size={18} />;
}

export function LoadingMessage({ children = 'Loading…' }: { children?: string }): ReactNode {
  return (
    <p className={styles.message} role="status">
      <Spinner />
      {children}
    </p>
  );
}
