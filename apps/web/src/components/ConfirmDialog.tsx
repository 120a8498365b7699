import type { ConfirmationTexts } from '@ebbkey/client';
import { useEffect, useId, useRef, type ReactNode } from 'react';
import { Button } from './Button';
import styles from './ConfirmDialog.module.css';

interface ConfirmDialogProps extends ConfirmationTexts {
  /** A reversible action is confirmed with the primary button instead of the destructive one. */
  isReversible?: boolean;
  /** While pending, the dialog stays open so that a failure is seen. */
  isPending?: boolean;
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
}

/** A modal question that opens on mount, with the focus on its safe answer. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactNode {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isReversible = false } = props;
  const { isPending = false, onConfirm, onClose, children } = props;
  const dialogRef = useRef<HTMLDialogElement>(null);
  const id = useId();
  useEffect(() => dialogRef.current?.showModal(), []);

  return (
    <dialog
      ref={dialogRef}
      className={styles.dialog}
      aria-labelledby={`${id}-title`}
      aria-describedby={`${id}-message`}
      onCancel={(event) => {
        if (isPending) event.preventDefault();
      }}
      onClose={onClose}
    >
      <h2 id={`${id}-title`}>{title}</h2>
      <p id={`${id}-message`}>{message}</p>
      {children}
      <div className={styles.buttons}>
        <Button disabled={isPending} onClick={() => dialogRef.current?.close()}>
          {cancelLabel}
        </Button>
        <Button
          variant={isReversible ? 'primary' : 'destructive'}
          isPending={isPending}
          onClick={onConfirm}
        >
          {confirmLabel}
        </Button>
      </div>
    </dialog>
  );
}
