import type { PushService } from '../services';

type TapListener = (envelopeId: string) => void;

export interface TapBuffer extends Pick<PushService, 'subscribeToTaps'> {
  emitTap: TapListener;
}

/** Holds the latest tap until there is a subscriber: at a cold start it precedes the first screen. */
export function createTapBuffer(): TapBuffer {
  const listeners = new Set<TapListener>();
  let pendingEnvelopeId: string | null = null;

  function emitTap(envelopeId: string): void {
    pendingEnvelopeId = listeners.size === 0 ? envelopeId : null;
    listeners.forEach((listener) => listener(envelopeId));
  }

  return {
    emitTap,
    subscribeToTaps(listener) {
      listeners.add(listener);
      if (pendingEnvelopeId !== null) emitTap(pendingEnvelopeId);
      return () => listeners.delete(listener);
    },
  };
}
