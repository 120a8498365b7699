import {
  SECONDS_PER_MINUTE,
  type OpenRequest,
  type ProofRequired,
  type WebAuthnJson,
} from '@ebbkey/shared';
import { decodeClientDataJSON } from '@simplewebauthn/server/helpers';
import * as z from 'zod';
import { createAssertionOptions, verifyAssertion } from '../auth/key-assertions';
import {
  denyAccess,
  type AcceptedProof,
  type AccessContext,
  type Answer,
  type Decision,
} from './decision';
import { acceptToken, issueToken } from './recipient-tokens';

const CHALLENGE_LIFETIME_SECONDS = 5 * SECONDS_PER_MINUTE;

const assertionSchema = z.object({ response: z.object({ clientDataJSON: z.string() }) });

/**
 * Verification advances the key's signature counter, so it succeeds only once. A request that is
 * decided again after a version conflict finds its own assertion object here.
 */
const verifiedAssertions = new WeakSet<WebAuthnJson>();

/** Step 7. */
export async function checkSecurityKey(
  context: AccessContext,
  { assertion }: OpenRequest,
): Promise<Decision<ProofRequired> | AcceptedProof> {
  const keyIds = context.secret.requireKeyIds;
  if (keyIds.length === 0) return { consumption: [] };
  if (assertion === undefined) return issueChallenge(context);

  const challenge = readChallenge(assertion);
  if (challenge === null) return denyAccess('denied_key');
  const acceptedChallenge = await acceptToken(context, 'key_challenge', challenge);
  if (acceptedChallenge === null) return denyAccess('denied_key');

  const isVerified =
    verifiedAssertions.has(assertion) ||
    (await verifyAssertion(context.dependencies, { keyIds, challenge, assertion }));
  if (!isVerified) return denyAccess('denied_key', { proofChanges: acceptedChallenge.consumption });
  verifiedAssertions.add(assertion);
  return acceptedChallenge;
}

async function issueChallenge(context: AccessContext): Promise<Answer<ProofRequired>> {
  const { dependencies, secret } = context;
  const assertionOptions = await createAssertionOptions(dependencies, secret.requireKeyIds);
  const { challenge } = assertionOptions;
  return {
    response: { status: 'proof_required', proofType: 'key', assertionOptions },
    write: {
      proofChanges: [issueToken(context, 'key_challenge', challenge, CHALLENGE_LIFETIME_SECONDS)],
    },
  };
}

/** Returns the challenge that `assertion` claims to sign, or `null` if it is malformed. */
function readChallenge(assertion: WebAuthnJson): string | null {
  try {
    const { clientDataJSON } = assertionSchema.parse(assertion).response;
    return z.string().parse(decodeClientDataJSON(clientDataJSON).challenge);
  } catch {
    return null;
  }
}
