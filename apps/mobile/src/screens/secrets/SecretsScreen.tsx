import { useIsOffline, useSecrets } from '@ebbkey/client/react';
import type { Secret } from '@ebbkey/shared';
import KeyRound from 'lucide-react-native/icons/key-round';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { AddButton } from '../../components/AddButton';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/StateViews';
import { useAppNavigation } from '../../navigation/routes';
import { SearchField } from './SearchField';
import { EMPTY_FILTER, isFilterActive } from './secret-filter';
import { SecretFilterChips } from './SecretFilterChips';
import { SecretRow } from './SecretRow';
import { SecretsMenu } from './SecretsMenu';

export function SecretsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const secrets = useSecrets();
  const { filter, updateFilter } = secrets;
  const isSearching = filter.search !== undefined;
  const setSearch = useCallback(
    (search: string | undefined) => void updateFilter({ search }),
    [updateFilter],
  );
  const createAction = { isDisabled: isOffline, onPress: () => navigation.navigate('SecretType') };

  const emptyState = isFilterActive(filter) ? (
    <EmptyState
      icon={SearchX}
      title="No matching secrets"
      detail="Try another title, link, state or label."
      action={{
        label: 'Show all secrets',
        variant: 'secondary',
        onPress: () => void updateFilter(EMPTY_FILTER),
      }}
    />
  ) : (
    <EmptyState
      icon={KeyRound}
      title="No secrets yet"
      detail="Send a password, file or message as an encrypted link that destroys itself."
      action={{ label: 'Create your first secret', ...createAction }}
    />
  );

  return (
    <Screen
      title={isSearching ? <SearchField onSearch={setSearch} /> : 'Secrets'}
      actions={
        !isSearching && (
          <>
            <IconButton icon={Search} label="Search" onPress={() => setSearch('')} />
            <SecretsMenu />
          </>
        )
      }
      isScrollable={false}
    >
      <SecretFilterChips filter={filter} onChange={(change) => void updateFilter(change)} />
      <PagedList list={secrets} renderItem={renderSecretRow} emptyState={emptyState} />
      <AddButton label="Create secret" {...createAction} />
    </Screen>
  );
}

function renderSecretRow({ item }: { item: Secret }): ReactElement {
  return <SecretRow secret={item} />;
}
