import { AppState } from 'react-native';

const listeners = new Set<(appState: string) => void>();

AppState.currentState = 'active';
AppState.addEventListener = (type, listener) => {
  if (type === 'change') listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

export function emitAppState(appState: 'active' | 'inactive' | 'background') {
  AppState.currentState = appState;
  for (const listener of listeners) listener(appState);
}
