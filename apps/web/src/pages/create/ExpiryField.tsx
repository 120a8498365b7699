import { listExpiryOptions, SECRET_EXPIRY_PRESETS } from '@ebbkey/client';
import { useSession } from '@ebbkey/client/react';
import { getExpirySeconds, type Expiry } from '@ebbkey/shared';
import { useState, type ReactNode } from 'react';
import { RadioChips } from '../../components/form/Chips';
import { TextField } from '../../components/form/Field';

const MS_PER_MINUTE = 60_000;
/** Limits the input's year to four digits. The form itself validates the range. */
const MAX_INPUT_VALUE = '9999-12-31T23:59';

interface ExpiryFieldProps {
  value: Expiry;
  error: string | undefined;
  onChange: (expiry: Expiry) => void;
}

export function ExpiryField({ value, error, onChange }: ExpiryFieldProps): ReactNode {
  const { getNowMs } = useSession();
  const presetOptions = listExpiryOptions(SECRET_EXPIRY_PRESETS, value.expiresInSeconds).map(
    ({ seconds, name }) => ({ value: seconds, name }),
  );

  /** The date picker, for `undefined`, starts at the time that the previous preset gave. */
  function selectOption(expiresInSeconds: number | undefined): void {
    const nowMs = getNowMs();
    const expiresAt = new Date(nowMs + getExpirySeconds(value, nowMs) * 1000).toISOString();
    onChange(expiresInSeconds === undefined ? { expiresAt } : { expiresInSeconds });
  }

  return (
    <RadioChips
      label="Expires after"
      options={[...presetOptions, { value: undefined, name: 'Date…' }]}
      value={value.expiresInSeconds}
      error={value.expiresAt === undefined ? error : undefined}
      onChange={selectOption}
    >
      {value.expiresAt !== undefined && (
        <DateTimeField
          initialTimestamp={value.expiresAt}
          error={error}
          onChange={(expiresAt) => onChange({ expiresAt })}
        />
      )}
    </RadioChips>
  );
}

interface DateTimeFieldProps {
  initialTimestamp: string;
  error: string | undefined;
  onChange: (timestamp: string) => void;
}

function DateTimeField({ initialTimestamp, error, onChange }: DateTimeFieldProps): ReactNode {
  const [localDateTime, setLocalDateTime] = useState(() => toLocalDateTime(initialTimestamp));

  // An incomplete date reads as an empty string; `required` then stops the submission.
  function updateDateTime(newDateTime: string): void {
    setLocalDateTime(newDateTime);
    if (newDateTime !== '') onChange(new Date(newDateTime).toISOString());
  }

  return (
    <TextField
      type="datetime-local"
      label="Expiry date and time"
      isLabelHidden
      hint="In your time zone"
      required
      max={MAX_INPUT_VALUE}
      value={localDateTime}
      error={error}
      onChange={updateDateTime}
    />
  );
}

/** Returns `YYYY-MM-DDTHH:mm` in the viewer's time zone. */
function toLocalDateTime(timestamp: string): string {
  const date = new Date(timestamp);
  const localDate = new Date(date.getTime() - date.getTimezoneOffset() * MS_PER_MINUTE);
  return localDate.toISOString().slice(0, MAX_INPUT_VALUE.length);
}
