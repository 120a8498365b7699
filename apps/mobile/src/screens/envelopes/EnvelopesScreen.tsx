import { ENVELOPE_STATE_TEXTS } from '@ebbkey/client';
import { useEnvelopes, useIsOffline } from '@ebbkey/client/react';
import type { Envelope } from '@ebbkey/shared';
import BellOff from 'lucide-react-native/icons/bell-off';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AddButton } from '../../components/AddButton';
import { Banner } from '../../components/Banner';
import { Chip, ChipBar } from '../../components/Chip';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/StateViews';
import { useAppNavigation } from '../../navigation/routes';
import { useNotificationPermission } from '../../push/use-notification-permission';
import { SPACING } from '../../theme';
import { EnvelopeRow } from './EnvelopeRow';

/** `undefined` is the chip for all states. */
const FILTER_STATES = [undefined, 'submitted', 'open', 'approved', 'rejected', 'expired'] as const;

export function EnvelopesScreen(): ReactNode {
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const envelopes = useEnvelopes();
  const { filter, updateFilter } = envelopes;
  const createAction = {
    isDisabled: isOffline,
    onPress: () => navigation.navigate('CreateEnvelope'),
  };

  return (
    <Screen title="Envelopes" isScrollable={false}>
      <ChipBar>
        {FILTER_STATES.map((state) => (
          <Chip
            key={state ?? 'all'}
            label={state === undefined ? 'All' : ENVELOPE_STATE_TEXTS[state].name}
            isSelected={filter.state === state}
            onPress={() => void updateFilter({ state })}
          />
        ))}
      </ChipBar>
      <PagedList
        list={envelopes}
        renderItem={renderEnvelopeRow}
        header={<NotificationBanner />}
        emptyState={
          <EmptyState
            icon={Mail}
            title={filter.state === undefined ? 'No envelopes yet' : 'No matching envelopes'}
            detail="Ask someone for a password, credentials or a file. They need no app or account."
            action={{ label: 'Request a secret', ...createAction }}
          />
        }
      />
      <AddButton label="New envelope" {...createAction} />
    </Screen>
  );
}

function renderEnvelopeRow({ item }: { item: Envelope }): ReactElement {
  return <EnvelopeRow envelope={item} />;
}

function NotificationBanner(): ReactNode {
  const { status, changePermission } = useNotificationPermission();
  if (status !== 'denied') return null;
  return (
    <Banner
      icon={BellOff}
      title="Notifications are off"
      detail="Responses that wait for your approval show only in this list."
      action={{ label: 'Open Settings', onPress: changePermission }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginTop: SPACING.sm } });
