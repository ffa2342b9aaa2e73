/**
 * Wraps `run` so that runs never overlap. Calls during a run share one further run, so every call resolves
 * with the result of a run that started after it.
 */
export function coalesceRuns<Result>(run: () => Promise<Result>): () => Promise<Result> {
  let previousRun: Promise<unknown> = Promise.resolve();
  let nextRun: Promise<Result> | undefined;

  return () => {
    if (!nextRun) {
      nextRun = previousRun.then(() => {
        nextRun = undefined;
        return run();
      });
      previousRun = nextRun.catch(() => undefined);
    }
    return nextRun;
  };
}
