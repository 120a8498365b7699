import { createStore, type StoreApi } from 'zustand/vanilla';
import { getClockOffsetMs } from '../open';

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
  const clockOffsetMs = getClockOffsetMs(dateHeader);
  store.setState({ isOffline: false, clockOffsetMs });
}
