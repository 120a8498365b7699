import {
  CONFIRMATIONS,
  isAdmin,
  ORGANISATION_EXPLANATION,
  PROTECTION_NAMES,
  ROLE_NAMES,
} from '@ebbkey/client';
import { useAccount, useSession } from '@ebbkey/client/react';
import { formatDuration, getMaxExpirySeconds, type Organisation } from '@ebbkey/shared';
import Building2 from 'lucide-react-native/icons/building-2';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Usb from 'lucide-react-native/icons/usb';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ConfirmButton } from '../../components/ConfirmAction';
import { DetailRow } from '../../components/DetailRow';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { RequireAccount } from '../../components/RequireAccount';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { EmptyState } from '../../components/StateViews';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';

export function OrganisationScreen({ navigation }: ScreenProps<'Organisation'>): ReactNode {
  const { leaveOrganisation } = useSession().organisation;
  const { organisation, isLoaded } = useAccount();

  const footer = organisation ? (
    <ConfirmButton
      label="Leave"
      texts={CONFIRMATIONS.leaveOrganisation}
      onConfirm={leaveOrganisation}
    />
  ) : (
    <>
      <Button
        label="Join with an invitation"
        variant="secondary"
        onPress={() => navigation.navigate('JoinOrganisation')}
      />
      <Button
        label="Create an organisation"
        onPress={() => navigation.navigate('CreateOrganisation')}
      />
    </>
  );

  return (
    <Screen title="Organisation" footer={isLoaded && footer}>
      <RequireAccount>
        {organisation ? (
          <OrganisationDetails {...organisation} />
        ) : (
          <EmptyState icon={Building2} title="No organisation" detail={ORGANISATION_EXPLANATION} />
        )}
      </RequireAccount>
    </Screen>
  );
}

function OrganisationDetails({ name, policy }: Organisation): ReactNode {
  const navigation = useAppNavigation();
  const { user } = useAccount();
  return (
    <>
      <DetailRow label="Name" value={name} />
      <DetailRow label="Your role" value={ROLE_NAMES[user.role]} />
      <Section label="Policy" hasRows>
        <DetailRow label="Maximum expiry" value={formatDuration(getMaxExpirySeconds(policy))} />
        <DetailRow label="Maximum opens" value={String(policy.maxOpens)} />
        <DetailRow
          label="Required protection"
          value={PROTECTION_NAMES[policy.requiredProtection ?? 'none']}
        />
      </Section>
      {isAdmin(user) && (
        <Section label="Administration" hasRows>
          <ListRow
            title="Members"
            leading={<Icon icon={Users} />}
            onPress={() => navigation.navigate('Members')}
          />
          <ListRow
            title="Edit policy"
            leading={<Icon icon={SlidersHorizontal} />}
            onPress={() => navigation.navigate('PolicyEditor', { policy })}
          />
          <ListRow
            title="Shared security keys"
            leading={<Icon icon={Usb} />}
            onPress={() => navigation.navigate('SecurityKeys')}
          />
        </Section>
      )}
    </>
  );
}
