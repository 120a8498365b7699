import { expect, it } from 'vitest';
import { registerSecurityKey } from '../../test/accounts';
import { useTestApi } from '../../test/test-api';
import { createAssertionOptions, verifyAssertion } from './key-assertions';

const api = useTestApi();

async function startAssertion() {
  const { id, authenticator } = await registerSecurityKey(api, await api.signIn());
  const { challenge } = await createAssertionOptions(api.dependencies, [id]);
  return {
    sign: (overrides = {}) => authenticator.createAssertion({ challenge }, overrides),
    verify: (assertion: Record<string, unknown>, overrides = {}) =>
      verifyAssertion(api.dependencies, { keyIds: [id], challenge, assertion, ...overrides }),
  };
}

it('accepts a signature without user verification', async () => {
  const { sign, verify } = await startAssertion();
  expect(await verify(sign())).toBe(true);
});

it('rejects a signature over another challenge', async () => {
  const { sign, verify } = await startAssertion();
  expect(await verify(sign(), { challenge: 'another-challenge' })).toBe(false);
});

it('rejects a signature made at another origin', async () => {
  const { sign, verify } = await startAssertion();
  expect(await verify(sign({ origin: 'https://other.example' }))).toBe(false);
});

it('rejects a registered key that is not in keyIds', async () => {
  const { sign, verify } = await startAssertion();
  const otherKey = await registerSecurityKey(api, await api.signIn());
  expect(await verify(sign(), { keyIds: [otherKey.id] })).toBe(false);
});

it('rejects a signature that does not match the signed data', async () => {
  const { sign, verify } = await startAssertion();
  const assertion = sign();
  assertion.response.signature = sign().response.signature;
  expect(await verify(assertion)).toBe(false);
});

it('rejects a signature count that went backwards', async () => {
  const { sign, verify } = await startAssertion();
  await verify(sign({ signatureCount: 0xffff_fff0 }));
  expect(await verify(sign({ signatureCount: 4 }))).toBe(false);
});

it('accepts a passkey whose signature count stays at zero', async () => {
  const { sign, verify } = await startAssertion();
  await verify(sign({ signatureCount: 0 }));
  expect(await verify(sign({ signatureCount: 0 }))).toBe(true);
});

it('returns false for a malformed response', async () => {
  const { sign, verify } = await startAssertion();
  expect(await verify({ ...sign(), response: null })).toBe(false);
});
