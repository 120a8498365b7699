import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ciphertexts } from '../../src/db/schema/ciphertexts';
import { HOUR_MS, MINUTE_MS } from '../durations';
import { createFileContent, releaseDownload } from '../files';
import { createSecret, listEvents, openSecret, type TestSecret } from '../secrets';
import { useTestApi, type TestUser } from '../test-api';
import {
  applyDeletion,
  applyOpen,
  applyStateChange,
  createModel,
  getModelState,
  type SecretModel,
} from './secret-model';

const PIN = '4821';
const api = useTestApi();

const createArbitrary = fc.record({
  type: fc.constant('create'),
  maxOpens: fc.constantFrom(1, 3, 100),
  expiresInSeconds: fc.constantFrom(300, 3600, 86_400),
  hasPin: fc.boolean(),
  isFile: fc.boolean(),
});
const secretIndex = fc.nat(5);
const openArbitrary = fc.record({
  type: fc.constant('open'),
  secretIndex,
  ip: fc.constantFrom('192.0.2.1', '192.0.2.2'),
  isPinCorrect: fc.boolean(),
  repeatCount: fc.constantFrom(1, 2, 4, 6),
});
const commandArbitrary = fc.oneof(
  createArbitrary,
  { arbitrary: openArbitrary, weight: 6 },
  {
    arbitrary: fc.record({
      type: fc.constant('set_state'),
      secretIndex,
      state: fc.constantFrom('active', 'locked'),
    }),
    weight: 3,
  },
  fc.record({ type: fc.constant('delete'), secretIndex }),
  {
    arbitrary: fc.record({
      type: fc.constant('advance_clock'),
      durationMs: fc.constantFrom(1, 5 * MINUTE_MS - 1, 5 * MINUTE_MS, HOUR_MS),
    }),
    weight: 2,
  },
  fc.record({ type: fc.constant('run_job') }),
);
type Command = typeof commandArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

interface Entry {
  secret: TestSecret;
  model: SecretModel;
}

/** Opens a secret of any type, and returns the status of the last request. */
async function openFully(secret: TestSecret, pin: string, remoteAddress: string): Promise<number> {
  const { status, body } = await openSecret(secret, { pin }, { remoteAddress });
  if (body.status !== 'download_ready') return status;
  return (await releaseDownload({ ...secret, ...body }, { remoteAddress })).status;
}

async function runCommand(owner: TestUser, entries: Entry[], command: Command): Promise<void> {
  const nowMs = api.clock.now().getTime();
  switch (command.type) {
    case 'create': {
      const { maxOpens, expiresInSeconds, hasPin, isFile } = command;
      const pin = hasPin ? PIN : undefined;
      const content = isFile ? createFileContent() : undefined;
      entries.push({
        secret: await createSecret(owner, { maxOpens, expiresInSeconds, pin, content }),
        model: createModel({ maxOpens, hasPin, expiresAtMs: nowMs + expiresInSeconds * 1000 }),
      });
      return;
    }
    case 'advance_clock':
      return api.clock.advance(command.durationMs);
    case 'run_job':
      for (const { model } of entries) model.hasCiphertext &&= nowMs < model.expiresAtMs;
      return api.runExpiryJob();
  }

  const { secret, model } = entries[command.secretIndex % entries.length] as Entry;
  const path = `/secrets/${secret.id}`;
  switch (command.type) {
    case 'open':
      for (let count = 0; count < command.repeatCount; count += 1) {
        const status = await openFully(secret, command.isPinCorrect ? PIN : '0000', command.ip);
        expect(status).toBe(applyOpen(model, nowMs, command.ip, command.isPinCorrect));
      }
      return;
    case 'set_state': {
      const { status } = await owner.request('PATCH', path, { state: command.state });
      return expect(status).toBe(applyStateChange(model, nowMs, command.state));
    }
    case 'delete':
      return expect((await owner.request('DELETE', path)).status).toBe(applyDeletion(model));
  }
}

async function assertMatchesModel(owner: TestUser, entries: Entry[]): Promise<void> {
  const { items } = (await owner.request('GET', '/secrets')).body;
  const ciphertextRows = await api.database.select({ id: ciphertexts.secretId }).from(ciphertexts);

  for (const { secret, model } of entries) {
    const state = getModelState(model, api.clock.now().getTime());
    const lockReason = state === 'locked' ? model.lockReason : null;
    expect(items.filter(({ id }: TestSecret) => id === secret.id)).toMatchObject(
      model.isDeleted ? [] : [{ state, lockReason, openCount: model.openCount }],
    );
    expect(ciphertextRows.some(({ id }) => id === secret.id)).toBe(model.hasCiphertext);
    const events = (await listEvents(secret)).reverse();
    expect(events.map(({ at, ip, result }) => ({ atMs: Date.parse(at), ip, result }))).toEqual(
      model.log,
    );
  }
}

it(
  'matches the model after every step of random command sequences',
  { timeout: 300_000 },
  async () => {
    const commandsArbitrary = fc.array(commandArbitrary, { maxLength: 30, size: 'max' });
    const reachedOutcomes = new Set<string | null>();

    await fc.assert(
      fc.asyncProperty(createArbitrary, commandsArbitrary, async (firstCommand, commands) => {
        const owner = await api.signIn();
        const entries: Entry[] = [];
        for (const command of [firstCommand, ...commands]) {
          await runCommand(owner, entries, command);
          await assertMatchesModel(owner, entries);
          for (const { model } of entries) {
            reachedOutcomes
              .add(getModelState(model, api.clock.now().getTime()))
              .add(model.lockReason);
            for (const { result } of model.log) reachedOutcomes.add(result);
          }
        }
      }),
      { seed: 20_270_107, numRuns: 25 },
    );

    // Guards against generators that no longer reach the interesting cases.
    expect([...reachedOutcomes]).toEqual(
      expect.arrayContaining(['exhausted', 'expired', 'owner', 'pin_attempts', 'denied_rate']),
    );
  },
);
