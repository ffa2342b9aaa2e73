/** Calls `run` after every earlier call with the same `key` has settled. */
export type KeyedQueue = <Result>(key: string, run: () => Promise<Result>) => Promise<Result>;

export function createKeyedQueue(): KeyedQueue {
  const lastRunsByKey = new Map<string, Promise<unknown>>();
  return (key, run) => {
    const result = Promise.resolve(lastRunsByKey.get(key)).then(run);
    lastRunsByKey.set(key, Promise.allSettled([result]));
    return result;
  };
}
