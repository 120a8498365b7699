import { useIsOffline } from '@ebbkey/client/react';
import type { KeyboardEvent, ReactNode, SyntheticEvent } from 'react';
import { flushSync } from 'react-dom';
import { Button, type ButtonProps } from '../Button';
import styles from './Form.module.css';

interface FormProps {
  onSubmit: () => unknown;
  children: ReactNode;
}

/** Focuses the first invalid field after a submission. Ctrl+Enter submits from a text area too. */
export function Form({ onSubmit, children }: FormProps): ReactNode {
  function submitForm(event: SyntheticEvent<HTMLFormElement>): void {
    event.preventDefault();
    flushSync(onSubmit);
    event.currentTarget
      .querySelector<HTMLElement>('[aria-invalid="true"], [data-invalid="true"] input')
      ?.focus();
  }

  function submitOnShortcut(event: KeyboardEvent<HTMLFormElement>): void {
    if (event.key !== 'Enter' || !(event.ctrlKey || event.metaKey)) return;
    event.preventDefault();
    // Unlike requestSubmit, a click does nothing while the button is disabled.
    event.currentTarget.querySelector<HTMLElement>('[type="submit"]')?.click();
  }

  return (
    <form
      className={styles.form}
      autoComplete="off"
      onSubmit={submitForm}
      onKeyDown={submitOnShortcut}
    >
      {children}
    </form>
  );
}

/** Stays at the bottom of a form that fills its page. `status` is progress or a failure. */
export function FormFooter({
  status,
  children,
}: {
  status: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <div className={styles.footer}>
      <div className={styles.status}>{status}</div>
      {children}
    </div>
  );
}

export function SubmitButton(props: ButtonProps & { isPending: boolean }): ReactNode {
  return <Button type="submit" variant="primary" disabled={useIsOffline()} {...props} />;
}
