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
  // Plain comparisons instead of CASE, so that the planner can estimate how many rows match.
  const conditions = states.map((currentState) => {
    const isStored = sql`${state} = ${currentState}`;
    if (currentState === 'expired') {
      return sql`${isStored} or (${state} in ${LIVE_STATES} and ${expiresAt} <= ${now})`;
    }
    return LIVE_STATES.includes(currentState)
      ? sql`(${isStored} and ${expiresAt} > ${now})`
      : isStored;
  });
  return sql`(${sql.join(conditions, sql` or `)})`;
}
