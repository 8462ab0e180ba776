/** Memoizes `load` for the `capacity` most recently used keys. A rejected load is not kept. */
export function createPromiseCache<Value>(
  capacity: number,
  load: (key: string) => Promise<Value>,
): (key: string) => Promise<Value> {
  const promises = new Map<string, Promise<Value>>();
  return (key) => {
    const promise = promises.get(key) ?? load(key);
    // A Map iterates in insertion order, so the first key is the least recently used.
    promises.delete(key);
    promises.set(key, promise);
    if (promises.size > capacity) promises.delete([...promises.keys()][0]);
    promise.catch(() => promises.delete(key));
    return promise;
  };
}
