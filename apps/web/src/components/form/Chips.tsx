import { toggleId } from '@ebbkey/client';
import { useId, type ComponentProps, type ReactNode } from 'react';
import styles from './Chips.module.css';
import { FieldGroup, type FieldGroupProps } from './Field';

export interface ChipOption<Value> {
  value: Value;
  name: ReactNode;
}

interface RadioChipsProps<Value> extends FieldGroupProps {
  options: ChipOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Keeps the chips on one line, which scrolls sideways on a touch screen. */
  isSingleLine?: boolean;
}

export function RadioChips<Value extends string | number | null | undefined>(
  props: RadioChipsProps<Value>,
): ReactNode {
  const { options, value, onChange, isSingleLine = false, children, ...groupProps } = props;
  const groupName = useId();
  return (
    <FieldGroup {...groupProps}>
      <div className={styles.chips} data-single-line={isSingleLine}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            type="radio"
            name={groupName}
            checked={option.value === value}
            onChange={() => onChange(option.value)}
          >
            {option.name}
          </Chip>
        ))}
      </div>
      {children}
    </FieldGroup>
  );
}

interface CheckboxChipsProps extends FieldGroupProps {
  options: ChipOption<string>[];
  values: string[];
  onChange: (values: string[]) => void;
}

export function CheckboxChips(props: CheckboxChipsProps): ReactNode {
  const { options, values, onChange, children, ...groupProps } = props;
  return (
    <FieldGroup {...groupProps}>
      <div className={styles.chips}>
        {options.map(({ value, name }) => (
          <Chip
            key={value}
            type="checkbox"
            checked={values.includes(value)}
            onChange={() => onChange(toggleId(values, value))}
          >
            {name}
          </Chip>
        ))}
      </div>
      {children}
    </FieldGroup>
  );
}

function Chip({ children, ...inputProps }: ComponentProps<'input'>): ReactNode {
  return (
    <label className={styles.chip}>
      <input {...inputProps} />
      {children}
    </label>
  );
}
