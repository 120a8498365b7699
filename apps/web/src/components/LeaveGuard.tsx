import type { ReactNode } from 'react';
import { useBlocker } from 'react-router';
import { useWindowEvent } from '../browser/use-window-event';
import { ConfirmDialog, type Confirmation } from './ConfirmDialog';

const DISCARD_CONFIRMATION: Confirmation = {
  title: 'Discard what you entered?',
  message: 'It hasn’t been saved anywhere.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

interface LeaveGuardProps {
  isActive: boolean;
  confirmation?: Confirmation;
}

/** Asks before a navigation, a reload or closing the tab. The router allows one guard at a time. */
export function LeaveGuard({
  isActive,
  confirmation = DISCARD_CONFIRMATION,
}: LeaveGuardProps): ReactNode {
  const blocker = useBlocker(isActive);
  useWindowEvent('beforeunload', (event) => {
    if (isActive) event.preventDefault();
  });

  if (blocker.state !== 'blocked') return null;
  return (
    <ConfirmDialog
      {...confirmation}
      onConfirm={() => blocker.proceed()}
      onClose={() => blocker.reset()}
    />
  );
}
