import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;
const TIMEOUT_MS = 60_000;

/** Resolves to the first truthy result of `read`. */
export async function pollUntil<Result>(
  description: string,
  read: () => Result | Promise<Result>,
): Promise<NonNullable<Result>> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const result = await read();
    if (result) {
      return result;
    }
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(
    `Timed out after ${TIMEOUT_MS} ms waiting for ${description}`,
  );
}
