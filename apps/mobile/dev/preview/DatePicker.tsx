import { useState, type ReactNode } from 'react';
import { Button } from '../../src/components/Button';
import { Section } from '../../src/components/Section';
import { Sheet } from '../../src/components/Sheet';
import type { DatePickerProps } from '../../src/services';

const MS_PER_MINUTE = 60_000;

export function DatePicker(pickerProps: DatePickerProps): ReactNode {
  return (
    <Sheet isOpen={pickerProps.isOpen} onClose={pickerProps.onCancel}>
      <DateForm {...pickerProps} />
    </Sheet>
  );
}

function DateForm({
  title,
  date,
  minimumDate,
  maximumDate,
  colorScheme,
  onConfirm,
}: DatePickerProps): ReactNode {
  const [value, setValue] = useState(formatInputValue(date));
  return (
    <Section label={title}>
      <input
        type="datetime-local"
        aria-label={title}
        value={value}
        min={formatInputValue(minimumDate)}
        max={formatInputValue(maximumDate)}
        onChange={(event) => setValue(event.target.value)}
        style={{ colorScheme, padding: 12, font: 'inherit' }}
      />
      <Button
        label="Confirm"
        isDisabled={value === ''}
        onPress={() => onConfirm(new Date(value))}
      />
    </Section>
  );
}

/** Returns the local time as `YYYY-MM-DDTHH:mm`. */
function formatInputValue(date: Date): string {
  const localTime = new Date(date.getTime() - date.getTimezoneOffset() * MS_PER_MINUTE);
  return localTime.toISOString().replace(/:[\d.]+Z$/, '');
}
