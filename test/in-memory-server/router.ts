import type { FastifyReply, FastifyRequest, HTTPMethods } from 'fastify';
import type { AccountRecord } from './store';

export interface OwnerRequest {
  account: AccountRecord;
  /** The `:id` path parameter. */
  id: string;
  request: FastifyRequest;
  reply: FastifyReply;
}

/** Adds a route that needs a session. A handler that returns nothing answers 204. */
export type AddOwnerRoute = (
  method: HTTPMethods,
  url: string,
  handler: (ownerRequest: OwnerRequest) => unknown,
) => void;
