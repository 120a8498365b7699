import type { Label } from '@ebbkey/shared';
import type { ReactNode } from 'react';
import { Chip } from './Chip';
import { formatItemName } from './settings-fields/item-name';

interface LabelChipProps {
  label: Label;
  isSelected: boolean;
  onPress: () => void;
}

export function LabelChip({ label, ...chipProps }: LabelChipProps): ReactNode {
  return (
    <Chip {...chipProps} role="checkbox" label={formatItemName(label)} swatchColor={label.color} />
  );
}
