import { CONFIRMATIONS, formatCountdown, getMemberName, isAdmin, ROLE_NAMES } from '@ebbkey/client';
import { useAccount, useClockValue, usePagedList, useSession } from '@ebbkey/client/react';
import type { Invitation } from '@ebbkey/shared';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RemoveButton } from '../../components/ConfirmAction';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { LoadingState } from '../../components/StateViews';
import { NavigateBack } from '../../navigation/NavigateBack';
import type { ScreenProps } from '../../navigation/routes';

export function MembersScreen({ navigation }: ScreenProps<'Members'>): ReactNode {
  const { organisation, refreshAll } = useSession();
  const { user } = useAccount();
  const members = usePagedList(organisation.members);
  const invitations = usePagedList(organisation.invitations);
  const errorMessage = members.errorMessage ?? invitations.errorMessage;

  if (!isAdmin(user)) return <NavigateBack />;
  return (
    <Screen
      title="Members"
      footer={
        <Button
          label="Invite"
          icon={UserPlus}
          onPress={() => navigation.navigate('InviteMember')}
        />
      }
    >
      {errorMessage !== null && (
        <Banner
          title="Couldn’t load the members"
          detail={errorMessage}
          color="danger"
          action={{ label: 'Retry', onPress: () => void refreshAll() }}
        />
      )}
      {members.status === 'loading' && <LoadingState />}
      {members.items.map((member) => (
        <ListRow
          key={member.id}
          title={getMemberName(member)}
          detail={ROLE_NAMES[member.role] + (member.id === user.id ? ' · You' : '')}
          onPress={() => navigation.navigate('MemberDetail', { memberId: member.id })}
        />
      ))}
      {invitations.items.length > 0 && (
        <Section label="Invited" hasRows>
          {invitations.items.map((invitation) => (
            <InvitationRow key={invitation.id} {...invitation} />
          ))}
        </Section>
      )}
    </Screen>
  );
}

function InvitationRow({ id, email, expiresAt }: Invitation): ReactNode {
  const { revokeInvitation } = useSession().organisation;
  const countdown = useClockValue((nowMs) => formatCountdown(expiresAt, nowMs));
  return (
    <ListRow
      title={email}
      detail={countdown}
      trailing={
        <RemoveButton
          label={`Revoke the invitation to ${email}`}
          texts={CONFIRMATIONS.revokeInvitation}
          onConfirm={() => revokeInvitation(id)}
        />
      }
    />
  );
}
