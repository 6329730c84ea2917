/** Compares two JSON values by content. */
export function isDeepEqual(first: unknown, second: unknown): boolean {
  if (first === second) {
    return true;
  }
  if (!isObject(first) || !isObject(second)) {
    return false;
  }
  const keys = Object.keys(first);
  return (
    keys.length === Object.keys(second).length &&
    keys.every(key => isDeepEqual(first[key], second[key]))
  );
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Returns `previous` if its content equals `next`, so that subscribers see no change. */
export function reuseIfEqual<Value>(
  previous: Value | undefined,
  next: Value,
): Value {
  return previous !== undefined && isDeepEqual(previous, next)
    ? previous
    : next;
}
