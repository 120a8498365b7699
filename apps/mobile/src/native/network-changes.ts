export interface NetworkState {
  /** Such as `wifi`, `cellular` or `none`. */
  type: string;
  /** Null while unknown. */
  isConnected: boolean | null;
}

/**
 * Returns a NetInfo listener that calls `listener` only when the network is lost, regained or
 * replaced. NetInfo also reports the initial state and signal strength, which need no reconnection.
 */
export function filterNetworkChanges(
  listener: (isConnected: boolean) => void,
): (state: NetworkState) => void {
  let previousState: NetworkState | undefined;

  return (state) => {
    const { type, isConnected } = state;
    if (isConnected === null) return;
    const hasChanged = previousState
      ? previousState.type !== type || previousState.isConnected !== isConnected
      : !isConnected;
    previousState = state;
    if (hasChanged) listener(isConnected);
  };
}
