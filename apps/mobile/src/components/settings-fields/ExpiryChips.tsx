import { listExpiryOptions } from '@ebbkey/client';
import type { ReactNode } from 'react';
import { Chip, ChipGroup } from '../Chip';
import { ErrorText } from '../ErrorText';
import { Section } from '../Section';

interface ExpiryChipsProps {
  label?: string;
  presets: readonly number[];
  /** `undefined` when none of the durations is selected. */
  seconds: number | undefined;
  onChange: (seconds: number) => void;
  error?: string;
  /** Further chips after the durations. */
  children?: ReactNode;
}

export function ExpiryChips({
  label = 'Expires after',
  presets,
  seconds,
  onChange,
  error,
  children,
}: ExpiryChipsProps): ReactNode {
  return (
    <Section label={label}>
      <ChipGroup>
        {listExpiryOptions(presets, seconds).map((option) => (
          <Chip
            key={option.seconds}
            label={option.name}
            isSelected={option.seconds === seconds}
            onPress={() => onChange(option.seconds)}
          />
        ))}
        {children}
      </ChipGroup>
      <ErrorText message={error} />
    </Section>
  );
}
