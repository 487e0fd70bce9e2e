import { setTimeout as sleep } from 'node:timers/promises'

const POLL_INTERVAL_MS = 10
const TIMEOUT_MS = 30_000

/** Resolves once `condition` returns a truthy value. For tests that render nothing. */
export async function waitUntil(condition: () => unknown): Promise<void> {
  for (let waitedMs = 0; !condition(); waitedMs += POLL_INTERVAL_MS) {
    if (waitedMs >= TIMEOUT_MS) throw new Error(`Still false after ${TIMEOUT_MS} ms: ${condition}`)
    await sleep(POLL_INTERVAL_MS)
  }
}
