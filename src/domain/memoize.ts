interface Cache<K, V> {
  get(key: K): V | undefined;
  set(key: K, value: V): unknown;
}

export function getOrCreate<K, V>(cache: Cache<K, V>, key: K, create: (key: K) => NoInfer<V>): V {
  let value = cache.get(key);
  if (value === undefined) cache.set(key, (value = create(key)));
  return value;
}

const memoizeIn =
  <K, V>(cache: Cache<K, V>, compute: (key: K) => V) =>
  (key: K): V =>
    getOrCreate(cache, key, compute);

/** Records and their lists are never changed in place, so what is derived from one holds for as long as it lives. */
export const memoizeByObject = <K extends object, V>(compute: (key: K) => V) => memoizeIn(new WeakMap<K, V>(), compute);

/** For small, recurring strings such as letters and words. */
export const memoizeByString = <V>(compute: (key: string) => V) => memoizeIn(new Map<string, V>(), compute);
