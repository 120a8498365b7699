import { expect, it } from 'vitest';
import { runInSequence } from '../../test/repetition';
import {
  createSecret,
  getSecret,
  listResults,
  openSecret,
  setSecretState,
  type TestSecret,
} from '../../test/secrets';
import { useOnlyUser } from '../../test/stored-data';
import { useTestApi } from '../../test/test-api';

const pin = '4821';
const api = useTestApi();
const owner = useOnlyUser(api);

/** Each from its own address, so that the rate limit plays no part. */
function sendWrongPins(secret: TestSecret, count: number) {
  return runInSequence(count, (index) =>
    openSecret(secret, { pin: '0000' }, { remoteAddress: `192.0.2.${index}` }),
  );
}

it('asks for a missing PIN without logging an event', async () => {
  const secret = await createSecret(owner, { pin });

  expect((await openSecret(secret)).body).toEqual({ status: 'proof_required', proofType: 'pin' });
  expect(await listResults(secret)).toEqual([]);
});

it('releases for the correct PIN after 4 wrong ones', async () => {
  const secret = await createSecret(owner, { pin });
  await sendWrongPins(secret, 4);

  expect((await openSecret(secret, { pin })).body.status).toBe('released');
});

it('acceptance check 4: locks on the 5th wrong PIN, with 5 denied_pin events', async () => {
  const secret = await createSecret(owner, { pin });

  await sendWrongPins(secret, 5);

  expect(await getSecret(secret)).toMatchObject({ state: 'locked', lockReason: 'pin_attempts' });
  expect(await listResults(secret)).toEqual(Array(5).fill('denied_pin'));
});

it('denies the correct PIN after 5 wrong ones', async () => {
  const secret = await createSecret(owner, { pin });
  await sendWrongPins(secret, 5);

  expect((await openSecret(secret, { pin })).status).toBe(403);
});

it('keeps counting wrong PINs across a successful open', async () => {
  const secret = await createSecret(owner, { pin, maxOpens: 2 });
  await sendWrongPins(secret, 4);
  await openSecret(secret, { pin });

  await sendWrongPins(secret, 1);

  expect((await getSecret(secret)).state).toBe('locked');
});

it('resets the count when the owner unlocks', async () => {
  const secret = await createSecret(owner, { pin });
  await sendWrongPins(secret, 5);

  await setSecretState(secret, 'active');
  await sendWrongPins(secret, 4);

  expect((await getSecret(secret)).state).toBe('active');
});

it('keeps the reason pin_attempts when the owner also locks', async () => {
  const secret = await createSecret(owner, { pin });
  await sendWrongPins(secret, 5);

  expect((await setSecretState(secret, 'locked')).lockReason).toBe('pin_attempts');
});
