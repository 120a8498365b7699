import { SECRET_STATE_TEXTS } from '@ebbkey/client';
import { useAccount } from '@ebbkey/client/react';
import { SECRET_STATES, type SecretFilter } from '@ebbkey/shared';
import { useEffect, type ReactNode } from 'react';
import { Chip, ChipBar } from '../../components/Chip';
import { LabelChip } from '../../components/LabelChip';

interface SecretFilterChipsProps {
  filter: SecretFilter;
  onChange: (change: SecretFilter) => void;
}

export function SecretFilterChips({ filter, onChange }: SecretFilterChipsProps): ReactNode {
  const { labels } = useAccount();

  // A deleted label has no chip left to deselect.
  const isLabelDeleted =
    filter.labelId !== undefined && !labels.some(({ id }) => id === filter.labelId);
  useEffect(() => {
    if (isLabelDeleted) onChange({ labelId: undefined });
  }, [isLabelDeleted, onChange]);

  return (
    <>
      <ChipBar>
        {[undefined, ...SECRET_STATES].map((state) => (
          <Chip
            key={state ?? 'all'}
            label={state === undefined ? 'All' : SECRET_STATE_TEXTS[state].name}
            isSelected={filter.state === state}
            onPress={() => onChange({ state })}
          />
        ))}
      </ChipBar>
      <ChipBar>
        {labels.map((label) => (
          <LabelChip
            key={label.id}
            label={label}
            isSelected={filter.labelId === label.id}
            onPress={() =>
              onChange({ labelId: filter.labelId === label.id ? undefined : label.id })
            }
          />
        ))}
      </ChipBar>
    </>
  );
}
