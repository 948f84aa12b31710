/** Computes each key's result once. When it holds `limit` results, it forgets them all and starts again. */
export function remembering<Key, Result>(compute: (key: Key) => Result, limit = Infinity): (key: Key) => Result {
  const results = new Map<Key, Result>();
  return (key) => {
    let result = results.get(key);
    if (result === undefined) {
      if (results.size >= limit) results.clear();
      results.set(key, (result = compute(key)));
    }
    return result;
  };
}
