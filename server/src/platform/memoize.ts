const MAX_ENTRIES = 2000;

/** Caches the results of `compute` by key. The cache is emptied when it is full. */
export function memoizeBy<Input, Result>(
  getKey: (input: Input) => string,
  compute: (input: Input) => Result,
) {
  const cache = new Map<string, Result>();
  return (input: Input): Result => {
    const key = getKey(input);
    let result = cache.get(key);
    if (result === undefined) {
      if (cache.size >= MAX_ENTRIES) {
        cache.clear();
      }
      result = compute(input);
      cache.set(key, result);
    }
    return result;
  };
}

export const memoize = <Result>(compute: (key: string) => Result) =>
  memoizeBy(String, compute);
