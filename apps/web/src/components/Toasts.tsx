import { CircleAlert, CircleCheck, X } from 'lucide-react';
import { useEffect, type ReactNode } from 'react';
import { useLocation } from 'react-router';
import { Button, ButtonLink } from './Button';
import { Notice } from './Notice';
import { dismissAllToasts, dismissToast, useToasts } from './toast-store';
import styles from './Toasts.module.css';

export function Toasts(): ReactNode {
  const toasts = useToasts();
  const { pathname } = useLocation();

  // A toast can name a secret, so none may outlive the session.
  useEffect(() => dismissAllToasts, []);
  useEffect(() => {
    for (const { id, path } of toasts) if (path === pathname) dismissToast(id);
  }, [toasts, pathname]);

  return (
    <div className={styles.toasts} aria-live="polite">
      {toasts.map(({ id, tone, title, detail, path }) => (
        <Notice
          key={id}
          tone={tone}
          icon={tone === 'success' ? CircleCheck : CircleAlert}
          title={title}
          action={
            <>
              {path !== undefined && (
                <ButtonLink isCompact to={path}>
                  View
                </ButtonLink>
              )}
              <Button
                variant="quiet"
                isCompact
                icon={X}
                aria-label="Dismiss"
                onClick={() => dismissToast(id)}
              />
            </>
          }
        >
          {detail}
        </Notice>
      ))}
    </div>
  );
}
