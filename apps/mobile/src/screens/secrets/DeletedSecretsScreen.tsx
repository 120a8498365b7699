import { formatShortId, formatTimeAgo } from '@ebbkey/client';
import { useClockValue, useDeletedSecrets } from '@ebbkey/client/react';
import type { DeletedSecret } from '@ebbkey/shared';
import History from 'lucide-react-native/icons/history';
import type { ReactElement, ReactNode } from 'react';
import { IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/StateViews';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/routes';

const EXPLANATION =
  'Deleting a secret removes everything but its access log, which stays here for 30 days.';

export function DeletedSecretsScreen(): ReactNode {
  const deletedSecrets = useDeletedSecrets();
  return (
    <Screen title="Deleted secrets" isScrollable={false}>
      <PagedList
        list={deletedSecrets}
        renderItem={renderDeletedSecretRow}
        header={
          deletedSecrets.items.length === 0 ? undefined : (
            <Text variant="caption" color="textMuted">
              {EXPLANATION}
            </Text>
          )
        }
        emptyState={<EmptyState icon={History} title="No deleted secrets" detail={EXPLANATION} />}
      />
    </Screen>
  );
}

function renderDeletedSecretRow({ item }: { item: DeletedSecret }): ReactElement {
  return <DeletedSecretRow {...item} />;
}

function DeletedSecretRow({ id, deletedAt }: DeletedSecret): ReactNode {
  const navigation = useAppNavigation();
  const timeAgo = useClockValue((nowMs) => formatTimeAgo(deletedAt, nowMs));
  return (
    <ListRow
      title={`Secret · ${formatShortId(id)}`}
      detail={`Deleted ${timeAgo}`}
      leading={<IconTile icon={History} color="textMuted" />}
      onPress={() => navigation.navigate('DeletedSecretLog', { secretId: id })}
    />
  );
}
