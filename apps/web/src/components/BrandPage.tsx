import type { ReactNode } from 'react';
import styles from './BrandPage.module.css';
import { Logo } from './Logo';
import { LoadingMessage } from './Spinner';

interface BrandPageProps {
  /** Without a title, the page shows the wordmark. */
  title?: string;
  description?: ReactNode;
  children?: ReactNode;
}

/** A whole page on the brand background, for use outside a session. */
export function BrandPage({ title, description, children }: BrandPageProps): ReactNode {
  return (
    <main className={styles.page} data-theme="brand">
      <div className={styles.introduction}>
        <Logo size={title === undefined ? 104 : 72} />
        {title === undefined ? <h1 className={styles.wordmark}>ebbkey</h1> : <h1>{title}</h1>}
        {description && <p className={styles.description}>{description}</p>}
      </div>
      <div className={styles.actions}>{children}</div>
    </main>
  );
}

export function ProgressPage({ message }: { message: string }): ReactNode {
  return (
    <BrandPage>
      <LoadingMessage>{message}</LoadingMessage>
    </BrandPage>
  );
}
