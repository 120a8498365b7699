import type { MailMessage } from './mailer';

/** The code is not in the subject, which lock screens show and mail servers log. */
export function createEmailCodeMessage(
  to: string,
  code: string,
  lifetimeMinutes: number,
): MailMessage {
  return {
    to,
    subject: 'Your Ebbkey code',
    text: [
      `Your code is ${code}`,
      `Enter it on the page where you are opening the secret. It works once, for ${lifetimeMinutes} minutes.`,
      'If you didn’t ask for it, someone else has the link. Keep the code to yourself and tell the person who sent you the link.',
    ].join('\n\n'),
  };
}
