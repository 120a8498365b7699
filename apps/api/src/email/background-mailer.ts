import type { FastifyInstance } from 'fastify';
import type { Mailer, MailMessage } from './mailer';

/**
 * Returns a function that sends a message without delaying or failing the current request.
 * A failure is logged, and closing `server` waits for the messages in progress.
 */
export function createBackgroundMailer(
  server: FastifyInstance,
  mailer: Mailer,
): (message: MailMessage) => void {
  const deliveries = new Set<Promise<void>>();
  server.addHook('onClose', () => Promise.all(deliveries));

  return (message) => {
    const delivery = mailer
      .sendMail(message)
      .catch((error: unknown) => server.log.error({ err: error }, 'sending mail failed'))
      .finally(() => deliveries.delete(delivery));
    deliveries.add(delivery);
  };
}
