import type { Secret } from '@ebbkey/shared';

export const NOW_MS = Date.parse('2027-07-01T07:00:00Z');

export function createTestSecret(fields: Partial<Secret> = {}): Secret {
  return {
    id: 'q3Jx0mT1c9VwZ8aLk2PdRg',
    type: 'text',
    title: null,
    state: 'active',
    lockReason: null,
    openCount: 0,
    maxOpens: 1,
    expiresAt: '2027-07-02T06:00:00.000Z',
    createdAt: '2027-07-01T06:00:00.000Z',
    lastOpenedAt: null,
    sizeBytes: 272,
    hasPin: false,
    emailCheck: null,
    requireKeyIds: [],
    ipAllow: [],
    labelIds: [],
    ...fields,
  };
}

/** A promise that the test resolves, to control the order in which responses arrive. */
export function createDeferred<Value>() {
  let resolve!: (value: Value) => void;
  const promise = new Promise<Value>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}
