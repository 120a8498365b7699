import type { AccessResult } from '@ebbkey/shared';
import type { AccessSnapshot, CiphertextRow } from '../db/access-snapshot';
import type { AccessWrite, ProofChange } from '../db/access-writes';
import type { ApiDependencies } from '../dependencies';
import type { ClientAddress } from '../http/client-address';

/** The input of every access check. */
export interface AccessContext extends AccessSnapshot {
  dependencies: ApiDependencies;
  address: ClientAddress;
  now: Date;
}

export interface Denial {
  denial: 'gone' | 'access_denied';
  write: AccessWrite | null;
}

export interface Answer<Response> {
  response: Response;
  write: AccessWrite | null;
  /** Runs after `write` has committed and before the response is sent. */
  afterCommit?: () => Promise<void>;
}

/** How a request ends. The client learns of it only after `write`, if any, has committed. */
export type Decision<Response> = Denial | Answer<Response>;

/** The result of a proof check that passed. */
export interface AcceptedProof {
  /** The changes that make the proof single-use. They are stored only if step 8 is reached. */
  consumption: ProofChange[];
}

export function denyAccess(result: AccessResult, write: AccessWrite = {}): Denial {
  return { denial: 'access_denied', write: { ...write, result } };
}

/** For the steps after step 2, which only a secret with ciphertext passes. */
export function getCiphertext({ secret, ciphertext }: AccessContext): CiphertextRow {
  if (ciphertext === null) throw new Error(`a secret in state "${secret.state}" has no ciphertext`);
  return ciphertext;
}
