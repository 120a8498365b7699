import type { MailMessage } from './mailer';

/** Generic by design: it names neither the envelope nor its note. */
export function createEnvelopeResponseMessage(to: string): MailMessage {
  return {
    to,
    subject: 'An envelope has a response',
    text: 'Someone has responded to one of your envelopes. To approve or reject the response, open Ebbkey on the device where you created the envelope.',
  };
}
