import { NEW_ORGANISATION_HINT } from '@ebbkey/client';
import { useAccount, useOrganisationForm } from '@ebbkey/client/react';
import type { ReactNode } from 'react';
import { FormScreen } from '../../components/FormScreen';
import { TextField } from '../../components/TextField';
import { NavigateBack } from '../../navigation/NavigateBack';

export function CreateOrganisationScreen(): ReactNode {
  const { organisation } = useAccount();
  const form = useOrganisationForm();

  if (organisation !== null) return <NavigateBack />;
  return (
    <FormScreen title="New organisation" form={form} submitLabel="Create">
      <TextField
        label="Name"
        hint={NEW_ORGANISATION_HINT}
        value={form.values.name}
        error={form.errors.name}
        onChangeText={(name) => form.updateValues({ name })}
      />
    </FormScreen>
  );
}
