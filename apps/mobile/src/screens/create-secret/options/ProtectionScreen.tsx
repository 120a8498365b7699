import { PROTECTION_HINTS, PROTECTION_NAMES, PROTECTIONS } from '@ebbkey/client';
import { usePolicy } from '@ebbkey/client/react';
import { getRequiredProtection, type Protections } from '@ebbkey/shared';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { CheckboxRow } from '../../../components/CheckboxRow';
import { ErrorText } from '../../../components/ErrorText';
import { RadioRows, type RadioOption } from '../../../components/RadioRows';
import { Screen } from '../../../components/Screen';
import { SecretField } from '../../../components/SecretField';
import { Section } from '../../../components/Section';
import { TextField } from '../../../components/TextField';
import { SecurityKeyPicker } from './SecurityKeyPicker';
import { useOptionScreen } from './use-option-screen';

const NO_PROTECTIONS: Protections = { pin: false, email: false, key: false };

const ACCESS_OPTIONS: RadioOption<'link' | 'checks'>[] = [
  { value: 'link', title: 'Link only', detail: 'Whoever has the link can open it.' },
  {
    value: 'checks',
    title: 'Link and checks',
    detail: 'They must also pass every check you tick.',
  },
];

export function ProtectionScreen(): ReactNode {
  const { values, updateValues, errors, confirmOption } = useOptionScreen('Protection');
  const { protections } = values;
  const requiredProtection = getRequiredProtection(usePolicy());

  const fields: Record<keyof Protections, ReactNode> = {
    pin: (
      <SecretField
        label="PIN digits"
        isLabelHidden
        placeholder="4 to 12 digits"
        keyboardType="number-pad"
        autoFocus={values.pin === ''}
        value={values.pin}
        error={errors.pin}
        onChangeText={(pin) => updateValues({ pin })}
      />
    ),
    email: (
      <TextField
        label="Recipient’s email"
        placeholder="name@example.com"
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        value={values.email}
        error={errors.email}
        onChangeText={(email) => updateValues({ email })}
      />
    ),
    key: (
      <SecurityKeyPicker
        selectedIds={values.keyIds}
        error={errors.keyIds}
        onChange={(keyIds) => updateValues({ keyIds })}
      />
    ),
  };

  return (
    <Screen
      title="Protection"
      footer={
        <>
          <ErrorText message={errors.protections} />
          <Button label="Done" onPress={confirmOption} />
        </>
      }
    >
      <RadioRows
        label="What the recipient needs"
        options={ACCESS_OPTIONS}
        value={Object.values(protections).includes(true) ? 'checks' : 'link'}
        onChange={(access) =>
          updateValues({
            protections: { ...NO_PROTECTIONS, [requiredProtection ?? 'pin']: access === 'checks' },
          })
        }
      />
      <Section label="Checks" hasRows>
        {PROTECTIONS.map((protection) => (
          <CheckboxRow
            key={protection}
            title={
              PROTECTION_NAMES[protection] +
              (protection === requiredProtection ? ' (required)' : '')
            }
            detail={PROTECTION_HINTS[protection]}
            isChecked={protections[protection]}
            onChange={(isChecked) =>
              updateValues({ protections: { ...protections, [protection]: isChecked } })
            }
          >
            {protections[protection] && fields[protection]}
          </CheckboxRow>
        ))}
      </Section>
    </Screen>
  );
}
