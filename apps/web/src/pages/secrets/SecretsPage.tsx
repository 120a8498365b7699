import { SECRET_STATE_TEXTS } from '@ebbkey/client';
import { useAccount, useSecrets } from '@ebbkey/client/react';
import { SECRET_STATES } from '@ebbkey/shared';
import { History, KeyRound, SearchX } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { ButtonLink } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Select } from '../../components/form/Select';
import { NewItemLink } from '../../components/NewItemLink';
import { SplitView } from '../../components/SplitView';
import { StateFilter } from '../../components/StateFilter';
import { useAppliedFilter } from '../../components/use-applied-filter';
import { useSearchParameter } from '../../components/use-search-parameter';
import { VirtualList } from '../../components/VirtualList';
import { LockAllButton } from './LockAllButton';
import { SearchBar } from './SearchBar';
import { SecretRow } from './SecretRow';

export function SecretsPage(): ReactNode {
  const secrets = useSecrets();
  const { labels } = useAccount();
  const [stateParameter, setStateParameter] = useSearchParameter('state');
  const [labelParameter, setLabelParameter] = useSearchParameter('label');
  // Never in the URL: the search may be a pasted link with its key.
  const [search, setSearch] = useState('');

  const filter = {
    state: SECRET_STATES.find((state) => state === stateParameter),
    labelId: labels.find(({ id }) => id === labelParameter)?.id,
    search: search.trim() || undefined,
  };
  useAppliedFilter(secrets, filter);
  const isFiltered = Object.values(filter).some((value) => value !== undefined);

  return (
    <SplitView
      title="Secrets"
      placeholder="Select a secret to see who opened it, or to lock it."
      headerActions={
        <>
          <LockAllButton />
          <ButtonLink
            variant="quiet"
            isCompact
            icon={History}
            aria-label="Deleted secrets"
            to="/deleted-secrets"
          />
        </>
      }
      filters={
        <>
          <SearchBar onSearch={setSearch}>
            {labels.length > 0 && (
              <Select
                aria-label="Label"
                value={filter.labelId ?? ''}
                onChange={({ target }) => setLabelParameter(target.value || undefined)}
              >
                <option value="">Any label</option>
                {labels.map(({ id, name }) => (
                  <option key={id} value={id}>
                    {name}
                  </option>
                ))}
              </Select>
            )}
          </SearchBar>
          <StateFilter
            stateTexts={SECRET_STATE_TEXTS}
            value={filter.state}
            onChange={setStateParameter}
          />
        </>
      }
      floatingAction={<NewItemLink to="/secrets/new" aria-label="New secret" />}
    >
      <VirtualList
        // A new filter starts at the top.
        key={JSON.stringify(filter)}
        label="Secrets"
        list={secrets}
        emptyState={isFiltered ? <NoMatches /> : <NoSecrets />}
        renderRow={(secret, tabIndex) => <SecretRow secret={secret} tabIndex={tabIndex} />}
      />
    </SplitView>
  );
}

function NoSecrets(): ReactNode {
  return (
    <EmptyState
      icon={KeyRound}
      title="No secrets yet"
      description="Turn a password, a file or a note into an encrypted link that expires."
    >
      <NewItemLink to="/secrets/new" variant="secondary">
        Create your first secret
      </NewItemLink>
    </EmptyState>
  );
}

function NoMatches(): ReactNode {
  return (
    <EmptyState
      icon={SearchX}
      title="No matching secrets"
      description="Try another filter, search by title, or paste a link that you sent."
    />
  );
}
