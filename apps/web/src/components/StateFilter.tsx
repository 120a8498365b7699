import type { StatusText } from '@ebbkey/client';
import type { ReactNode } from 'react';
import { RadioChips } from './form/Chips';

interface StateFilterProps<State extends string> {
  stateTexts: Record<State, StatusText>;
  value: State | undefined;
  onChange: (state: string | undefined) => void;
}

export function StateFilter<State extends string>(props: StateFilterProps<State>): ReactNode {
  const { stateTexts, ...chipsProps } = props;
  const options = Object.entries<StatusText>(stateTexts).map(([value, { name }]) => ({
    value,
    name,
  }));
  return (
    <RadioChips<string | undefined>
      {...chipsProps}
      label="State"
      isLabelHidden
      isSingleLine
      options={[{ value: undefined, name: 'All' }, ...options]}
    />
  );
}
