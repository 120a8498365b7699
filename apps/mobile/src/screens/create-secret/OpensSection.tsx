import { ONE_TIME_HINT } from '@ebbkey/client';
import type { ReactNode } from 'react';
import { CheckboxRow } from '../../components/CheckboxRow';
import { Section } from '../../components/Section';
import { MaxOpensField } from '../../components/settings-fields/MaxOpensField';
import { useSecretFormContext } from './form-context';

export function OpensSection(): ReactNode {
  const { values, updateValues, errors } = useSecretFormContext();
  return (
    <Section label="Opens" hasRows>
      <CheckboxRow
        title="One-time"
        detail={ONE_TIME_HINT}
        isChecked={values.isOneTime}
        onChange={(isOneTime) => updateValues({ isOneTime })}
      >
        {!values.isOneTime && (
          <MaxOpensField
            value={values.maxOpensText}
            error={errors.maxOpens}
            onChangeText={(maxOpensText) => updateValues({ maxOpensText })}
          />
        )}
      </CheckboxRow>
    </Section>
  );
}
