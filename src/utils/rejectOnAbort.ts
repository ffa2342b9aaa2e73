/** Settles as `promise` does, unless `signal` is aborted first. */
export function rejectOnAbort<Result>(promise: Promise<Result>, signal: AbortSignal): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(new Error('The signal was aborted before the promise settled.'));
    if (signal.aborted) handleAbort();
    signal.addEventListener('abort', handleAbort);
    void promise.then(resolve, reject).finally(() => signal.removeEventListener('abort', handleAbort));
  });
}
