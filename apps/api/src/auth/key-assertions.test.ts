import { expect, it } from 'vitest';
import { registerSecurityKey } from '../../test/accounts';
import { useTestApi } from '../../test/test-api';
import { createAssertionOptions, verifyAssertion } from './key-assertions';

const api = useTestApi();

async function startAssertion() {
  const { id, authenticator } = await registerSecurityKey(api, await api.signIn());
  const { challenge } = await createAssertionOptions(api.dependencies, [id]);
  return {
    signChallenge: (overrides = {}) => authenticator.createAssertion({ challenge }, overrides),
    verifyResponse: (assertion: Record<string, unknown>, overrides = {}) =>
      verifyAssertion(api.dependencies, { keyIds: [id], challenge, assertion, ...overrides }),
  };
}

it('accepts a signature without user verification', async () => {
  const { signChallenge, verifyResponse } = await startAssertion();
  expect(await verifyResponse(signChallenge())).toBe(true);
});

it('rejects a signature over another challenge', async () => {
  const { signChallenge, verifyResponse } = await startAssertion();
  expect(await verifyResponse(signChallenge(), { challenge: 'another-challenge' })).toBe(false);
});

it('rejects a signature made at another origin', async () => {
  const { signChallenge, verifyResponse } = await startAssertion();
  expect(await verifyResponse(signChallenge({ origin: 'https://other.example' }))).toBe(false);
});

it('rejects a registered key that is not in keyIds', async () => {
  const { signChallenge, verifyResponse } = await startAssertion();
  const otherKey = await registerSecurityKey(api, await api.signIn());
  expect(await verifyResponse(signChallenge(), { keyIds: [otherKey.id] })).toBe(false);
});

it('rejects a signature that does not match the signed data', async () => {
  const { signChallenge, verifyResponse } = await startAssertion();
  const assertion = signChallenge();
  assertion.response.signature = signChallenge().response.signature;
  expect(await verifyResponse(assertion)).toBe(false);
});

it('rejects a signature count that went backwards', async () => {
  const { signChallenge, verifyResponse } = await startAssertion();
  await verifyResponse(signChallenge({ signatureCount: 0xffff_fff0 }));
  expect(await verifyResponse(signChallenge({ signatureCount: 4 }))).toBe(false);
});

it('accepts a passkey whose signature count stays at zero', async () => {
  const { signChallenge, verifyResponse } = await startAssertion();
  await verifyResponse(signChallenge({ signatureCount: 0 }));
  expect(await verifyResponse(signChallenge({ signatureCount: 0 }))).toBe(true);
});

it('returns false for a malformed response', async () => {
  const { signChallenge, verifyResponse } = await startAssertion();
  expect(await verifyResponse({ ...signChallenge(), response: null })).toBe(false);
});
