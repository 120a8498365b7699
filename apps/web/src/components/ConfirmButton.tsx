import type { ConfirmationTexts } from '@ebbkey/client';
import { useAction, useIsOffline } from '@ebbkey/client/react';
import { useRef, useState, type ReactNode } from 'react';
import { flushSync } from 'react-dom';
import { Button, type ButtonProps } from './Button';
import { ConfirmDialog } from './ConfirmDialog';
import { ErrorNotice } from './Notice';

interface ConfirmButtonProps extends Omit<ButtonProps, 'onClick' | 'disabled'> {
  confirmation: ConfirmationTexts & { failureTitle: string };
  isReversible?: boolean;
  onConfirm: () => Promise<unknown>;
}

/** A button that asks before it sends a request. It is disabled while offline. */
export function ConfirmButton(props: ConfirmButtonProps): ReactNode {
  const { confirmation, isReversible, onConfirm, ...buttonProps } = props;
  const isOffline = useIsOffline();
  const buttonRef = useRef<HTMLButtonElement>(null);
  const [isOpen, setIsOpen] = useState(false);
  const { runAction, isPending, errorMessage, clearError } = useAction();

  function closeDialog(): void {
    clearError();
    // The button is inert until the dialog has left the document.
    flushSync(() => setIsOpen(false));
    buttonRef.current?.focus();
  }

  return (
    <>
      <Button
        {...buttonProps}
        ref={buttonRef}
        disabled={isOffline}
        onClick={() => setIsOpen(true)}
      />
      {/* A second Escape closes even a pending dialog, so a failure reopens it. */}
      {(isOpen || errorMessage !== null) && (
        <ConfirmDialog
          {...confirmation}
          isReversible={isReversible}
          isPending={isPending}
          onConfirm={() => runAction(() => onConfirm().then(closeDialog))}
          onClose={closeDialog}
        >
          <ErrorNotice title={confirmation.failureTitle} message={errorMessage} />
        </ConfirmDialog>
      )}
    </>
  );
}
