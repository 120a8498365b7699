import {
  createOrganisationRequestSchema,
  labelRequestSchema,
  MAX_EXPIRY_HOURS,
  MAX_OPENS,
  pageQuerySchema,
  policySchema,
  templateRequestSchema,
  type Organisation,
  type Policy,
  type Role,
} from '@ebbkey/shared';
import type { AddOwnerRoute } from './router';
import { findItem, generateId, getPage, HttpError, removeItem, type AccountRecord } from './store';

export function joinOrganisation(
  account: AccountRecord,
  {
    name = 'Example Ltd',
    role = 'admin',
    policy = {},
  }: { name?: string; role?: Role; policy?: Partial<Policy> } = {},
): Organisation {
  const defaultPolicy: Policy = {
    maxExpiryHours: MAX_EXPIRY_HOURS,
    requiredProtection: null,
    maxOpens: MAX_OPENS,
  };
  account.organisation = { id: generateId(), name, policy: { ...defaultPolicy, ...policy } };
  account.user = { ...account.user, orgId: account.organisation.id, role };
  return account.organisation;
}

export function addAccountRoutes(addRoute: AddOwnerRoute) {
  addRoute('GET', '/account', ({ account: { user, organisation } }) => ({ user, organisation }));

  addRoute('POST', '/organisation', ({ account, request, reply }) => {
    reply.code(201);
    return joinOrganisation(account, createOrganisationRequestSchema.parse(request.body));
  });

  addRoute('PUT', '/organisation/policy', ({ account: { organisation }, request }) => {
    if (organisation === null)
      throw new HttpError(404, 'not_found', 'You’re not in an organisation');
    organisation.policy = policySchema.parse(request.body);
    return organisation;
  });

  const lists = [
    ['/templates', 'templates'],
    ['/labels', 'labels'],
    ['/security-keys', 'securityKeys'],
  ] as const;
  for (const [path, listName] of lists) {
    addRoute('GET', path, ({ account, request }) =>
      getPage<{ id: string }>(account[listName], pageQuerySchema.parse(request.query)),
    );
    addRoute('DELETE', `${path}/:id`, ({ account, id }) => removeItem(account[listName], id));
  }

  for (const [listName, schema] of [
    ['templates', templateRequestSchema],
    ['labels', labelRequestSchema],
  ] as const) {
    addRoute('POST', `/${listName}`, ({ account, request, reply }) => {
      const items: { id: string }[] = account[listName];
      items.unshift({ id: generateId(), ...schema.parse(request.body) });
      reply.code(201);
      return items[0];
    });
    addRoute('PUT', `/${listName}/:id`, ({ account, id, request }) =>
      Object.assign(findItem<{ id: string }>(account[listName], id), schema.parse(request.body)),
    );
  }
}
