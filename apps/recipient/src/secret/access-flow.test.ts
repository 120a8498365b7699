import { ApiError, createNetworkError, type SecretOpener } from '@ebbkey/client/open';
import type { ProofRequired } from '@ebbkey/shared';
import { ACCESS_DENIAL, GONE_DENIAL } from '@ebbkey/shared/core';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { describe, expect, it, vi } from 'vitest';
import { createAccessFlow, type AccessStep } from './access-flow';

const ACCESS_DENIED = new ApiError(403, ACCESS_DENIAL.code, ACCESS_DENIAL.message);
const GONE = new ApiError(410, GONE_DENIAL.code, GONE_DENIAL.message);
const PROOF_REQUIRED: ProofRequired = { status: 'proof_required', proofType: 'email' };

function createTestFlow() {
  const opener = {
    checkAccess: vi.fn<SecretOpener['checkAccess']>().mockRejectedValue(GONE),
    openSecret: vi.fn<SecretOpener['openSecret']>().mockResolvedValue(PROOF_REQUIRED),
  };
  const steps: AccessStep[] = [];
  const flow = createAccessFlow(opener, {
    onRequestStart: vi.fn(),
    onStep: (step) => steps.push(step),
  });
  return { flow, opener, steps };
}

describe('createAccessFlow', () => {
  it('sends every earlier proof with a new one', async () => {
    const { flow, opener } = createTestFlow();
    flow.openSecret({ pin: '4821' });
    await flushPromises();
    flow.openSecret({ emailCode: '123456' });

    expect(opener.openSecret).toHaveBeenLastCalledWith({ pin: '4821', emailCode: '123456' });
  });

  it.each([
    ['pin', { pin: '4821' }, {}],
    ['emailCode', { pin: '4821', emailCode: '123456' }, { pin: '4821' }],
    ['assertion', { emailCode: '123456', assertion: {} }, { emailCode: '123456' }],
  ])('retries without a denied %s', async (_proofName, proofs, expectedProofs) => {
    const { flow, opener } = createTestFlow();
    opener.openSecret.mockRejectedValueOnce(ACCESS_DENIED);
    flow.openSecret(proofs);
    await flushPromises();
    flow.retryRequest();

    expect(opener.openSecret).toHaveBeenLastCalledWith(expectedProofs);
  });

  it('retries the same request after a network error', async () => {
    const { flow, opener } = createTestFlow();
    opener.openSecret.mockRejectedValueOnce(createNetworkError());
    flow.openSecret({ pin: '4821', resendEmailCode: true });
    await flushPromises();
    flow.retryRequest();

    expect(opener.openSecret).toHaveBeenNthCalledWith(2, { pin: '4821', resendEmailCode: true });
  });

  it('omits resendEmailCode from the request after a resend', async () => {
    const { flow, opener } = createTestFlow();
    flow.openSecret({ resendEmailCode: true });
    await flushPromises();
    flow.openSecret({ emailCode: '123456' });

    expect(opener.openSecret).toHaveBeenLastCalledWith({ emailCode: '123456' });
  });

  it('retries a failed check without requesting an open', async () => {
    const { flow, opener } = createTestFlow();
    opener.checkAccess.mockRejectedValueOnce(createNetworkError());
    flow.checkAccess();
    await flushPromises();
    flow.retryRequest();

    expect(opener.checkAccess).toHaveBeenCalledTimes(2);
    expect(opener.openSecret).not.toHaveBeenCalled();
  });

  it('ignores a check response that arrives after an open was requested', async () => {
    const { flow, steps } = createTestFlow();
    flow.checkAccess();
    flow.openSecret();
    await flushPromises();

    expect(steps).toEqual([PROOF_REQUIRED]);
  });

  it('ignores a second open while the first is in flight', () => {
    const { flow, opener } = createTestFlow();
    flow.openSecret();
    flow.openSecret();

    expect(opener.openSecret).toHaveBeenCalledOnce();
  });
});
