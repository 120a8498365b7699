import { CircleAlert, type LucideIcon } from 'lucide-react';
import type { ReactNode, Ref } from 'react';
import text from '../styles/text.module.css';
import styles from './Notice.module.css';

export type Tone = 'neutral' | 'success' | 'warning' | 'danger';

interface NoticeProps {
  ref?: Ref<HTMLDivElement>;
  tone?: Tone;
  icon?: LucideIcon;
  title: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function Notice(props: NoticeProps): ReactNode {
  const { ref, tone = 'neutral', icon: Icon = CircleAlert, title, action, children } = props;
  return (
    <div
      ref={ref}
      className={styles.notice}
      data-tone={tone}
      role={tone === 'danger' ? 'alert' : 'status'}
    >
      <Icon size={20} />
      <div className={styles.text}>
        <strong>{title}</strong>
        {children && <div className={text.caption}>{children}</div>}
      </div>
      {action && <div className={styles.action}>{action}</div>}
    </div>
  );
}

/** A failure can appear far from the sticky button that caused it. */
function scrollIntoView(element: HTMLElement | null): void {
  element?.scrollIntoView({ block: 'nearest' });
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
    <Notice ref={scrollIntoView} tone="danger" title={title}>
      {message}
    </Notice>
  );
}
