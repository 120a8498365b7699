import type { ComponentProps, ComponentType, ReactNode } from 'react';
import { Link, type LinkProps } from 'react-router';
import styles from './Button.module.css';
import { Spinner } from './Spinner';

const ICON_SIZE = 18;

interface Appearance {
  /** `danger` starts a destructive action, and `destructive` confirms it. */
  variant?: 'primary' | 'secondary' | 'quiet' | 'link' | 'danger' | 'destructive';
  icon?: ComponentType<{ size: number }>;
  isCompact?: boolean;
}

export interface ButtonProps extends Appearance, ComponentProps<'button'> {
  /** Shows progress, and ignores clicks. */
  isPending?: boolean;
}

/** A button without children shows only its icon, and needs an `aria-label`. */
export function Button({
  variant = 'secondary',
  icon: Icon,
  isCompact = false,
  isPending = false,
  disabled = false,
  onClick,
  children,
  ...buttonProps
}: ButtonProps): ReactNode {
  // The native `disabled` attribute would drop the keyboard focus whenever the connection does.
  const isInactive = disabled || isPending;
  return (
    <button
      type="button"
      className={styles.button}
      data-variant={variant}
      data-compact={isCompact}
      title={children === undefined ? buttonProps['aria-label'] : undefined}
      aria-disabled={isInactive}
      data-pending={isPending}
      onClick={isInactive ? (event) => event.preventDefault() : onClick}
      {...buttonProps}
    >
      {isPending ? <Spinner /> : Icon && <Icon size={ICON_SIZE} />}
      {children !== undefined && <span>{children}</span>}
    </button>
  );
}

export function ButtonLink({
  variant = 'secondary',
  icon: Icon,
  isCompact = false,
  children,
  ...linkProps
}: Appearance & LinkProps): ReactNode {
  return (
    <Link
      className={styles.button}
      data-variant={variant}
      data-compact={isCompact}
      title={children === undefined ? linkProps['aria-label'] : undefined}
      {...linkProps}
    >
      {Icon && <Icon size={ICON_SIZE} />}
      {children !== undefined && <span>{children}</span>}
    </Link>
  );
}
