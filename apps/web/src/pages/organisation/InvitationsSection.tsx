import { CONFIRMATIONS, formatCountdown, INVITATION_EMAIL_HINT } from '@ebbkey/client';
import { useInvitationForm, usePagedList, useSession } from '@ebbkey/client/react';
import { useState, type ReactNode } from 'react';
import { ClockText } from '../../components/ClockText';
import { ConfirmButton } from '../../components/ConfirmButton';
import { TextField } from '../../components/form/Field';
import { Form, SubmitButton } from '../../components/form/Form';
import { ListStatus } from '../../components/ListStatus';
import { ItemRow, Section } from '../../components/Section';
import { showToast } from '../../components/toast-store';

export function InvitationsSection(): ReactNode {
  const { organisation } = useSession();
  const invitations = usePagedList(organisation.invitations);
  const [sentCount, setSentCount] = useState(0);

  function confirmInvitation(): void {
    setSentCount(sentCount + 1);
    showToast({ tone: 'success', title: 'Invitation sent' });
  }

  return (
    <Section title="Invitations">
      {/* Each invitation starts with an empty form. */}
      <InvitationForm key={sentCount} autoFocus={sentCount > 0} onInvited={confirmInvitation} />
      {invitations.items.length > 0 && (
        <ul>
          {invitations.items.map(({ id, email, expiresAt }) => (
            <ItemRow
              key={id}
              title={email}
              description={<ClockText format={(nowMs) => formatCountdown(expiresAt, nowMs)} />}
            >
              <ConfirmButton
                isCompact
                aria-label={`Revoke the invitation to ${email}`}
                confirmation={CONFIRMATIONS.revokeInvitation}
                onConfirm={() => organisation.revokeInvitation(id)}
              >
                Revoke
              </ConfirmButton>
            </ItemRow>
          ))}
        </ul>
      )}
      <ListStatus list={invitations} />
    </Section>
  );
}

interface InvitationFormProps {
  autoFocus: boolean;
  onInvited: () => void;
}

function InvitationForm({ autoFocus, onInvited }: InvitationFormProps): ReactNode {
  const form = useInvitationForm(onInvited);
  return (
    <Form onSubmit={form.submitForm}>
      <TextField
        label="Email address to invite"
        isLabelHidden
        placeholder="name@example.com"
        hint={INVITATION_EMAIL_HINT}
        button={
          <SubmitButton variant="secondary" isPending={form.isSubmitting}>
            Invite
          </SubmitButton>
        }
        inputMode="email"
        isVerbatim
        autoFocus={autoFocus}
        value={form.values.email}
        error={form.errors.email ?? form.submitError ?? undefined}
        onChange={(email) => form.updateValues({ email })}
      />
    </Form>
  );
}
