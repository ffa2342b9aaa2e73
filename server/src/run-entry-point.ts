import { getErrorMessage } from './cli/failures.js';
import { unwrapQueryError } from './database/errors.js';

/** Runs a program. A failure prints one message, without a stack trace, and exits with 1. */
export async function runEntryPoint(run: () => Promise<void>): Promise<void> {
  try {
    await run();
  } catch (error) {
    console.error(`Error: ${getErrorMessage(unwrapQueryError(error))}`);
    process.exit(1);
  }
}
