import { SECRET_TYPE_CHOICES } from '@ebbkey/client';
import { SECRET_TYPES, type SecretType } from '@ebbkey/shared';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { RadioRows } from '../../components/RadioRows';
import { RequireAccount } from '../../components/RequireAccount';
import { Screen } from '../../components/Screen';
import { SECRET_TYPE_ICONS } from '../../components/secret-type-icons';
import type { ScreenProps } from '../../navigation/routes';

const TYPE_OPTIONS = SECRET_TYPES.map((type) => ({
  ...SECRET_TYPE_CHOICES[type],
  value: type,
  icon: SECRET_TYPE_ICONS[type],
}));

export function SecretTypeScreen({ navigation }: ScreenProps<'SecretType'>): ReactNode {
  const [type, setType] = useState<SecretType>('text');
  return (
    <Screen
      title="New secret"
      footer={
        <Button label="Continue" onPress={() => navigation.navigate('CreateSecret', { type })} />
      }
    >
      <RequireAccount>
        <RadioRows label="Secret type" options={TYPE_OPTIONS} value={type} onChange={setType} />
      </RequireAccount>
    </Screen>
  );
}
