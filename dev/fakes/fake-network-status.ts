import { createEventSource, type NetworkStatus } from '@polyrow/contracts';

export interface FakeNetworkStatus extends NetworkStatus {
  setConnected(isConnected: boolean): void;
}

export function createFakeNetworkStatus(): FakeNetworkStatus {
  const changes = createEventSource<boolean>();
  let isConnected = true;
  return {
    setConnected(value) {
      isConnected = value;
      changes.emitEvent(value);
    },
    subscribeToConnection(listener) {
      listener(isConnected);
      return changes.addListener(listener);
    },
  };
}
