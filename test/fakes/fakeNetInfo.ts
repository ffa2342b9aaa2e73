import { useSyncExternalStore } from 'react';
import { Observable } from '@/utils/Observable';

const networkState = new Observable({ isConnected: true });

const addEventListener = (listener) => networkState.subscribe(listener);

export const fakeNetInfo = {
  configure: () => undefined,
  addEventListener,
  useNetInfo: () => useSyncExternalStore(addEventListener, () => networkState.getValue()),
};

export function emitNetworkChange(isConnected: boolean) {
  networkState.setValue({ isConnected });
}
