export function omitKey<Value>(
  record: Readonly<Record<string, Value>>,
  key: string,
): Record<string, Value> {
  return Object.fromEntries(
    Object.entries(record).filter(([otherKey]) => otherKey !== key),
  );
}
