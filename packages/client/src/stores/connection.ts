import { createStore, type StoreApi } from 'zustand/vanilla';

/** The `Date` header has a resolution of one second and includes latency. */
const CLOCK_TOLERANCE_MS = 10_000;

export interface ConnectionState {
  /** True from a lost network or a failed request until the next response. */
  isOffline: boolean;
  /** The server's time minus the device's, so that a wrong device clock shifts no countdown. */
  clockOffsetMs: number;
}

export type ConnectionStore = StoreApi<ConnectionState>;

export function createConnectionStore(): ConnectionStore {
  return createStore<ConnectionState>(() => ({ isOffline: false, clockOffsetMs: 0 }));
}

export function recordResponse(store: ConnectionStore, dateHeader: string): void {
  const offsetMs = Date.parse(dateHeader) - Date.now();
  const clockOffsetMs = Math.abs(offsetMs) > CLOCK_TOLERANCE_MS ? offsetMs : 0;
  store.setState({ isOffline: false, clockOffsetMs });
}
