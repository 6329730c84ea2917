import { isDeepEqual } from './equality';

export function omitKey<Value>(
  record: Readonly<Record<string, Value>>,
  key: string,
): Record<string, Value> {
  return Object.fromEntries(
    Object.entries(record).filter(([otherKey]) => otherKey !== key),
  );
}

/**
 * Recomputes the values of `keys`, and removes those that become undefined.
 * Returns `record` itself if every value has the same content as before.
 */
export function updateRecord<Value>(
  record: Readonly<Record<string, Value>>,
  keys: readonly string[],
  computeValue: (key: string) => Value | undefined,
): Readonly<Record<string, Value>> {
  let updated: Record<string, Value> | undefined;
  for (const key of new Set(keys)) {
    const value = computeValue(key);
    if (!isDeepEqual(record[key], value)) {
      updated ??= { ...record };
      if (value === undefined) {
        delete updated[key];
      } else {
        updated[key] = value;
      }
    }
  }
  return updated ?? record;
}
