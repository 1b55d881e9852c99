const MAX_ENTRIES = 5000;

/** Caches the results of a pure function. The cache is emptied when it is full. */
export function memoize<Result>(compute: (key: string) => Result) {
  const cache = new Map<string, Result>();
  return (key: string): Result => {
    let result = cache.get(key);
    if (result === undefined) {
      if (cache.size >= MAX_ENTRIES) {
        cache.clear();
      }
      result = compute(key);
      cache.set(key, result);
    }
    return result;
  };
}
