import type { ReactNode } from 'react';
import { useOutlet, useParams, type To } from 'react-router';
import { Logo } from './Logo';
import { PageHeader } from './Page';
import styles from './SplitView.module.css';

interface SplitViewProps {
  title: string;
  backTo?: To;
  headerActions?: ReactNode;
  filters?: ReactNode;
  /** Shown over the list on a phone. */
  floatingAction?: ReactNode;
  /** Fills the detail pane while no row is selected. */
  placeholder: string;
  children: ReactNode;
}

/** A list beside the child route `:id`. A narrow window shows one of the two at a time. */
export function SplitView(props: SplitViewProps): ReactNode {
  const { title, backTo, headerActions, filters, floatingAction, placeholder, children } = props;
  const outlet = useOutlet();
  const { id } = useParams();

  return (
    <div className={styles.splitView} data-has-selection={outlet !== null}>
      <div className={styles.listPane}>
        <div className={styles.toolbar}>
          <PageHeader title={title} backTo={backTo}>
            {headerActions}
          </PageHeader>
          {filters && <div className={styles.filters}>{filters}</div>}
        </div>
        {children}
        {floatingAction && <div className={styles.floatingAction}>{floatingAction}</div>}
      </div>
      <div key={id} className={styles.detailPane}>
        {outlet ?? (
          <div className={styles.placeholder}>
            <Logo size={72} />
            <p>{placeholder}</p>
          </div>
        )}
      </div>
    </div>
  );
}
