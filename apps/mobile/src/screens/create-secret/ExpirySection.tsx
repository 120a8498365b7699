import { formatDateTime, SECRET_EXPIRY_PRESETS } from '@ebbkey/client';
import { usePolicy, useSession } from '@ebbkey/client/react';
import {
  getExpirySeconds,
  getMaxExpirySeconds,
  MIN_EXPIRY_SECONDS,
  SECONDS_PER_MINUTE,
} from '@ebbkey/shared';
import { useState, type ReactNode } from 'react';
import { Chip } from '../../components/Chip';
import { ExpiryChips } from '../../components/settings-fields/ExpiryChips';
import { useServices } from '../../services-context';
import { useTheme } from '../../theme';
import { useSecretFormContext } from './form-context';

/** The picker drops seconds, so exactly five minutes from now would already be too early. */
const MIN_PICKER_SECONDS = MIN_EXPIRY_SECONDS + SECONDS_PER_MINUTE;

export function ExpirySection(): ReactNode {
  const { DatePicker } = useServices();
  const { colorScheme } = useTheme();
  const { getNowMs } = useSession();
  const maxSeconds = getMaxExpirySeconds(usePolicy());
  const { values, updateValues, errors } = useSecretFormContext();
  const { expiresInSeconds, expiresAt } = values.expiry;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // Fixed while the picker is open, so that a re-render does not move its wheels.
  const [openedAtMs, setOpenedAtMs] = useState(getNowMs);

  function openPicker(): void {
    setOpenedAtMs(getNowMs());
    setIsPickerOpen(true);
  }

  function toPickerDate(seconds: number): Date {
    return new Date(
      openedAtMs + Math.min(Math.max(seconds, MIN_PICKER_SECONDS), maxSeconds) * 1000,
    );
  }

  return (
    <>
      <ExpiryChips
        presets={SECRET_EXPIRY_PRESETS}
        seconds={expiresInSeconds}
        error={errors.expiry}
        onChange={(seconds) => updateValues({ expiry: { expiresInSeconds: seconds } })}
      >
        <Chip
          label={expiresAt === undefined ? 'Date…' : formatDateTime(expiresAt, openedAtMs)}
          isSelected={expiresAt !== undefined}
          onPress={openPicker}
        />
      </ExpiryChips>
      <DatePicker
        isOpen={isPickerOpen}
        title="Expires on"
        colorScheme={colorScheme}
        date={toPickerDate(getExpirySeconds(values.expiry, openedAtMs))}
        minimumDate={toPickerDate(MIN_PICKER_SECONDS)}
        maximumDate={toPickerDate(maxSeconds)}
        onCancel={() => setIsPickerOpen(false)}
        onConfirm={(date) => {
          setIsPickerOpen(false);
          updateValues({ expiry: { expiresAt: date.toISOString() } });
        }}
      />
    </>
  );
}
