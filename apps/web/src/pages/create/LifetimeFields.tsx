import { ONE_TIME_HINT } from '@ebbkey/client';
import { useAccount, type SecretForm } from '@ebbkey/client/react';
import type { ReactNode } from 'react';
import { CheckboxRow } from '../../components/form/CheckboxRow';
import { RadioChips } from '../../components/form/Chips';
import { FieldGroup } from '../../components/form/Field';
import { MaxOpensField } from '../../components/form/SettingFields';
import { ExpiryField } from './ExpiryField';

/** The template, the expiry and the number of opens. */
export function LifetimeFields({ form }: { form: SecretForm }): ReactNode {
  const { values, errors, updateValues } = form;
  const { templates } = useAccount();
  const templateOptions = templates.map(({ id, name }) => ({ value: id, name }));

  return (
    <>
      {templates.length > 0 && (
        <RadioChips
          label="Template"
          options={[{ value: null, name: 'None' }, ...templateOptions]}
          value={values.templateId}
          onChange={(templateId) =>
            form.applyTemplate(templates.find(({ id }) => id === templateId) ?? null)
          }
        />
      )}
      <ExpiryField
        value={values.expiry}
        error={errors.expiry}
        onChange={(expiry) => updateValues({ expiry })}
      />
      <FieldGroup label="Opens">
        <CheckboxRow
          label="One-time"
          hint={ONE_TIME_HINT}
          isChecked={values.isOneTime}
          onChange={(isOneTime) => updateValues({ isOneTime })}
        />
        {!values.isOneTime && (
          <MaxOpensField
            value={values.maxOpensText}
            error={errors.maxOpens}
            onChange={(maxOpensText) => updateValues({ maxOpensText })}
          />
        )}
      </FieldGroup>
    </>
  );
}
