import { idSchema } from '@ebbkey/shared';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import type { OwnedId } from '../db/secrets';
import { createGoneError } from '../http/http-error';
import { getSession } from '../http/request-guard';

export type RequestWithId = FastifyRequest & { params: { id: string } };

/** Pairs the `:id` in the path with the caller, so that no query reaches another user's row. */
export function getOwnedId(request: RequestWithId): OwnedId {
  return { id: request.params.id, ownerId: getSession(request).userId };
}

/** For routes without a session. Read the id with {@link getLinkId}. */
export const linkParamsSchema = z.object({ id: z.string() });

/** @throws HttpError 410 for a malformed id, which to a recipient is one more unknown link. */
export function getLinkId({ params }: RequestWithId): string {
  if (!idSchema.safeParse(params.id).success) throw createGoneError();
  return params.id;
}
