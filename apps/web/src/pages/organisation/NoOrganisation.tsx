import {
  INVITATION_LINK_HINT,
  NEW_ORGANISATION_HINT,
  ORGANISATION_EXPLANATION,
} from '@ebbkey/client';
import { useAction, useOrganisationForm, useSession } from '@ebbkey/client/react';
import { useState, type ReactNode } from 'react';
import { TextField } from '../../components/form/Field';
import { Form, SubmitButton } from '../../components/form/Form';
import text from '../../styles/text.module.css';
import { InvitationPrompt, type PreviewedInvitation } from './InvitationPrompt';

export function NoOrganisation(): ReactNode {
  const { previewInvitation } = useSession().organisation;
  const creationForm = useOrganisationForm();
  const [invitationText, setInvitationText] = useState('');
  const [invitation, setInvitation] = useState<PreviewedInvitation | null>(null);
  const { runAction, isPending, errorMessage } = useAction();

  async function checkInvitation(): Promise<void> {
    setInvitation({ invitationText, ...(await previewInvitation(invitationText)) });
  }

  if (invitation !== null) {
    return <InvitationPrompt {...invitation} onClose={() => setInvitation(null)} />;
  }
  return (
    <>
      <p className={text.muted}>{ORGANISATION_EXPLANATION}</p>
      <Form onSubmit={creationForm.submitForm}>
        <TextField
          label="New organisation’s name"
          hint={NEW_ORGANISATION_HINT}
          button={<SubmitButton isPending={creationForm.isSubmitting}>Create</SubmitButton>}
          value={creationForm.values.name}
          error={creationForm.errors.name ?? creationForm.submitError ?? undefined}
          onChange={(name) => creationForm.updateValues({ name })}
        />
      </Form>
      <Form onSubmit={() => runAction(checkInvitation)}>
        <TextField
          label="Or join with an invitation"
          hint={INVITATION_LINK_HINT}
          button={
            <SubmitButton variant="secondary" isPending={isPending}>
              Continue
            </SubmitButton>
          }
          isVerbatim
          value={invitationText}
          error={errorMessage ?? undefined}
          onChange={setInvitationText}
        />
      </Form>
    </>
  );
}
