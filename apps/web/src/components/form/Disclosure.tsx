import { ChevronRight } from 'lucide-react';
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import styles from './Disclosure.module.css';

interface DisclosureProps {
  title: string;
  /** Summarises the fields inside. */
  value: string;
  /** Opens the section, for a field inside that is invalid or still empty. */
  needsInput: boolean;
  children: ReactNode;
}

export function Disclosure({ title, value, needsInput, children }: DisclosureProps): ReactNode {
  const detailsRef = useRef<HTMLDetailsElement>(null);
  // Runs after every render, so that a submission reopens a section that the user has closed.
  useLayoutEffect(() => {
    if (needsInput && detailsRef.current) detailsRef.current.open = true;
  });

  return (
    <details ref={detailsRef} className={styles.details}>
      <summary>
        <span>{title}</span>
        <span className={styles.value}>{value}</span>
        <ChevronRight size={20} />
      </summary>
      <div className={styles.content}>{children}</div>
    </details>
  );
}
