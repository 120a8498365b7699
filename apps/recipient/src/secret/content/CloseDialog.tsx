import type { VNode } from 'preact';
import { useLayoutEffect, useRef } from 'preact/hooks';
import { Button } from '../../components/Button';

interface CloseDialogProps {
  onConfirm: () => void;
  onDismiss: () => void;
}

export function CloseDialog({ onConfirm, onDismiss }: CloseDialogProps): VNode {
  const dialogRef = useRef<HTMLDialogElement>(null);
  useLayoutEffect(() => dialogRef.current?.showModal(), []);

  return (
    <dialog
      ref={dialogRef}
      aria-labelledby="dialog-title"
      aria-describedby="dialog-description"
      onClose={onDismiss}
    >
      <h2 id="dialog-title">Close without saving?</h2>
      <p id="dialog-description">
        You haven’t copied or downloaded anything, and this secret can’t be opened again.
      </p>
      <Button onClick={() => dialogRef.current?.close()}>Keep it open</Button>
      <Button variant="text" onClick={onConfirm}>
        Close anyway
      </Button>
    </dialog>
  );
}
