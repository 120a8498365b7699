import { CONFIRMATIONS, getMemberName, ROLE_NAMES } from '@ebbkey/client';
import {
  useAccount,
  useAction,
  useIsOffline,
  usePagedList,
  useSession,
} from '@ebbkey/client/react';
import { ROLES, roleSchema, type Member } from '@ebbkey/shared';
import { UserMinus } from 'lucide-react';
import type { ReactNode } from 'react';
import { ConfirmButton } from '../../components/ConfirmButton';
import { FieldError } from '../../components/form/Field';
import { Select } from '../../components/form/Select';
import { ListStatus } from '../../components/ListStatus';
import { ItemRow, Section } from '../../components/Section';

export function MembersSection(): ReactNode {
  const members = usePagedList(useSession().organisation.members);
  return (
    <Section title="Members">
      <ul>
        {members.items.map((member) => (
          <MemberRow key={member.id} member={member} />
        ))}
      </ul>
      <ListStatus list={members} />
    </Section>
  );
}

function MemberRow({ member }: { member: Member }): ReactNode {
  const { updateMemberRole, removeMember } = useSession().organisation;
  const isCurrentUser = useAccount().user.id === member.id;
  const isOffline = useIsOffline();
  const { runAction, errorMessage } = useAction();
  const name = getMemberName(member);

  return (
    <ItemRow
      title={name}
      badge={isCurrentUser ? 'You' : null}
      description={errorMessage && <FieldError message={errorMessage} />}
    >
      {!isCurrentUser && (
        <ConfirmButton
          variant="quiet"
          isCompact
          icon={UserMinus}
          aria-label={`Remove ${name}`}
          confirmation={CONFIRMATIONS.removeMember}
          onConfirm={() => removeMember(member.id)}
        />
      )}
      <Select
        aria-label={`Role of ${name}`}
        disabled={isOffline}
        value={member.role}
        onChange={({ target }) =>
          runAction(() => updateMemberRole(member.id, roleSchema.parse(target.value)))
        }
      >
        {ROLES.map((role) => (
          <option key={role} value={role}>
            {ROLE_NAMES[role]}
          </option>
        ))}
      </Select>
    </ItemRow>
  );
}
