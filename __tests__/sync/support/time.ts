export const START_TIME = Date.UTC(2027, 0, 1);
export const HOUR_MS = 3_600_000;
const TIMER_STEP_MS = 250;

/** Fakes timers and `Date`. Promises, streams and `setImmediate` stay real. */
export function installFakeTimers() {
  jest.useFakeTimers({
    now: START_TIME,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
}

/** The stand-ins answer on microtasks, so one macrotask finishes all work that needs no timer. */
export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

export async function advanceTime(durationMs: number, stepMs = TIMER_STEP_MS) {
  await flushPromises();
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += stepMs) {
    jest.advanceTimersByTime(Math.min(stepMs, durationMs - elapsedMs));
    await flushPromises();
  }
}
