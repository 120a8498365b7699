import { beforeEach, describe, expect, it } from 'vitest';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../test/durations';
import { getWrongCode, listSentCodes, requestCode } from '../../test/email-codes';
import { countStatuses, runConcurrently, runInSequence } from '../../test/repetition';
import {
  createSecret,
  getSecret,
  openSecret,
  setSecretState,
  type TestSecret,
} from '../../test/secrets';
import { useOnlyUser } from '../../test/stored-data';
import { useTestApi } from '../../test/test-api';

const api = useTestApi();
const owner = useOnlyUser(api);
let secret: TestSecret;

beforeEach(async () => {
  api.mail.setRejecting(false);
  secret = await createSecret(owner, { emailCheck: owner.email, maxOpens: 5 });
});

function resendCodeAfter(elapsedMs: number): Promise<string> {
  api.clock.advance(elapsedMs);
  return requestCode(api, secret, { resendEmailCode: true });
}

/** Each from its own address, so that the rate limit plays no part. */
function sendWrongCodes(correctCode: string, count: number) {
  const emailCode = getWrongCode(correctCode);
  return runInSequence(count, (index) =>
    openSecret(secret, { emailCode }, { remoteAddress: `192.0.2.${index}` }),
  );
}

describe('sending', () => {
  it('sends a 6-digit code and answers with a masked address', async () => {
    const response = await openSecret(secret);

    expect(response.body).toEqual({
      status: 'proof_required',
      proofType: 'email',
      maskedEmail: 'u•••@example.test',
    });
    expect(listSentCodes(api, secret)).toHaveLength(1);
  });

  it('sends no second code while the first is usable', async () => {
    await openSecret(secret);
    api.clock.advance(MINUTE_MS);

    await openSecret(secret);

    expect(listSentCodes(api, secret)).toHaveLength(1);
  });

  it('sends a new code once the first has expired', async () => {
    await openSecret(secret);
    api.clock.advance(10 * MINUTE_MS);

    await openSecret(secret);

    expect(listSentCodes(api, secret)).toHaveLength(2);
  });

  it.each([
    [30 * SECOND_MS - 1, 1],
    [30 * SECOND_MS, 2],
  ])('on a resend after %i ms has sent %i in all', async (elapsedMs, expectedCount) => {
    await openSecret(secret);

    await resendCodeAfter(elapsedMs);

    expect(listSentCodes(api, secret)).toHaveLength(expectedCount);
  });

  it('sends the 11th code only an hour after the first', async () => {
    await runInSequence(10, () => resendCodeAfter(MINUTE_MS));

    await resendCodeAfter(HOUR_MS - 9 * MINUTE_MS - 1);
    const countWithinHour = listSentCodes(api, secret).length;
    await resendCodeAfter(1);

    expect([countWithinHour, listSentCodes(api, secret).length]).toEqual([10, 11]);
  });

  it('sends one code for simultaneous requests', async () => {
    await runConcurrently(10, () => openSecret(secret, { resendEmailCode: true }));

    expect(listSentCodes(api, secret)).toHaveLength(1);
  });

  it('returns 503 when the SMTP server refuses the message', async () => {
    api.mail.setRejecting(true);

    expect(await openSecret(secret)).toMatchObject({
      status: 503,
      body: { code: 'mail_unavailable' },
    });
  });

  it('sends at once on the retry after an SMTP failure', async () => {
    api.mail.setRejecting(true);
    await openSecret(secret);
    api.mail.setRejecting(false);

    await openSecret(secret);

    expect(listSentCodes(api, secret)).toHaveLength(1);
  });
});

describe('verifying', () => {
  it.each([
    [10 * MINUTE_MS - 1, 200],
    [10 * MINUTE_MS, 403],
  ])('answers the correct code after %i ms with %i', async (elapsedMs, expectedStatus) => {
    const emailCode = await requestCode(api, secret);

    api.clock.advance(elapsedMs);

    expect((await openSecret(secret, { emailCode })).status).toBe(expectedStatus);
  });

  it.each([
    [2, 200],
    [3, 403],
  ])('answers the correct code after %i wrong ones with %i', async (wrongCount, expectedStatus) => {
    const emailCode = await requestCode(api, secret);

    await sendWrongCodes(emailCode, wrongCount);

    expect((await openSecret(secret, { emailCode })).status).toBe(expectedStatus);
  });

  it('releases a one-time secret for the correct code', async () => {
    const oneTimeSecret = await createSecret(owner, { emailCheck: owner.email });

    const emailCode = await requestCode(api, oneTimeSecret);

    expect((await openSecret(oneTimeSecret, { emailCode })).body.status).toBe('released');
  });

  it('accepts a code once', async () => {
    const emailCode = await requestCode(api, secret);

    const responses = await runConcurrently(3, () => openSecret(secret, { emailCode }));

    expect(countStatuses(responses)).toEqual({ 200: 1, 403: 2 });
  });

  it('does not fall back to an older code once the newest is used', async () => {
    const olderCode = await requestCode(api, secret);
    await openSecret(secret, { emailCode: await resendCodeAfter(MINUTE_MS) });

    expect((await openSecret(secret, { emailCode: olderCode })).status).toBe(403);
  });

  it('denies the code of another secret with the same address', async () => {
    const otherSecret = await createSecret(owner, { emailCheck: owner.email });

    const emailCode = await requestCode(api, otherSecret);

    expect((await openSecret(secret, { emailCode })).status).toBe(403);
  });

  it.each([
    [14, { state: 'active', lockReason: null }],
    [15, { state: 'locked', lockReason: 'email_attempts' }],
  ])('after %i wrong codes across resends is %j', async (wrongCount, expectedState) => {
    await sendWrongCodes(await requestCode(api, secret), 3);

    await sendWrongCodes(await resendCodeAfter(MINUTE_MS), wrongCount - 3);

    expect(await getSecret(secret)).toMatchObject(expectedState);
  });

  it('resets the count of wrong codes when the owner unlocks', async () => {
    const emailCode = await requestCode(api, secret);
    await sendWrongCodes(emailCode, 15);

    await setSecretState(secret, 'active');
    await sendWrongCodes(emailCode, 1);

    expect((await getSecret(secret)).state).toBe('active');
  });
});
