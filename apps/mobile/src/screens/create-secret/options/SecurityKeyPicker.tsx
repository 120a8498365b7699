import { toggleId } from '@ebbkey/client';
import { useAccount } from '@ebbkey/client/react';
import type { ReactNode } from 'react';
import { Chip, ChipGroup } from '../../../components/Chip';
import { ErrorText } from '../../../components/ErrorText';
import { formatItemName } from '../../../components/settings-fields/item-name';

interface SecurityKeyPickerProps {
  selectedIds: string[];
  onChange: (keyIds: string[]) => void;
  error?: string;
}

export function SecurityKeyPicker({
  selectedIds,
  onChange,
  error,
}: SecurityKeyPickerProps): ReactNode {
  const { securityKeys } = useAccount();
  if (securityKeys.length === 0) {
    return <ErrorText message="No security key is registered. Add one in Settings first." />;
  }
  return (
    <>
      <ChipGroup>
        {securityKeys.map((securityKey) => (
          <Chip
            key={securityKey.id}
            role="checkbox"
            label={formatItemName(securityKey)}
            isSelected={selectedIds.includes(securityKey.id)}
            onPress={() => onChange(toggleId(selectedIds, securityKey.id))}
          />
        ))}
      </ChipGroup>
      <ErrorText message={error} />
    </>
  );
}
