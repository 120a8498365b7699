import { Eye, EyeOff } from 'lucide';
import type { VNode } from 'preact';
import { IconButton } from './IconButton';

interface MaskToggleProps {
  fieldLabel: string;
  isMasked: boolean;
  onChange: (isMasked: boolean) => void;
}

export function MaskToggle({ fieldLabel, isMasked, onChange }: MaskToggleProps): VNode {
  return (
    <IconButton
      icon={isMasked ? Eye : EyeOff}
      label={`${isMasked ? 'Show' : 'Hide'} ${fieldLabel}`}
      onClick={() => onChange(!isMasked)}
    />
  );
}
