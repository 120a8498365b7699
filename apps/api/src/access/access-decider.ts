import { readAccessSnapshot } from '../db/access-snapshot';
import { commitAccessWrite } from '../db/access-writes';
import type { ApiDependencies } from '../dependencies';
import type { ClientAddress } from '../http/client-address';
import {
  createAccessDeniedError,
  createGoneError,
  createUnavailableError,
} from '../http/http-error';
import type { AccessContext, Decision } from './decision';
import { createKeyedQueue } from './keyed-queue';
import { UNKNOWN_LINK_DENIAL } from './link-checks';

/** Each conflict is another request's progress, so only a flood on one secret reaches this. */
const MAX_CONFLICT_COUNT = 200;

export interface AccessRequest {
  secretId: string;
  /** The access token or download token. The checks verify its kind and its expiry. */
  token: string;
  address: ClientAddress;
}

type Checks<Response> = (
  context: AccessContext,
) => Decision<Response> | Promise<Decision<Response>>;

/** @throws HttpError 410 or 403 if the checks deny the request. */
export type AccessDecider = <Response>(
  request: AccessRequest,
  runChecks: Checks<Response>,
) => Promise<Response>;

export function createAccessDecider(dependencies: ApiDependencies): AccessDecider {
  // Correctness rests on the version condition alone. Queueing by secret avoids conflicts within
  // this process, so that a flood on one secret occupies one pool connection instead of all.
  const enqueue = createKeyedQueue();

  return async function decideAccess(request, runChecks) {
    const decision = await enqueue(request.secretId, () =>
      commitDecision(dependencies, request, runChecks),
    );
    if ('denial' in decision) {
      throw decision.denial === 'gone' ? createGoneError() : createAccessDeniedError();
    }
    await decision.afterCommit?.();
    return decision.response;
  };
}

/** Reads, decides and writes, and starts again if the secret changed between read and write. */
async function commitDecision<Response>(
  dependencies: ApiDependencies,
  { secretId, token, address }: AccessRequest,
  runChecks: Checks<Response>,
): Promise<Decision<Response>> {
  const { database, clock } = dependencies;
  for (let conflictCount = 0; conflictCount < MAX_CONFLICT_COUNT; conflictCount += 1) {
    const snapshot = await readAccessSnapshot(
      database,
      { secretId, token, ...address },
      clock.now(),
    );
    if (snapshot === null) return UNKNOWN_LINK_DENIAL;

    // The read may have waited for a connection, so expiry is judged by the time after it.
    const context = { dependencies, address, now: clock.now(), ...snapshot };
    const decision = await runChecks(context);
    if (decision.write === null) return decision;
    if (await commitAccessWrite(database, context, decision.write)) return decision;
  }
  throw createUnavailableError();
}
