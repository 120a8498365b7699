import { getBody } from './api-client';
import { openSecret, type Proofs, type TestSecret } from './secrets';
import type { TestApi } from './test-api';

/** Returns the codes sent to the secret's `emailCheck` address, oldest first. */
export function listSentCodes(api: Pick<TestApi, 'mail'>, { secret }: TestSecret): string[] {
  return api.mail
    .getMessages()
    .filter((message) => message.to === secret.emailCheck)
    .flatMap((message) => /\d{6}/.exec(message.text) ?? []);
}

/** Opens the secret as far as the email check, and returns the newest code sent. */
export async function requestCode(
  api: Pick<TestApi, 'mail'>,
  secret: TestSecret,
  proofs?: Proofs,
): Promise<string> {
  getBody(await openSecret(secret, proofs), 200);
  const code = listSentCodes(api, secret).at(-1);
  if (code === undefined) throw new Error(`no code was sent to ${secret.secret.emailCheck}`);
  return code;
}

export function getWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}
