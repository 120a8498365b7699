import { toggleId } from '@ebbkey/client';
import type { Label } from '@ebbkey/shared';
import type { ReactNode } from 'react';
import { ChipGroup } from '../Chip';
import { LabelChip } from '../LabelChip';
import { Section } from '../Section';
import { Text } from '../Text';

interface LabelPickerProps {
  labels: Label[];
  selectedIds: string[];
  onChange: (labelIds: string[]) => void;
}

export function LabelPicker({ labels, selectedIds, onChange }: LabelPickerProps): ReactNode {
  return (
    <Section label="Labels">
      {labels.length === 0 ? (
        <Text variant="caption" color="textMuted">
          No labels yet. Add them in Settings to group and filter your secrets.
        </Text>
      ) : (
        <ChipGroup>
          {labels.map((label) => (
            <LabelChip
              key={label.id}
              label={label}
              isSelected={selectedIds.includes(label.id)}
              onPress={() => onChange(toggleId(selectedIds, label.id))}
            />
          ))}
        </ChipGroup>
      )}
    </Section>
  );
}
