import {
  ENVELOPE_NOTE_HINT,
  HOURLY_EXPIRY_PRESETS,
  REQUEST_KIND_NAMES,
  summarizeEnvelope,
  type CreatedEnvelope,
} from '@ebbkey/client';
import { useEnvelopeForm, useSession } from '@ebbkey/client/react';
import { REQUEST_KINDS } from '@ebbkey/shared';
import { useState, type ReactNode } from 'react';
import { Chip, ChipGroup } from '../../components/Chip';
import { FormScreen } from '../../components/FormScreen';
import { LinkReadyView } from '../../components/link-ready/LinkReadyView';
import { Section } from '../../components/Section';
import { ExpiryChips } from '../../components/settings-fields/ExpiryChips';
import { MaxOpensField } from '../../components/settings-fields/MaxOpensField';
import { TextField } from '../../components/TextField';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services-context';

export function CreateEnvelopeScreen({ navigation }: ScreenProps<'CreateEnvelope'>): ReactNode {
  const { push } = useServices();
  const { envelopes } = useSession();
  const [created, setCreated] = useState<CreatedEnvelope | null>(null);

  function showLink(createdEnvelope: CreatedEnvelope): void {
    setCreated(createdEnvelope);
    void envelopes.updateFilter({ state: undefined });
    // Now the user has a reason to allow notifications. The system does not ask again once answered.
    void push.requestPermission();
  }

  if (created === null) return <EnvelopeForm onCreated={showLink} />;
  return (
    <LinkReadyView
      title="Your envelope is ready"
      summary={summarizeEnvelope(created.envelope)}
      link={created.link}
      note="Send this link to the person you’re asking. It accepts one response, which only this phone can open."
      onDone={() => navigation.goBack()}
    />
  );
}

function EnvelopeForm({ onCreated }: { onCreated: (created: CreatedEnvelope) => void }): ReactNode {
  const form = useEnvelopeForm(onCreated);
  const { values, errors, updateValues } = form;
  return (
    <FormScreen title="New envelope" form={form} submitLabel="Create envelope">
      <TextField
        label="Note"
        hint={ENVELOPE_NOTE_HINT}
        multiline
        value={values.note}
        error={errors.note}
        onChangeText={(note) => updateValues({ note })}
      />
      <Section label="Ask for">
        <ChipGroup>
          {REQUEST_KINDS.map((requestKind) => (
            <Chip
              key={requestKind}
              label={REQUEST_KIND_NAMES[requestKind]}
              isSelected={requestKind === values.requestKind}
              onPress={() => updateValues({ requestKind })}
            />
          ))}
        </ChipGroup>
      </Section>
      <ExpiryChips
        label="Envelope expires after"
        presets={HOURLY_EXPIRY_PRESETS}
        seconds={values.expirySeconds}
        error={errors.expiry}
        onChange={(expirySeconds) => updateValues({ expirySeconds })}
      />
      <ExpiryChips
        label="Keep the approved response for"
        presets={HOURLY_EXPIRY_PRESETS}
        seconds={values.resultExpirySeconds}
        error={errors.resultExpiry}
        onChange={(resultExpirySeconds) => updateValues({ resultExpirySeconds })}
      />
      <Section>
        <MaxOpensField
          hint="How many times you can view the response."
          value={values.resultMaxOpensText}
          error={errors.resultMaxOpens}
          onChangeText={(resultMaxOpensText) => updateValues({ resultMaxOpensText })}
        />
      </Section>
    </FormScreen>
  );
}
