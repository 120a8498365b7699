import { filterNetworkChanges, type NetworkState } from './network-changes';

const WIFI = { type: 'wifi', isConnected: true };
const CELLULAR = { type: 'cellular', isConnected: true };
const NONE = { type: 'none', isConnected: false };
const UNKNOWN = { type: 'unknown', isConnected: null };

function collectChanges(...states: NetworkState[]) {
  const changes: boolean[] = [];
  states.forEach(filterNetworkChanges((isConnected) => changes.push(isConnected)));
  return changes;
}

describe('filterNetworkChanges', () => {
  it('ignores the initial connection and repeats of it', () => {
    expect(collectChanges(WIFI, WIFI)).toEqual([]);
  });

  it('reports starting without a network', () => {
    expect(collectChanges(NONE)).toEqual([false]);
  });

  it('reports a loss and a recovery', () => {
    expect(collectChanges(WIFI, NONE, WIFI)).toEqual([false, true]);
  });

  it('reports a switch to another type of network', () => {
    expect(collectChanges(WIFI, CELLULAR)).toEqual([true]);
  });

  it('ignores an unknown state', () => {
    expect(collectChanges(UNKNOWN, WIFI, UNKNOWN)).toEqual([]);
  });
});
