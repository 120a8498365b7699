import { beforeEach, expect, it } from 'vitest';
import { registerSecurityKey } from '../../test/accounts';
import { MINUTE_MS } from '../../test/durations';
import { createFileContent, releaseDownload } from '../../test/files';
import { createSecret, listResults, openSecret, type TestSecret } from '../../test/secrets';
import { useOnlyUser } from '../../test/stored-data';
import { useTestApi } from '../../test/test-api';

const api = useTestApi();
const owner = useOnlyUser(api);
let key: Awaited<ReturnType<typeof registerSecurityKey>>;
let secret: TestSecret;

beforeEach(async () => {
  key = await registerSecurityKey(api, owner);
  secret = await createSecret(owner, { requireKeyIds: [key.id], maxOpens: 5 });
});

async function requestOptions(target: TestSecret) {
  return (await openSecret(target)).body.assertionOptions;
}

async function createAssertion(target: TestSecret, { authenticator } = key) {
  return authenticator.createAssertion(await requestOptions(target));
}

it('releases for any one of requireKeyIds', async () => {
  const secondKey = await registerSecurityKey(api, owner);
  const target = await createSecret(owner, { requireKeyIds: [key.id, secondKey.id] });

  const response = await openSecret(target, {
    assertion: await createAssertion(target, secondKey),
  });

  expect(response.body.status).toBe('released');
});

it('denies a key of the owner that is not in requireKeyIds', async () => {
  const assertion = await createAssertion(secret, await registerSecurityKey(api, owner));

  await openSecret(secret, { assertion });

  expect(await listResults(secret)).toEqual(['denied_key']);
});

it('accepts a challenge once', async () => {
  const options = await requestOptions(secret);

  await openSecret(secret, { assertion: key.authenticator.createAssertion(options) });
  await openSecret(secret, { assertion: key.authenticator.createAssertion(options) });

  expect(await listResults(secret)).toEqual(['opened', 'denied_key']);
});

it('consumes a challenge on a failed assertion', async () => {
  const otherKey = await registerSecurityKey(api, owner);
  const options = await requestOptions(secret);

  await openSecret(secret, { assertion: otherKey.authenticator.createAssertion(options) });
  await openSecret(secret, { assertion: key.authenticator.createAssertion(options) });

  expect(await listResults(secret)).toEqual(['denied_key', 'denied_key']);
});

it('keeps a challenge valid while another recipient requests one', async () => {
  const assertion = await createAssertion(secret);

  await requestOptions(secret);

  expect((await openSecret(secret, { assertion })).body.status).toBe('released');
});

it('denies the challenge of another secret', async () => {
  const assertion = await createAssertion(await createSecret(owner, { requireKeyIds: [key.id] }));

  expect((await openSecret(secret, { assertion })).status).toBe(403);
});

it.each([
  [5 * MINUTE_MS - 1, 200],
  [5 * MINUTE_MS, 403],
])('answers an assertion after %i ms with %i', async (elapsedMs, expectedStatus) => {
  const assertion = await createAssertion(secret);

  api.clock.advance(elapsedMs);

  expect((await openSecret(secret, { assertion })).status).toBe(expectedStatus);
});

it('lets nobody pass once the only key is removed', async () => {
  await owner.request('DELETE', `/security-keys/${key.id}`);

  await openSecret(secret, { assertion: await createAssertion(secret) });

  expect(await listResults(secret)).toEqual(['denied_key']);
});

it.each([
  {},
  { response: null },
  { response: { clientDataJSON: '!' } },
  { response: { clientDataJSON: 'bnVsbA' } },
])('denies the malformed assertion %j', async (assertion) => {
  expect((await openSecret(secret, { assertion })).status).toBe(403);
});

it('does not accept a challenge as a download token', async () => {
  const file = await createSecret(owner, { requireKeyIds: [key.id], content: createFileContent() });
  const { challenge } = await requestOptions(file);

  expect((await releaseDownload({ ...file, downloadToken: challenge })).status).toBe(410);
});
