export const IDLE_TIMEOUT_MS = 30_000;

export interface IdleTimeout {
  signal: AbortSignal;
  /** Call whenever bytes move. */
  restart: () => void;
  cancel: () => void;
}

/** Aborts `signal` when a transfer stalls. A slow transfer that makes progress never times out. */
export function startIdleTimeout(): IdleTimeout {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;

  const cancel = (): void => clearTimeout(timer);
  const restart = (): void => {
    cancel();
    timer = setTimeout(() => controller.abort(), IDLE_TIMEOUT_MS);
  };

  restart();
  return { signal: controller.signal, restart, cancel };
}
