import { PROTECTION_NAMES } from '@ebbkey/client';
import { usePolicyForm } from '@ebbkey/client/react';
import { REQUIRED_PROTECTIONS } from '@ebbkey/shared';
import type { ReactNode } from 'react';
import { FormScreen } from '../../components/FormScreen';
import { RadioRows } from '../../components/RadioRows';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import type { ScreenProps } from '../../navigation/routes';
import { useCloseScreen } from '../../navigation/use-close-screen';

const PROTECTION_OPTIONS = REQUIRED_PROTECTIONS.map((value) => ({
  value,
  title: PROTECTION_NAMES[value],
}));

export function PolicyEditorScreen({ route }: ScreenProps<'PolicyEditor'>): ReactNode {
  const closeScreen = useCloseScreen();
  const form = usePolicyForm(route.params.policy, closeScreen);
  const { values, errors, updateValues } = form;
  return (
    <FormScreen title="Edit policy" form={form} submitLabel="Save">
      <Text color="textMuted">
        These limits apply to every member’s new secrets, templates and envelopes. Existing ones
        don’t change.
      </Text>
      <Section>
        <TextField
          label="Maximum expiry in hours"
          hint="24 is a day, 168 a week and 8760 a year."
          keyboardType="number-pad"
          value={values.maxExpiryHoursText}
          error={errors.maxExpiryHours}
          onChangeText={(maxExpiryHoursText) => updateValues({ maxExpiryHoursText })}
        />
      </Section>
      <Section>
        <TextField
          label="Maximum opens"
          keyboardType="number-pad"
          value={values.maxOpensText}
          error={errors.maxOpens}
          onChangeText={(maxOpensText) => updateValues({ maxOpensText })}
        />
      </Section>
      <Section label="Required protection" hasRows>
        <RadioRows
          label="Required protection"
          options={PROTECTION_OPTIONS}
          value={values.requiredProtection}
          onChange={(requiredProtection) => updateValues({ requiredProtection })}
        />
      </Section>
    </FormScreen>
  );
}
