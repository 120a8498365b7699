import { CONFIRMATIONS, getMemberName, isAdmin, ROLE_NAMES } from '@ebbkey/client';
import {
  useAccount,
  useAction,
  useIsOffline,
  usePagedList,
  useSession,
} from '@ebbkey/client/react';
import type { Role } from '@ebbkey/shared';
import type { ReactNode } from 'react';
import { ConfirmButton } from '../../components/ConfirmAction';
import { DetailRow } from '../../components/DetailRow';
import { ErrorText } from '../../components/ErrorText';
import { RadioRows, type RadioOption } from '../../components/RadioRows';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { NavigateBack } from '../../navigation/NavigateBack';
import type { ScreenProps } from '../../navigation/routes';

const ROLE_OPTIONS: RadioOption<Role>[] = [
  {
    value: 'member',
    title: ROLE_NAMES.member,
    detail: 'Uses shared items and follows the policy.',
  },
  {
    value: 'admin',
    title: ROLE_NAMES.admin,
    detail: 'Also manages members, the policy and shared items.',
  },
];

export function MemberDetailScreen({ route }: ScreenProps<'MemberDetail'>): ReactNode {
  const { memberId } = route.params;
  const { members, updateMemberRole, removeMember } = useSession().organisation;
  const { user } = useAccount();
  const isOffline = useIsOffline();
  const member = usePagedList(members).items.find(({ id }) => id === memberId);
  const { runAction, isPending, errorMessage } = useAction();

  if (member === undefined || !isAdmin(user)) return <NavigateBack />;
  return (
    <Screen
      title="Member"
      footer={
        memberId !== user.id && (
          <ConfirmButton
            label="Remove"
            texts={CONFIRMATIONS.removeMember}
            onConfirm={() => removeMember(memberId)}
          />
        )
      }
    >
      <DetailRow label="Email" value={getMemberName(member)} />
      <Section label="Role">
        <RadioRows
          label="Role"
          options={ROLE_OPTIONS.map((option) => ({
            ...option,
            isDisabled: isOffline || isPending,
          }))}
          value={member.role}
          onChange={(role) => runAction(() => updateMemberRole(memberId, role))}
        />
        <ErrorText message={errorMessage} />
      </Section>
    </Screen>
  );
}
