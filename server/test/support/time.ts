import { onTestFinished, vi } from 'vitest';

/** Stops the clock of the server under test at `time` until the test ends. PostgreSQL keeps the real time. */
export function setCurrentTime(time) {
  vi.useFakeTimers({ toFake: ['Date'], now: new Date(time) });
  onTestFinished(() => void vi.useRealTimers());
}
