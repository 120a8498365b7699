import { CONFIRMATIONS, type ConfirmationTexts } from '@ebbkey/client';
import type { ReactNode } from 'react';
import { useBlocker } from 'react-router';
import { useWindowEvent } from '../browser/use-window-event';
import { ConfirmDialog } from './ConfirmDialog';

interface LeaveGuardProps {
  isActive: boolean;
  confirmation?: ConfirmationTexts;
}

/** Asks before a navigation, a reload or closing the tab. The router allows one guard at a time. */
export function LeaveGuard({
  isActive,
  confirmation = CONFIRMATIONS.discardChanges,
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
