import {
  accountSchema,
  labelSchema,
  securityKeySchema,
  templateSchema,
  type Account,
  type KeyRegistration,
  type Label,
  type LabelRequest,
  type SecurityKey,
  type StartKeyRegistrationRequest,
  type Template,
  type TemplateRequest,
  type User,
} from '@ebbkey/shared';
import type * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SendRequest } from '../api/http';
import { listAllItems } from '../api/lists';
import { getErrorMessage } from '../open';
import type { SessionContext } from './context';

const accountDataSchema = accountSchema.extend({
  templates: templateSchema.array(),
  labels: labelSchema.array(),
  securityKeys: securityKeySchema.array(),
});
type AccountData = z.infer<typeof accountDataSchema>;

/** The user, their organisation, and the personal and shared items that forms offer. */
export interface AccountState extends AccountData {
  /** False until the cache or the server has supplied the data. */
  isLoaded: boolean;
  errorMessage: string | null;
}

/** Sends a request that changes the account, then reloads the account. */
export type SendAccountChange = (...request: Parameters<SendRequest>) => Promise<void>;

export interface AccountService {
  store: StoreApi<AccountState>;
  loadCache: () => Promise<void>;
  /** Never rejects; it reports a failure through `errorMessage`. */
  refreshAccount: () => Promise<void>;
  sendAccountChange: SendAccountChange;
  /** Creates a template when `id` is `null`. */
  saveTemplate: (id: string | null, request: TemplateRequest) => Promise<void>;
  deleteTemplate: (id: string) => Promise<void>;
  /** Creates a label when `id` is `null`. */
  saveLabel: (id: string | null, request: LabelRequest) => Promise<void>;
  deleteLabel: (id: string) => Promise<void>;
  /** Resolves with the token for `completeKeyRegistration`. Refresh the account afterwards. */
  startKeyRegistration: (request: StartKeyRegistrationRequest) => Promise<KeyRegistration>;
  deleteSecurityKey: (id: string) => Promise<void>;
}

export function createAccountService(
  { sendRequest, cache }: SessionContext,
  user: User,
): AccountService {
  const cacheEntry = cache.createEntry('account', accountDataSchema);
  const store = createStore<AccountState>(() => ({
    user,
    organisation: null,
    templates: [],
    labels: [],
    securityKeys: [],
    isLoaded: false,
    errorMessage: null,
  }));
  let latestLoadId = 0;

  async function refreshAccount(): Promise<void> {
    const loadId = ++latestLoadId;
    try {
      const accountData = await fetchAccountData(sendRequest);
      if (loadId !== latestLoadId) return;
      store.setState({ ...accountData, isLoaded: true, errorMessage: null });
      cacheEntry.write(accountData);
    } catch (error) {
      if (loadId === latestLoadId) store.setState({ errorMessage: getErrorMessage(error) });
    }
  }

  const sendAccountChange: SendAccountChange = async (...request) => {
    try {
      await sendRequest(...request);
    } catch (error) {
      // A refusal often means that another device or an admin has changed the account.
      void refreshAccount();
      throw error;
    }
    await refreshAccount();
  };

  function saveItem(path: string, id: string | null, body: object): Promise<void> {
    return id === null
      ? sendAccountChange('POST', path, { body })
      : sendAccountChange('PUT', `${path}/${id}`, { body });
  }

  return {
    store,
    refreshAccount,
    sendAccountChange,
    loadCache: async () => {
      const accountData = await cacheEntry.read();
      if (accountData !== null) store.setState({ ...accountData, isLoaded: true });
    },
    saveTemplate: (id, request) => saveItem('/templates', id, request),
    deleteTemplate: (id) => sendAccountChange('DELETE', `/templates/${id}`),
    saveLabel: (id, request) => saveItem('/labels', id, request),
    deleteLabel: (id) => sendAccountChange('DELETE', `/labels/${id}`),
    startKeyRegistration: (body) => sendRequest('POST', '/security-keys/registrations', { body }),
    deleteSecurityKey: (id) => sendAccountChange('DELETE', `/security-keys/${id}`),
  };
}

async function fetchAccountData(sendRequest: SendRequest): Promise<AccountData> {
  const [account, templates, labels, securityKeys] = await Promise.all([
    sendRequest<Account>('GET', '/account'),
    listAllItems<Template>(sendRequest, '/templates'),
    listAllItems<Label>(sendRequest, '/labels'),
    listAllItems<SecurityKey>(sendRequest, '/security-keys'),
  ]);
  return { ...account, templates, labels, securityKeys };
}

export function isAdmin(user: User): boolean {
  return user.orgId !== null && user.role === 'admin';
}

/** Shared templates, labels and security keys are read-only to non-admins. */
export function canEditItem(user: User, item: { isShared: boolean }): boolean {
  return !item.isShared || isAdmin(user);
}
