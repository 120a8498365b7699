// A secret or envelope past `expiresAt` is expired whether or not the expiry job has stored that.
import type { EnvelopeState, SecretState } from '@ebbkey/shared';
import { sql, type SQL } from 'drizzle-orm';
import { envelopes } from './schema/envelopes';
import { secrets } from './schema/secrets';

/** The states that can still expire. The others are final. */
const LIVE_SECRET_STATES: SecretState[] = ['active', 'locked'];
const LIVE_ENVELOPE_STATES: EnvelopeState[] = ['open', 'submitted'];
const LIVE_STATES = [...LIVE_SECRET_STATES, ...LIVE_ENVELOPE_STATES];

export const hasLiveSecretState = sql`${secrets.state} in ${LIVE_SECRET_STATES}`;
export const hasLiveEnvelopeState = sql`${envelopes.state} in ${LIVE_ENVELOPE_STATES}`;

export function getCurrentState<State extends SecretState | EnvelopeState>(
  { state, expiresAt }: { state: State; expiresAt: Date },
  now: Date,
): State | 'expired' {
  return LIVE_STATES.includes(state) && expiresAt <= now ? 'expired' : state;
}

/** The SQL condition that {@link getCurrentState} is one of `states`. */
export function hasCurrentState<Table extends typeof secrets | typeof envelopes>(
  { state, expiresAt }: Table,
  states: Table['$inferSelect']['state'][],
  now: Date,
): SQL {
  const isExpired = sql`${state} in ${LIVE_STATES} and ${expiresAt} <= ${now}`;
  return sql`(case when ${isExpired} then 'expired' else ${state} end) in ${states}`;
}
