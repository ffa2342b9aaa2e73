import { vi } from 'vitest';

/** Long enough for a loaded machine, and below the test timeout, so that a failure names its assertion. */
export const WAIT_TIMEOUT_MS = 45_000;

/** Repeats `assertion` until it passes. */
export function waitUntil(assertion) {
  return vi.waitFor(assertion, WAIT_TIMEOUT_MS);
}
