import { ChevronLeft } from 'lucide-react';
import { useEffect, useRef, type ReactNode } from 'react';
import { Link, type To } from 'react-router';
import styles from './Page.module.css';

/** Takes the focus when the control that led to its page is no longer visible. */
export function PageHeading({ children }: { children: string }): ReactNode {
  const headingRef = useRef<HTMLHeadingElement>(null);
  useEffect(() => {
    const { activeElement, body } = document;
    const isFocusLost =
      activeElement === null ||
      activeElement === body ||
      getComputedStyle(activeElement).visibility === 'hidden';
    if (isFocusLost) headingRef.current?.focus();
  }, []);

  return (
    <h1 ref={headingRef} tabIndex={-1}>
      {children}
    </h1>
  );
}

interface PageHeaderProps {
  title: string;
  backTo?: To;
  children?: ReactNode;
}

export function PageHeader({ title, backTo, children }: PageHeaderProps): ReactNode {
  return (
    <header className={styles.header}>
      {backTo !== undefined && (
        <Link className={styles.back} to={backTo} aria-label="Back">
          <ChevronLeft size={24} />
        </Link>
      )}
      <PageHeading>{title}</PageHeading>
      {children}
    </header>
  );
}

interface PageProps extends PageHeaderProps {
  /** Buttons, the primary one first: beside the title on a desktop, at the bottom on a phone. */
  actions?: ReactNode;
  isWide?: boolean;
}

export function Page({ title, backTo, actions, isWide = false, children }: PageProps): ReactNode {
  return (
    <div className={styles.scroller}>
      <div className={styles.page} data-wide={isWide} data-subpage={backTo !== undefined}>
        <PageHeader title={title} backTo={backTo} />
        {actions && <div className={styles.actions}>{actions}</div>}
        <div className={styles.body}>{children}</div>
      </div>
    </div>
  );
}
