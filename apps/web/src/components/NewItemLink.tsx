import { useIsOffline } from '@ebbkey/client/react';
import { Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { Button, ButtonLink, type ButtonProps } from './Button';

interface NewItemLinkProps extends Pick<
  ButtonProps,
  'variant' | 'isCompact' | 'aria-label' | 'children'
> {
  to: string;
}

/** Leads to a form that creates something. It is disabled while offline. */
export function NewItemLink({ to, variant = 'primary', ...props }: NewItemLinkProps): ReactNode {
  return useIsOffline() ? (
    <Button {...props} variant={variant} icon={Plus} disabled />
  ) : (
    <ButtonLink {...props} variant={variant} icon={Plus} to={to} />
  );
}
