import { randomUUID } from 'node:crypto';
import {
  createClient,
  createSecretFormValues,
  type ClientPlatform,
  type SecretFormValues,
} from '@ebbkey/client';
import { createTestPlatform, signInClient } from '../support/client-platform';

export async function createTestDevice(origin: string, accountName: string = randomUUID()) {
  const platform = createTestPlatform(origin);
  return { platform, accountName, ...(await signInClient(platform, accountName)) };
}

export async function restartClient(platform: ClientPlatform) {
  const client = createClient(platform);
  await client.restoreState();
  return client;
}

export function createTextValues(change: Partial<SecretFormValues> = {}): SecretFormValues {
  return { ...createSecretFormValues('text', null), text: 'correct horse', ...change };
}
