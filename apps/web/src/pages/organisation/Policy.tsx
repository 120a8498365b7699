import { PROTECTION_NAMES } from '@ebbkey/client';
import { usePolicyForm } from '@ebbkey/client/react';
import {
  formatDuration,
  REQUIRED_PROTECTIONS,
  SECONDS_PER_HOUR,
  type Policy,
} from '@ebbkey/shared';
import type { ReactNode } from 'react';
import { RadioChips } from '../../components/form/Chips';
import { FieldRow, TextField } from '../../components/form/Field';
import { Form, SubmitButton } from '../../components/form/Form';
import { MaxOpensField } from '../../components/form/SettingFields';
import { LeaveGuard } from '../../components/LeaveGuard';
import { ErrorNotice } from '../../components/Notice';
import { ButtonRow, DetailRow } from '../../components/Section';
import { showToast } from '../../components/toast-store';
import text from '../../styles/text.module.css';

const PROTECTION_OPTIONS = REQUIRED_PROTECTIONS.map((value) => ({
  value,
  name: PROTECTION_NAMES[value],
}));

export function PolicyForm({ policy }: { policy: Policy }): ReactNode {
  const form = usePolicyForm(policy, () => showToast({ tone: 'success', title: 'Policy saved' }));
  const { values, errors, updateValues } = form;

  return (
    <Form onSubmit={form.submitForm}>
      <p className={text.muted}>Limits for new secrets, templates and envelopes.</p>
      <FieldRow>
        <TextField
          label="Maximum expiry in hours"
          inputMode="numeric"
          value={values.maxExpiryHoursText}
          error={errors.maxExpiryHours}
          onChange={(maxExpiryHoursText) => updateValues({ maxExpiryHoursText })}
        />
        <MaxOpensField
          value={values.maxOpensText}
          error={errors.maxOpens}
          onChange={(maxOpensText) => updateValues({ maxOpensText })}
        />
      </FieldRow>
      <RadioChips
        label="Required protection"
        options={PROTECTION_OPTIONS}
        value={values.requiredProtection}
        onChange={(requiredProtection) => updateValues({ requiredProtection })}
      />
      <ErrorNotice title="Not saved" message={form.submitError} />
      <ButtonRow>
        <SubmitButton isPending={form.isSubmitting}>Save policy</SubmitButton>
      </ButtonRow>
      <LeaveGuard isActive={form.isDirty} />
    </Form>
  );
}

export function PolicySummary({ policy }: { policy: Policy }): ReactNode {
  return (
    <dl>
      <DetailRow name="Maximum expiry">
        {formatDuration(policy.maxExpiryHours * SECONDS_PER_HOUR)}
      </DetailRow>
      <DetailRow name="Maximum opens">{policy.maxOpens}</DetailRow>
      <DetailRow name="Required protection">
        {PROTECTION_NAMES[policy.requiredProtection ?? 'none']}
      </DetailRow>
    </dl>
  );
}
