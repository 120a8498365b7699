import { useId, type ReactNode } from 'react';
import text from '../styles/text.module.css';
import styles from './Section.module.css';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const titleId = useId();
  return (
    <section className={styles.section} aria-labelledby={titleId}>
      <h2 id={titleId} className={text.sectionLabel}>
        {title}
      </h2>
      {children}
    </section>
  );
}

/** A name and its value, inside a `<dl>`. */
export function DetailRow({ name, children }: { name: string; children: ReactNode }): ReactNode {
  return (
    <div className={styles.detailRow}>
      <dt className={text.muted}>{name}</dt>
      <dd>{children}</dd>
    </div>
  );
}

interface ItemRowProps {
  title: ReactNode;
  description?: ReactNode;
  /** A word that qualifies the title, such as "Shared". */
  badge?: string | null;
  children?: ReactNode;
}

/** An item and its controls, inside a `<ul>`. */
export function ItemRow({ title, description, badge, children }: ItemRowProps): ReactNode {
  return (
    <li className={styles.itemRow}>
      <div className={styles.itemText}>
        <div>
          {title} {badge && <span className={styles.badge}>{badge}</span>}
        </div>
        {description && <div className={text.caption}>{description}</div>}
      </div>
      {children && <div className={styles.controls}>{children}</div>}
    </li>
  );
}

export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return <div className={styles.controls}>{children}</div>;
}
