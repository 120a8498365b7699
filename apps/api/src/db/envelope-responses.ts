// Each transition is conditional on the envelope's current state, so of two simultaneous requests
// one takes effect and the other does nothing.
import {
  SECONDS_PER_HOUR,
  SECRET_TYPE_BY_REQUEST_KIND,
  type ApproveEnvelopeResponse,
  type EnvelopeState,
} from '@ebbkey/shared';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { addSeconds } from '../clock';
import { generateId } from '../tokens';
import { deleteCiphertexts, type ReceivedBody } from './ciphertexts';
import { runTransaction, type Database, type Queryable } from './database';
import { isOwnedEnvelope, type EnvelopeRow } from './envelopes';
import { attachFile } from './files';
import { notifyEnvelopeChange, notifySecretChange } from './notifications';
import { ciphertexts } from './schema/ciphertexts';
import { envelopes } from './schema/envelopes';
import { secrets } from './schema/secrets';
import { selectOwnerOrgId } from './secret-insertion';
import type { OwnedId } from './secrets';
import { hasCurrentState } from './states';

const RESPONSE_SECRET_TITLE = 'Envelope response';

export type NewResponse = ReceivedBody & {
  header: string;
  sealedLinkKey: string;
  submitterIp: string;
  secretAccessTokenHash: Buffer;
};

/** Returns whether the envelope was open and now holds `response`. */
export function insertResponse(
  database: Database,
  ownedId: OwnedId,
  response: NewResponse,
  now: Date,
): Promise<boolean> {
  const { secretAccessTokenHash, fileId, ...ciphertext } = response;
  return runTransaction(database, async (transaction) => {
    const changes = { state: 'submitted', submittedAt: now, secretAccessTokenHash } as const;
    if ((await updateEnvelope(transaction, ownedId, 'open', changes, now)) === null) return false;

    const ciphertextId = generateId();
    await transaction
      .insert(ciphertexts)
      .values({ ...ciphertext, id: ciphertextId, envelopeId: ownedId.id });
    if (fileId !== null) await attachFile(transaction, { ...ciphertext, fileId, ciphertextId });
    return true;
  });
}

/** Turns a submitted response into a secret. */
export function approveResponse(database: Database, ownedId: OwnedId, now: Date): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const changes = { state: 'approved' } as const;
    const envelope = await updateEnvelope(transaction, ownedId, 'submitted', changes, now);
    if (envelope === null) return;

    const isResponse = eq(ciphertexts.envelopeId, envelope.id);
    const [response] = await transaction
      .select({ sizeBytes: ciphertexts.sizeBytes })
      .from(ciphertexts)
      .where(isResponse);
    if (response === undefined || envelope.secretAccessTokenHash === null) {
      throw new Error('an envelope in state "submitted" has no response');
    }

    const secretId = generateId();
    await transaction
      .insert(secrets)
      .values({
        id: secretId,
        ownerId: envelope.ownerId,
        orgId: selectOwnerOrgId(envelope.ownerId),
        envelopeId: envelope.id,
        type: SECRET_TYPE_BY_REQUEST_KIND[envelope.requestKind],
        title: RESPONSE_SECRET_TITLE,
        sizeBytes: response.sizeBytes,
        accessTokenHash: envelope.secretAccessTokenHash,
        maxOpens: envelope.resultMaxOpens,
        createdAt: now,
        expiresAt: addSeconds(now, envelope.resultExpiryHours * SECONDS_PER_HOUR),
      })
      .returning({ notification: notifySecretChange(secrets) });
    await transaction.update(ciphertexts).set({ secretId, envelopeId: null }).where(isResponse);
  });
}

/** Destroys a submitted response. */
export function rejectResponse(database: Database, ownedId: OwnedId, now: Date): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const changes = { state: 'rejected' } as const;
    const envelope = await updateEnvelope(transaction, ownedId, 'submitted', changes, now);
    if (envelope !== null)
      await transaction.execute(deleteCiphertexts('envelopeId', [envelope.id]));
  });
}

/** Returns `null` unless the envelope is approved and its secret can still be opened or unlocked. */
export async function findApproval(
  database: Queryable,
  { id, ownerId }: OwnedId,
  now: Date,
): Promise<ApproveEnvelopeResponse | null> {
  const [row] = await database
    .select({ secretId: secrets.id, sealedLinkKey: ciphertexts.sealedLinkKey })
    .from(secrets)
    .innerJoin(ciphertexts, eq(ciphertexts.secretId, secrets.id))
    .where(
      and(
        eq(secrets.envelopeId, id),
        eq(secrets.ownerId, ownerId),
        hasCurrentState(secrets, ['active', 'locked'], now),
      ),
    );
  return row?.sealedLinkKey ? { secretId: row.secretId, sealedLinkKey: row.sealedLinkKey } : null;
}

async function updateEnvelope(
  transaction: Queryable,
  ownedId: OwnedId,
  expectedState: EnvelopeState,
  changes: Partial<EnvelopeRow>,
  now: Date,
): Promise<EnvelopeRow | null> {
  const [row] = await transaction
    .update(envelopes)
    .set(changes)
    .where(and(isOwnedEnvelope(ownedId), hasCurrentState(envelopes, [expectedState], now)))
    .returning({
      ...getTableColumns(envelopes),
      notification: notifyEnvelopeChange(envelopes),
    });
  return row ?? null;
}
