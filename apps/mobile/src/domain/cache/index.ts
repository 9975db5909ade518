/**
 * Memoizes a pure function by the key that `getKey` derives from its arguments.
 * The oldest entry is evicted beyond `maxSize` entries.
 */
export function memoize<Args extends unknown[], Result>(
  calculate: (...args: Args) => Result,
  getKey: (...args: Args) => string,
  maxSize: number,
): (...args: Args) => Result {
  const results = new Map<string, Result>();
  return (...args) => {
    const key = getKey(...args);
    if (results.has(key)) return results.get(key) as Result;

    const result = calculate(...args);
    results.set(key, result);
    if (results.size > maxSize) results.delete(results.keys().next().value as string);
    return result;
  };
}
