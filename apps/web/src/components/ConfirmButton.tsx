import { useAction, useIsOffline } from '@ebbkey/client/react';
import { useState, type ReactNode } from 'react';
import { Button, type ButtonProps } from './Button';
import { ConfirmDialog, type Confirmation } from './ConfirmDialog';
import { ErrorNotice } from './Notice';

interface ConfirmButtonProps extends Omit<ButtonProps, 'onClick' | 'disabled'> {
  confirmation: Confirmation;
  /** States what did not happen, such as "Not deleted". */
  failureTitle: string;
  onConfirm: () => Promise<unknown>;
}

/** A button that asks before it sends a request. It is disabled while offline. */
export function ConfirmButton(props: ConfirmButtonProps): ReactNode {
  const { confirmation, failureTitle, onConfirm, ...buttonProps } = props;
  const isOffline = useIsOffline();
  const [isOpen, setIsOpen] = useState(false);
  const { runAction, isPending, errorMessage, clearError } = useAction();

  function closeDialog(): void {
    setIsOpen(false);
    clearError();
  }

  return (
    <>
      <Button {...buttonProps} disabled={isOffline} onClick={() => setIsOpen(true)} />
      {/* A second Escape closes even a pending dialog, so a failure reopens it. */}
      {(isOpen || errorMessage !== null) && (
        <ConfirmDialog
          {...confirmation}
          isPending={isPending}
          onConfirm={() => runAction(() => onConfirm().then(closeDialog))}
          onClose={closeDialog}
        >
          <ErrorNotice title={failureTitle} message={errorMessage} />
        </ConfirmDialog>
      )}
    </>
  );
}
