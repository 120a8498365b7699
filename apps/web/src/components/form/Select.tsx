import { ChevronDown } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';
import styles from './Select.module.css';

export function Select(props: ComponentProps<'select'>): ReactNode {
  return (
    <span className={styles.select}>
      <select {...props} />
      <ChevronDown size={16} />
    </span>
  );
}
