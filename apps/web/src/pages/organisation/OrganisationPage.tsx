import { CONFIRMATIONS, isAdmin, ROLE_NAMES } from '@ebbkey/client';
import { useAccount, useSession } from '@ebbkey/client/react';
import type { Organisation } from '@ebbkey/shared';
import type { ReactNode } from 'react';
import { ButtonLink } from '../../components/Button';
import { ConfirmButton } from '../../components/ConfirmButton';
import { Page } from '../../components/Page';
import { RequireAccount } from '../../components/RequireAccount';
import { ButtonRow, ItemRow, Section } from '../../components/Section';
import { InvitationsSection } from './InvitationsSection';
import { MembersSection } from './MembersSection';
import { NoOrganisation } from './NoOrganisation';
import { PolicyForm, PolicySummary } from './Policy';

export function OrganisationPage(): ReactNode {
  const { organisation } = useAccount();
  return (
    <Page title="Organisation">
      <RequireAccount>
        {organisation === null ? <NoOrganisation /> : <OrganisationSections {...organisation} />}
      </RequireAccount>
    </Page>
  );
}

function OrganisationSections({ name, policy }: Organisation): ReactNode {
  const { user } = useAccount();
  const { leaveOrganisation } = useSession().organisation;

  return (
    <>
      <ul>
        <ItemRow
          title={<strong>{name}</strong>}
          description={`Your role: ${ROLE_NAMES[user.role]}`}
        >
          <ConfirmButton
            variant="danger"
            isCompact
            confirmation={CONFIRMATIONS.leaveOrganisation}
            onConfirm={leaveOrganisation}
          >
            Leave
          </ConfirmButton>
        </ItemRow>
      </ul>
      {isAdmin(user) && (
        <>
          <MembersSection />
          <InvitationsSection />
        </>
      )}
      <Section title="Policy">
        {/* The form restarts from the policy whenever any admin has saved it. */}
        {isAdmin(user) ? (
          <PolicyForm key={JSON.stringify(policy)} policy={policy} />
        ) : (
          <PolicySummary policy={policy} />
        )}
      </Section>
      <Section title="Shared with members">
        <ButtonRow>
          <ButtonLink isCompact to="/settings/templates">
            Templates
          </ButtonLink>
          <ButtonLink isCompact to="/settings/labels">
            Labels
          </ButtonLink>
          <ButtonLink isCompact to="/settings/security-keys">
            Security keys
          </ButtonLink>
        </ButtonRow>
      </Section>
    </>
  );
}
