import { useInvitationForm } from '@ebbkey/client/react';
import type { ReactNode } from 'react';
import { FormScreen } from '../../components/FormScreen';
import { TextField } from '../../components/TextField';
import { showToast } from '../../components/Toast';
import type { ScreenProps } from '../../navigation/routes';

export function InviteMemberScreen({ navigation }: ScreenProps<'InviteMember'>): ReactNode {
  const form = useInvitationForm(() => {
    showToast({ title: 'Invitation sent' });
    navigation.goBack();
  });
  return (
    <FormScreen title="Invite a member" form={form} submitLabel="Send invitation">
      <TextField
        label="Email address"
        hint="They get a link that works once, for seven days."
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
