import { CircleAlert, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import text from '../styles/text.module.css';
import styles from './Notice.module.css';

export type Tone = 'neutral' | 'success' | 'warning' | 'danger';

interface NoticeProps {
  tone?: Tone;
  icon?: LucideIcon;
  title: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function Notice(props: NoticeProps): ReactNode {
  const { tone = 'neutral', icon: Icon = CircleAlert, title, action, children } = props;
  return (
    <div className={styles.notice} data-tone={tone} role={tone === 'danger' ? 'alert' : 'status'}>
      <Icon size={20} />
      <div className={styles.text}>
        <strong>{title}</strong>
        {children && <div className={text.caption}>{children}</div>}
      </div>
      {action && <div className={styles.action}>{action}</div>}
    </div>
  );
}

/** Renders nothing while `message` is `null`. */
export function ErrorNotice({
  title,
  message,
}: {
  title: string;
  message: string | null;
}): ReactNode {
  if (message === null) return null;
  return (
    <Notice tone="danger" title={title}>
      {message}
    </Notice>
  );
}
