import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

Object.assign(globalThis, globalThis.nodeGlobals);
configure({ asyncUtilTimeout: 15_000 });

// Responses from the real server update React between `act` scopes, as they do on a phone.
const logError = console.error;
console.error = (message, ...details) => {
  if (!/not wrapped in act|not configured to support act/.test(message)) logError(message, ...details);
};

afterEach(() => AsyncStorage.clear());
