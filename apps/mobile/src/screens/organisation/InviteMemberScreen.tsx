import { INVITATION_EMAIL_HINT } from '@ebbkey/client';
import { useInvitationForm } from '@ebbkey/client/react';
import type { ReactNode } from 'react';
import { FormScreen } from '../../components/FormScreen';
import { TextField } from '../../components/TextField';
import { showToast } from '../../components/Toast';
import { useCloseScreen } from '../../navigation/use-close-screen';

export function InviteMemberScreen(): ReactNode {
  const closeScreen = useCloseScreen();
  const form = useInvitationForm(() => {
    showToast({ title: 'Invitation sent' });
    closeScreen();
  });
  return (
    <FormScreen title="Invite a member" form={form} submitLabel="Send invitation">
      <TextField
        label="Email address"
        hint={INVITATION_EMAIL_HINT}
        placeholder="name@example.com"
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        value={form.values.email}
        error={form.errors.email}
        onChangeText={(email) => form.updateValues({ email })}
      />
    </FormScreen>
  );
}
