import { CONFIRMATIONS, type ConfirmationTexts } from '@ebbkey/client';
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from './ConfirmSheet';

interface LeaveGuardProps {
  isActive: boolean;
  texts?: ConfirmationTexts;
}

/** While `isActive`, asks before the screen closes by Back, a swipe or a navigation call. */
export function LeaveGuard({
  isActive,
  texts = CONFIRMATIONS.discardChanges,
}: LeaveGuardProps): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmSheet
      {...texts}
      isOpen={blockedAction !== null}
      isDestructive
      onConfirm={() => {
        if (blockedAction !== null) navigation.dispatch(blockedAction);
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
