import type { Unsubscribe } from '@ebbkey/client';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { filterNetworkChanges } from './network-changes';

// By default NetInfo polls a Google address to test reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function subscribeToConnectivity(listener: (isConnected: boolean) => void): Unsubscribe {
  const unsubscribeFromNetwork = NetInfo.addEventListener(filterNetworkChanges(listener));
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') listener(true);
  });
  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
