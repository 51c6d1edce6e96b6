import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;

/** Polls `check` until it returns a truthy value, and returns that value. */
export async function waitUntil<Result>(check: () => Result, timeoutMs = 30_000) {
  for (
    const deadline = Date.now() + timeoutMs;
    Date.now() < deadline;
    await sleep(POLL_INTERVAL_MS)
  ) {
    const result = await check();
    if (result) return result;
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting for: ${String(check)}`);
}
