// Each test changes the secret between a request's read and its write, as another process could.
import { expect, it } from 'vitest';
import { registerSecurityKey } from '../../test/accounts';
import { listSentCodes } from '../../test/email-codes';
import { createFileContent, releaseDownload, startDownload } from '../../test/files';
import { createSecret, listResults, openSecret, type TestSecret } from '../../test/secrets';
import { countBlockedQueries, useOnlyUser } from '../../test/stored-data';
import { useTestApi, type TestResponse } from '../../test/test-api';
import { runTransaction } from '../db/database';
import { lockSecret, unlockSecret } from '../db/secret-locks';

const api = useTestApi();
const owner = useOnlyUser(api);

/** Commits `changes` once the request has read the old state and waits for the row lock. */
async function sendDuringChanges(
  { id }: TestSecret,
  changes: (typeof lockSecret)[],
  sendRequest: () => Promise<TestResponse>,
): Promise<TestResponse> {
  const { pendingResponse } = await runTransaction(api.database, async (transaction) => {
    for (const applyChange of changes) {
      await applyChange(transaction, { id, ownerId: owner.id }, api.clock.now());
    }
    const pendingResponse = sendRequest();
    await expect.poll(() => countBlockedQueries(api)).toBe(1);
    return { pendingResponse };
  });
  return pendingResponse;
}

it('denies an open that read the secret before it was locked', async () => {
  const secret = await createSecret(owner);

  const response = await sendDuringChanges(secret, [lockSecret], () => openSecret(secret));

  expect(response.status).toBe(403);
  expect(await listResults(secret)).toEqual(['denied_state']);
});

it('denies a release that read the secret before it was locked', async () => {
  const secret = await createSecret(owner, { content: createFileContent() });
  const download = await startDownload(secret);

  const response = await sendDuringChanges(secret, [lockSecret], () => releaseDownload(download));

  expect(response.status).toBe(403);
});

it('does not confirm a correct PIN by asking for the next proof after a lock', async () => {
  const proofs = { pin: '4821' };
  const secret = await createSecret(owner, { ...proofs, emailCheck: owner.email });
  await openSecret(secret, proofs);

  const response = await sendDuringChanges(secret, [lockSecret], () => openSecret(secret, proofs));

  expect(response.status).toBe(403);
});

it('sends no email for a write that did not commit', async () => {
  const secret = await createSecret(owner, { emailCheck: owner.email });

  await sendDuringChanges(secret, [lockSecret], () => openSecret(secret));

  expect(listSentCodes(api, secret)).toEqual([]);
});

it('accepts a security key’s assertion when the request is decided again', async () => {
  const { id, authenticator } = await registerSecurityKey(api, owner);
  const secret = await createSecret(owner, { requireKeyIds: [id] });
  const assertion = authenticator.createAssertion((await openSecret(secret)).body.assertionOptions);

  await sendDuringChanges(secret, [lockSecret, unlockSecret], () =>
    openSecret(secret, { assertion }),
  );

  expect(await listResults(secret)).toEqual(['opened']);
});
