import { listProtectionNames, TITLE_HINT } from '@ebbkey/client';
import { useAccount, type SecretForm } from '@ebbkey/client/react';
import { splitIpList } from '@ebbkey/shared';
import type { ReactNode } from 'react';
import { CheckboxChips } from '../../components/form/Chips';
import { Disclosure } from '../../components/form/Disclosure';
import { TextField } from '../../components/form/Field';
import { IpAllowField, LabelsField, ProtectionsField } from '../../components/form/SettingFields';
import { useLabels } from '../../components/Labels';
import text from '../../styles/text.module.css';

/** The settings that most secrets leave at their defaults, each in a collapsed section. */
export function OptionalFields({ form }: { form: SecretForm }): ReactNode {
  const { values, errors, updateValues } = form;
  const { labels } = useAccount();
  const labelNames = useLabels(values.labelIds).map(({ name }) => name);

  return (
    <div>
      <ProtectionSection form={form} />
      <Disclosure
        title="Allowed IP addresses"
        value={splitIpList(values.ipAllowText).join(', ') || 'Any'}
        needsInput={errors.ipAllow !== undefined}
      >
        <IpAllowField
          isLabelHidden
          value={values.ipAllowText}
          error={errors.ipAllow}
          onChange={(ipAllowText) => updateValues({ ipAllowText })}
        />
      </Disclosure>
      <Disclosure
        title="Title and labels"
        value={[values.title.trim(), ...labelNames].filter(Boolean).join(', ') || 'None'}
        needsInput={errors.title !== undefined}
      >
        <TextField
          label="Title"
          hint={TITLE_HINT}
          value={values.title}
          error={errors.title}
          onChange={(title) => updateValues({ title })}
        />
        <LabelsField
          labels={labels}
          value={values.labelIds}
          onChange={(labelIds) => updateValues({ labelIds })}
        />
      </Disclosure>
    </div>
  );
}

function ProtectionSection({ form }: { form: SecretForm }): ReactNode {
  const { errors, updateValues } = form;
  const { protections, pin, email, keyIds } = form.values;
  const { securityKeys } = useAccount();
  const hasError = [errors.protections, errors.pin, errors.email, errors.keyIds].some(Boolean);
  // A template or the policy turns a protection on, but cannot fill it in.
  const hasEmptyInput =
    (protections.pin && pin === '') ||
    (protections.email && email === '') ||
    (protections.key && keyIds.length === 0);

  const inputs = {
    pin: (
      <TextField
        label="PIN digits"
        isLabelHidden
        placeholder="4 to 12 digits"
        inputMode="numeric"
        isVerbatim
        value={pin}
        error={errors.pin}
        onChange={(newPin) => updateValues({ pin: newPin })}
      />
    ),
    email: (
      <TextField
        label="Recipient’s email"
        isLabelHidden
        placeholder="name@example.com"
        inputMode="email"
        isVerbatim
        value={email}
        error={errors.email}
        onChange={(newEmail) => updateValues({ email: newEmail })}
      />
    ),
    key: (
      <CheckboxChips
        label="Security keys"
        isLabelHidden
        options={securityKeys.map(({ id, name }) => ({ value: id, name }))}
        values={keyIds}
        error={errors.keyIds}
        onChange={(newKeyIds) => updateValues({ keyIds: newKeyIds })}
      >
        {securityKeys.length === 0 && (
          <p className={text.caption}>You have no security keys yet. Add one in Settings.</p>
        )}
      </CheckboxChips>
    ),
  };

  return (
    <Disclosure
      title="Protection"
      value={listProtectionNames(protections).join(', ') || 'None'}
      needsInput={hasError || hasEmptyInput}
    >
      <ProtectionsField
        isLabelHidden
        inputs={inputs}
        value={protections}
        error={errors.protections}
        onChange={(newProtections) => updateValues({ protections: newProtections })}
      />
    </Disclosure>
  );
}
