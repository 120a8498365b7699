import { useSyncExternalStore } from 'react';
import type { Unsubscribe } from '../platform';
import { useSession } from './context';

const TICK_INTERVAL_MS = 1_000;

const tickListeners = new Set<() => void>();
let tickTimer: ReturnType<typeof setInterval> | undefined;

/** All subscribers share one timer, which runs only while there is one. */
function subscribeToTicks(listener: () => void): Unsubscribe {
  if (tickListeners.size === 0) {
    tickTimer = setInterval(() => tickListeners.forEach((notify) => notify()), TICK_INTERVAL_MS);
  }
  tickListeners.add(listener);
  return () => {
    tickListeners.delete(listener);
    if (tickListeners.size === 0) clearInterval(tickTimer);
  };
}

/** Evaluates `computeValue` every second, and re-renders the caller only when its result changes. */
export function useClockValue<Value extends string | number | boolean | null>(
  computeValue: (nowMs: number) => Value,
): Value {
  const { getNowMs } = useSession();
  return useSyncExternalStore(subscribeToTicks, () =>
    // React requires equal results from consecutive calls, so the time advances in whole ticks.
    computeValue(Math.floor(getNowMs() / TICK_INTERVAL_MS) * TICK_INTERVAL_MS),
  );
}
