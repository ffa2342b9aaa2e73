const listeners = new Set<(state: { isConnected: boolean }) => void>();

export const fakeNetInfo = {
  configure: () => undefined,
  addEventListener(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

export function emitNetworkChange(isConnected: boolean) {
  for (const listener of listeners) listener({ isConnected });
}
