/** Building an Intl formatter costs far more than using one. */
export function cached<K, V>(build: (key: K) => V): (key: K) => V {
  const built = new Map<K, V>();
  return (key) => built.get(key) ?? built.set(key, build(key)).get(key)!;
}
