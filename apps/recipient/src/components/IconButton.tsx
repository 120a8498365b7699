import type { IconNode } from 'lucide';
import type { VNode } from 'preact';
import { Icon } from './Icon';

interface IconButtonProps {
  icon: IconNode;
  label: string;
  onClick: () => void;
}

export function IconButton({ icon, label, onClick }: IconButtonProps): VNode {
  return (
    <button type="button" class="icon-button" aria-label={label} title={label} onClick={onClick}>
      <Icon icon={icon} />
    </button>
  );
}
