import {
  createEnvelopeRequestSchema,
  getExpirySeconds,
  listEnvelopesQuerySchema,
  SECONDS_PER_DAY,
  SECONDS_PER_HOUR,
  type Envelope,
} from '@ebbkey/shared';
import type { AddOwnerRoute } from './router';
import { insertSecret } from './secrets';
import {
  assertPolicy,
  findItem,
  formatTimeFromNow,
  generateId,
  getPage,
  HttpError,
  notifyOwner,
  removeItem,
  type AccountRecord,
} from './store';

/** Decrypts to nothing: opening a response needs the access routes of the real API. */
const SEALED_LINK_KEY = generateId(80);

export function insertEnvelope(account: AccountRecord, fields: Partial<Envelope> = {}): Envelope {
  const envelope: Envelope = {
    id: generateId(),
    requestKind: 'password',
    note: '',
    state: 'open',
    deviceName: 'Firefox',
    expiresAt: formatTimeFromNow(7 * SECONDS_PER_DAY),
    createdAt: formatTimeFromNow(0),
    submittedAt: null,
    resultSettings: { expiryHours: 168, maxOpens: 3 },
    secret: null,
    ...fields,
  };
  account.envelopes.unshift(envelope);
  notifyOwner(account, { type: 'envelope', id: envelope.id });
  return envelope;
}

/** Stands in for a submitter's request, since this server has no submission routes. */
export function recordSubmission(account: AccountRecord, id: string) {
  Object.assign(findItem(account.envelopes, id), {
    state: 'submitted',
    submittedAt: formatTimeFromNow(0),
  });
  notifyOwner(account, { type: 'envelope', id });
}

function assertSubmitted(envelope: Envelope) {
  if (envelope.state !== 'submitted')
    throw new HttpError(409, 'wrong_state', 'This envelope has no pending response');
}

export function addEnvelopeRoutes(addRoute: AddOwnerRoute) {
  addRoute('POST', '/envelopes', ({ account, request, reply }) => {
    const body = createEnvelopeRequestSchema.parse(request.body);
    const existingId = account.idsByAccessToken.get(body.accessToken);
    if (existingId !== undefined) return findItem(account.envelopes, existingId);

    const { requestKind, note, deviceName, resultSettings } = body;
    const expirySeconds = getExpirySeconds(body, Date.now());
    assertPolicy(account, { expirySeconds });
    assertPolicy(account, {
      expirySeconds: resultSettings.expiryHours * SECONDS_PER_HOUR,
      maxOpens: resultSettings.maxOpens,
    });
    const expiresAt = formatTimeFromNow(expirySeconds);
    const envelope = insertEnvelope(account, {
      requestKind,
      note,
      deviceName,
      resultSettings,
      expiresAt,
    });
    account.idsByAccessToken.set(body.accessToken, envelope.id);
    reply.code(201);
    return envelope;
  });

  addRoute('GET', '/envelopes', ({ account, request }) => {
    const { state, ...pageQuery } = listEnvelopesQuerySchema.parse(request.query);
    return getPage(
      account.envelopes.filter((envelope) => state === undefined || envelope.state === state),
      pageQuery,
    );
  });

  addRoute('GET', '/envelopes/:id', ({ account, id }) => findItem(account.envelopes, id));

  addRoute('POST', '/envelopes/:id/approve', ({ account, id }) => {
    const envelope = findItem(account.envelopes, id);
    if (envelope.secret === null) {
      assertSubmitted(envelope);
      const { maxOpens } = envelope.resultSettings;
      envelope.state = 'approved';
      envelope.secret = {
        id: insertSecret(account, { maxOpens }).id,
        state: 'active',
        remainingOpens: maxOpens,
      };
    }
    return { secretId: envelope.secret.id, sealedLinkKey: SEALED_LINK_KEY };
  });

  addRoute('POST', '/envelopes/:id/reject', ({ account, id }) => {
    const envelope = findItem(account.envelopes, id);
    assertSubmitted(envelope);
    envelope.state = 'rejected';
    return envelope;
  });

  addRoute('DELETE', '/envelopes/:id', ({ account, id }) => removeItem(account.envelopes, id));
}
