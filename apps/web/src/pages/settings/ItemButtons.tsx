import { Pencil, Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { ButtonLink } from '../../components/Button';
import { ConfirmButton } from '../../components/ConfirmButton';

export function EditItemLink({ id, name }: { id: string; name: string }): ReactNode {
  return <ButtonLink variant="quiet" isCompact icon={Pencil} aria-label={`Edit ${name}`} to={id} />;
}

interface DeleteItemButtonProps {
  name: string;
  consequence: string;
  onDelete: () => Promise<void>;
}

export function DeleteItemButton({
  name,
  consequence,
  onDelete,
}: DeleteItemButtonProps): ReactNode {
  return (
    <ConfirmButton
      variant="quiet"
      isCompact
      icon={Trash2}
      aria-label={`Delete ${name}`}
      confirmation={{ title: `Delete “${name}”?`, message: consequence, confirmLabel: 'Delete' }}
      failureTitle="Not deleted"
      onConfirm={onDelete}
    />
  );
}
