import { randomBytes } from 'node:crypto';
import {
  findPolicyViolations,
  type AccessEvent,
  type DeletedSecret,
  type Envelope,
  type Label,
  type Notification,
  type Organisation,
  type Page,
  type PageQuery,
  type PolicySubject,
  type Secret,
  type SecurityKey,
  type Template,
  type User,
} from '@ebbkey/shared';

/** Everything that one user owns. Each list is newest first. */
export interface AccountRecord {
  user: User;
  organisation: Organisation | null;
  secrets: Secret[];
  deletedSecrets: DeletedSecret[];
  envelopes: Envelope[];
  templates: Template[];
  labels: Label[];
  securityKeys: SecurityKey[];
  eventsBySecretId: Map<string, AccessEvent[]>;
  /** Makes the creation of secrets and envelopes idempotent. */
  idsByAccessToken: Map<string, string>;
  notificationListeners: Set<(notification: Notification) => void>;
}

export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function generateId(sizeBytes = 16) {
  return randomBytes(sizeBytes).toString('base64url');
}

export function createAccountRecord(email: string): AccountRecord {
  return {
    user: { id: generateId(), email, orgId: null, role: 'member' },
    organisation: null,
    secrets: [],
    deletedSecrets: [],
    envelopes: [],
    templates: [],
    labels: [],
    securityKeys: [],
    eventsBySecretId: new Map(),
    idsByAccessToken: new Map(),
    notificationListeners: new Set(),
  };
}

export function notifyOwner(account: AccountRecord, notification: Notification) {
  for (const listener of account.notificationListeners) listener(notification);
}

export function findItem<Item extends { id: string }>(items: Item[], id: string): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (item === undefined) throw new HttpError(404, 'not_found', 'Not found');
  return item;
}

export function removeItem(items: { id: string }[], id: string) {
  items.splice(items.indexOf(findItem(items, id)), 1);
}

export function getPage<Item extends { id: string }>(
  items: Item[],
  { cursor, limit }: PageQuery,
): Page<Item> {
  const startIndex = items.findIndex(({ id }) => id === cursor) + 1;
  const pageItems = items.slice(startIndex, startIndex + limit);
  const hasNextPage = startIndex + limit < items.length;
  return { items: pageItems, nextCursor: hasNextPage ? (pageItems.at(-1)?.id ?? null) : null };
}

export function assertPolicy(account: AccountRecord, subject: PolicySubject) {
  const [violation] = findPolicyViolations(account.organisation?.policy ?? null, subject);
  if (violation !== undefined) throw new HttpError(422, violation.code, violation.message);
}

export function formatTimeFromNow(offsetSeconds: number) {
  return new Date(Date.now() + offsetSeconds * 1000).toISOString();
}
