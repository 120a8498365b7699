import * as z from 'zod';
import { idSchema } from './fields';

/** The WebSocket close code for a missing, invalid or revoked session. */
export const UNAUTHORIZED_CLOSE_CODE = 4401;

/** The first and only message that a client sends on `/notifications`. */
export const subscribeMessageSchema = z.object({ sessionToken: z.string() });

export const notificationSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['secret', 'envelope']), id: idSchema }),
  // Sent after subscribing, after a bulk change, and whenever notifications may have been missed.
  z.object({ type: z.literal('refresh') }),
]);
export type Notification = z.infer<typeof notificationSchema>;
