import type { ConfirmationTexts } from '@ebbkey/client';
import { useIsOffline } from '@ebbkey/client/react';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';
import { IconButton } from './IconButton';

interface TriggerProps {
  onPress: () => void;
  isDisabled: boolean;
}

interface ConfirmActionProps {
  texts: ConfirmationTexts;
  onConfirm: () => Promise<unknown>;
  renderTrigger: (triggerProps: TriggerProps) => ReactNode;
}

/** A control that asks before it sends a destructive request. It is disabled offline. */
export function ConfirmAction({ texts, onConfirm, renderTrigger }: ConfirmActionProps): ReactNode {
  const isOffline = useIsOffline();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {renderTrigger({ onPress: () => setIsOpen(true), isDisabled: isOffline })}
      <ConfirmSheet
        {...texts}
        isOpen={isOpen}
        isDestructive
        onConfirm={onConfirm}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

type ConfirmButtonProps = Omit<ConfirmActionProps, 'renderTrigger'> & { label: string };

export function ConfirmButton({ label, ...actionProps }: ConfirmButtonProps): ReactNode {
  return (
    <ConfirmAction
      {...actionProps}
      renderTrigger={(triggerProps) => (
        <Button label={label} variant="dangerText" {...triggerProps} />
      )}
    />
  );
}

/** The icon button at the end of a row. `label` is for screen readers. */
export function RemoveButton({ label, ...actionProps }: ConfirmButtonProps): ReactNode {
  return (
    <ConfirmAction
      {...actionProps}
      renderTrigger={(triggerProps) => (
        <IconButton icon={Trash} label={label} color="textMuted" {...triggerProps} />
      )}
    />
  );
}
