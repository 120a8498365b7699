import type { LucideIcon } from 'lucide-react';
import { useRef, type ReactNode } from 'react';
import { NavLink, useLocation } from 'react-router';
import styles from './ListRow.module.css';

interface ListRowProps {
  /** The child route that the row opens. The list's filters stay in the query string. */
  id: string;
  icon: LucideIcon;
  title: string;
  tabIndex: number;
  isMuted?: boolean;
  counter?: ReactNode;
  /** A button. With a mouse, it shows only while the row is hovered or focused. */
  quickAction?: ReactNode;
  children: ReactNode;
}

export function ListRow(props: ListRowProps): ReactNode {
  const { id, icon: Icon, title, tabIndex, isMuted, counter, quickAction, children } = props;
  const { search } = useLocation();
  const linkRef = useRef<HTMLAnchorElement>(null);
  return (
    <div className={styles.row} data-muted={isMuted}>
      <NavLink
        ref={linkRef}
        className={styles.link}
        to={{ pathname: id, search }}
        tabIndex={tabIndex}
      >
        <span className={styles.icon}>
          <Icon size={20} />
        </span>
        <span className={styles.text}>
          <strong className={styles.title}>{title}</strong>
          {children}
        </span>
        {counter && <span className={styles.counter}>{counter}</span>}
      </NavLink>
      {/* The action removes its own button, so the focus moves back to the row. */}
      {quickAction && (
        <div className={styles.quickAction} onClick={() => linkRef.current?.focus()}>
          {quickAction}
        </div>
      )}
    </div>
  );
}

export function RowSummary({ children }: { children: ReactNode }): ReactNode {
  return <span className={styles.summary}>{children}</span>;
}
