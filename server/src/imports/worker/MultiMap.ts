/** Maps each key to a set of values, in insertion order. */
export class MultiMap<Key, Value> {
  private readonly valuesByKey = new Map<Key, Set<Value>>();

  static groupBy<Key, Value>(values: Value[], getKey: (value: Value) => Key) {
    const map = new MultiMap<Key, Value>();
    values.forEach(value => map.add(getKey(value), value));
    return map;
  }

  get(key: Key): Set<Value> {
    return this.valuesByKey.get(key) ?? new Set();
  }

  add(key: Key, value: Value) {
    this.valuesByKey.set(key, this.get(key).add(value));
  }

  takeAll(key: Key) {
    const values = this.get(key);
    this.valuesByKey.delete(key);
    return values;
  }

  /** Removes and returns the first value of `key` that satisfies `predicate`. */
  takeFirst(key: Key, predicate: (value: Value) => boolean = () => true) {
    const values = this.get(key);
    for (const value of values) {
      if (predicate(value)) {
        values.delete(value);
        return value;
      }
    }
    return undefined;
  }
}
