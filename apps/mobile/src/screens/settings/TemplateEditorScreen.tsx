import {
  CONFIRMATIONS,
  HOURLY_EXPIRY_PRESETS,
  PROTECTION_NAMES,
  PROTECTIONS,
} from '@ebbkey/client';
import { useAccount, useSession, useTemplateForm } from '@ebbkey/client/react';
import type { ReactNode } from 'react';
import { CheckboxRow } from '../../components/CheckboxRow';
import { ConfirmButton } from '../../components/ConfirmAction';
import { ErrorText } from '../../components/ErrorText';
import { FormScreen } from '../../components/FormScreen';
import { Section } from '../../components/Section';
import { ExpiryChips } from '../../components/settings-fields/ExpiryChips';
import { IpAllowField } from '../../components/settings-fields/IpAllowField';
import { LabelPicker } from '../../components/settings-fields/LabelPicker';
import { MaxOpensField } from '../../components/settings-fields/MaxOpensField';
import { TextField } from '../../components/TextField';
import { NavigateBack } from '../../navigation/NavigateBack';
import type { ScreenProps } from '../../navigation/routes';
import { useCloseScreen } from '../../navigation/use-close-screen';
import { SharedCheckbox } from './SharedCheckbox';

export function TemplateEditorScreen({ route }: ScreenProps<'TemplateEditor'>): ReactNode {
  const closeScreen = useCloseScreen();
  const { templateId } = route.params;
  const { deleteTemplate } = useSession().account;
  const { templates, labels } = useAccount();
  const template = templates.find(({ id }) => id === templateId) ?? null;
  const form = useTemplateForm(template, closeScreen);
  const { values, errors, updateValues } = form;

  if (templateId !== null && template === null) return <NavigateBack />;
  return (
    <FormScreen
      title={template ? 'Edit template' : 'New template'}
      form={form}
      submitLabel="Save"
      secondaryAction={
        template && (
          <ConfirmButton
            label="Delete"
            texts={CONFIRMATIONS.deleteTemplate}
            onConfirm={() => deleteTemplate(template.id)}
          />
        )
      }
    >
      <TextField
        label="Name"
        value={values.name}
        error={errors.name}
        onChangeText={(name) => updateValues({ name })}
      />
      {template === null && (
        <SharedCheckbox
          isShared={values.isShared}
          onChange={(isShared) => updateValues({ isShared, labelIds: [] })}
        />
      )}
      <ExpiryChips
        presets={HOURLY_EXPIRY_PRESETS}
        seconds={values.expirySeconds}
        error={errors.expiry}
        onChange={(expirySeconds) => updateValues({ expirySeconds })}
      />
      <Section>
        <MaxOpensField
          value={values.maxOpensText}
          error={errors.maxOpens}
          onChangeText={(maxOpensText) => updateValues({ maxOpensText })}
        />
      </Section>
      <Section label="Protection" hasRows>
        {PROTECTIONS.map((protection) => (
          <CheckboxRow
            key={protection}
            title={PROTECTION_NAMES[protection]}
            isChecked={values.protections[protection]}
            onChange={(isChecked) =>
              updateValues({ protections: { ...values.protections, [protection]: isChecked } })
            }
          />
        ))}
        <ErrorText message={errors.protections} />
      </Section>
      <Section>
        <IpAllowField
          value={values.ipAllowText}
          error={errors.ipAllow}
          onChangeText={(ipAllowText) => updateValues({ ipAllowText })}
        />
      </Section>
      <LabelPicker
        // Other members could not see a personal label on a shared template.
        labels={values.isShared ? labels.filter(({ isShared }) => isShared) : labels}
        selectedIds={values.labelIds}
        onChange={(labelIds) => updateValues({ labelIds })}
      />
    </FormScreen>
  );
}
