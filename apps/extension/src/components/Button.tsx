import type { ComponentProps, ReactNode } from 'react';
import { Spinner } from './Spinner';

export interface ButtonProps extends ComponentProps<'button'> {
  variant?: 'primary' | 'outline' | 'plain' | 'link';
  icon?: ReactNode;
  /** Shows progress. The button stays enabled so that it keeps the focus. */
  isPending?: boolean;
}

export function Button({
  variant = 'outline',
  icon,
  isPending = false,
  children,
  ...buttonProps
}: ButtonProps): ReactNode {
  return (
    <button type="button" className={`button ${variant}`} aria-busy={isPending} {...buttonProps}>
      {isPending ? <Spinner /> : icon}
      {children}
    </button>
  );
}
