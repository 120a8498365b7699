import type { IconNode } from 'lucide';
import type { ComponentChildren, VNode } from 'preact';
import { Icon } from './Icon';

interface ButtonProps {
  variant?: 'primary' | 'secondary' | 'text';
  type?: 'button' | 'submit';
  icon?: IconNode;
  isBusy?: boolean;
  isDisabled?: boolean;
  onClick?: () => void;
  children: ComponentChildren;
}

export function Button(props: ButtonProps): VNode {
  const { variant = 'primary', type = 'button', icon, onClick, children } = props;
  const { isBusy = false, isDisabled = false } = props;
  const isInactive = isBusy || isDisabled;

  function handleClick(event: MouseEvent): void {
    // The second click of a double click may land on the next step's button in the same position.
    if (isInactive || event.detail > 1) event.preventDefault();
    else onClick?.();
  }

  return (
    // Unlike `disabled`, `aria-disabled` keeps the keyboard focus on the button.
    <button
      type={type}
      class={`button ${variant}`}
      aria-disabled={isInactive}
      onClick={handleClick}
    >
      {isBusy ? <span class="spinner" /> : icon && <Icon icon={icon} />}
      {children}
    </button>
  );
}
