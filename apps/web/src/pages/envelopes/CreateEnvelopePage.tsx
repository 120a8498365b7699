import {
  ENVELOPE_NOTE_HINT,
  REQUEST_KIND_NAMES,
  summarizeEnvelope,
  type CreatedEnvelope,
} from '@ebbkey/client';
import { useEnvelopeForm } from '@ebbkey/client/react';
import { REQUEST_KINDS } from '@ebbkey/shared';
import { useState, type ReactNode } from 'react';
import { RadioChips } from '../../components/form/Chips';
import { FieldRow, TextField } from '../../components/form/Field';
import { Form, FormFooter, SubmitButton } from '../../components/form/Form';
import { DurationField, MaxOpensField } from '../../components/form/SettingFields';
import { LeaveGuard } from '../../components/LeaveGuard';
import { LinkReady } from '../../components/LinkReady';
import { ErrorNotice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { RequireAccount } from '../../components/RequireAccount';
import { PrivateKeyNotice } from './PrivateKeyNotice';

const KIND_OPTIONS = REQUEST_KINDS.map((value) => ({ value, name: REQUEST_KIND_NAMES[value] }));

export function CreateEnvelopePage(): ReactNode {
  const [created, setCreated] = useState<CreatedEnvelope | null>(null);

  if (created === null) {
    return (
      <Page title="New envelope" backTo="/envelopes">
        <RequireAccount>
          <EnvelopeForm onCreated={setCreated} />
        </RequireAccount>
      </Page>
    );
  }

  return (
    <LinkReady
      title="Your envelope is ready"
      summary={summarizeEnvelope(created.envelope)}
      link={created.link}
      advice="Send this link to the person you’re asking. It accepts one response, which only this browser can open."
      donePath={`/envelopes/${created.envelope.id}`}
    />
  );
}

function EnvelopeForm({ onCreated }: { onCreated: (created: CreatedEnvelope) => void }): ReactNode {
  const form = useEnvelopeForm(onCreated);
  const { values, errors, updateValues } = form;

  return (
    <Form onSubmit={form.submitForm}>
      <RadioChips
        label="Ask for"
        options={KIND_OPTIONS}
        value={values.requestKind}
        onChange={(requestKind) => updateValues({ requestKind })}
      />
      <TextField
        label="Note"
        hint={ENVELOPE_NOTE_HINT}
        isMultiline
        value={values.note}
        error={errors.note}
        onChange={(note) => updateValues({ note })}
      />
      <DurationField
        label="Envelope expires after"
        value={values.expirySeconds}
        error={errors.expiry}
        onChange={(expirySeconds) => updateValues({ expirySeconds })}
      />
      <FieldRow>
        <DurationField
          label="Keep the approved response for"
          value={values.resultExpirySeconds}
          error={errors.resultExpiry}
          onChange={(resultExpirySeconds) => updateValues({ resultExpirySeconds })}
        />
        <MaxOpensField
          hint="How many times you can view the response"
          value={values.resultMaxOpensText}
          error={errors.resultMaxOpens}
          onChange={(resultMaxOpensText) => updateValues({ resultMaxOpensText })}
        />
      </FieldRow>
      <PrivateKeyNotice />
      <FormFooter status={<ErrorNotice title="No envelope yet" message={form.submitError} />}>
        <SubmitButton isPending={form.isSubmitting}>Create envelope</SubmitButton>
      </FormFooter>
      <LeaveGuard isActive={form.isDirty} />
    </Form>
  );
}
