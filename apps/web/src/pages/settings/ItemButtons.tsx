import { Pencil, Trash2 } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';
import { ButtonLink } from '../../components/Button';
import { ConfirmButton } from '../../components/ConfirmButton';

export function EditItemLink({ id, name }: { id: string; name: string }): ReactNode {
  return <ButtonLink variant="quiet" isCompact icon={Pencil} aria-label={`Edit ${name}`} to={id} />;
}

export function DeleteItemButton(props: ComponentProps<typeof ConfirmButton>): ReactNode {
  return <ConfirmButton variant="quiet" isCompact icon={Trash2} {...props} />;
}
