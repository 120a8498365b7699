import { INVITATION_LINK_HINT, MEMBERSHIP_EXPLANATION } from '@ebbkey/client';
import { useAction, useIsOffline, useSession } from '@ebbkey/client/react';
import type { InvitationPreview } from '@ebbkey/shared';
import Building2 from 'lucide-react-native/icons/building-2';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { Screen } from '../../components/Screen';
import { SecretField } from '../../components/SecretField';
import { EmptyState } from '../../components/StateViews';
import { showToast } from '../../components/Toast';
import { useCloseScreen } from '../../navigation/use-close-screen';

/** Pasting an invitation only shows who sent it. Joining takes a second, explicit step. */
export function JoinOrganisationScreen(): ReactNode {
  const closeScreen = useCloseScreen();
  const { previewInvitation, acceptInvitation } = useSession().organisation;
  const isOffline = useIsOffline();
  const [invitationText, setInvitationText] = useState('');
  const [preview, setPreview] = useState<InvitationPreview | null>(null);
  const { runAction, isPending, errorMessage } = useAction();

  async function submitStep(): Promise<void> {
    if (preview === null) {
      setPreview(await previewInvitation(invitationText));
      return;
    }
    await acceptInvitation(invitationText);
    showToast({ title: `You joined ${preview.organisationName}` });
    closeScreen();
  }

  return (
    <Screen
      title="Invitation"
      footer={
        <>
          {preview && <ErrorText message={errorMessage} />}
          <Button
            label={preview ? 'Accept invitation' : 'Continue'}
            isPending={isPending}
            isDisabled={isOffline}
            onPress={() => runAction(submitStep)}
          />
        </>
      }
    >
      {preview ? (
        <EmptyState
          icon={Building2}
          title={`Join ${preview.organisationName}?`}
          detail={MEMBERSHIP_EXPLANATION}
        />
      ) : (
        <SecretField
          label="Invitation link"
          hint={INVITATION_LINK_HINT}
          multiline
          value={invitationText}
          error={errorMessage}
          onChangeText={setInvitationText}
        />
      )}
    </Screen>
  );
}
