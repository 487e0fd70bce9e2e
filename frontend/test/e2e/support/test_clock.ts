import type { BrowserContext } from '@playwright/test'

import type { TestServer } from './test_server'

/** Playwright's `fastForward` takes a 32-bit count of milliseconds. */
const MAXIMUM_FAST_FORWARD_MS = 2 ** 31 - 1

/** One running clock for the API, the worker and every phone. */
export class TestClock {
  private offsetMs = 0
  private readonly contexts: BrowserContext[] = []

  constructor(private readonly server: TestServer) {}

  getNow(): Date {
    return new Date(Date.now() + this.offsetMs)
  }

  /** Jumps to `instant`, an ISO 8601 time with offset. The phones' timers due by then fire once. */
  async setTime(instant: string): Promise<void> {
    const timestampMs = Date.parse(instant)
    const elapsedMs = timestampMs - this.getNow().getTime()
    const forwardMs = Math.max(0, Math.min(elapsedMs, MAXIMUM_FAST_FORWARD_MS))
    this.offsetMs = timestampMs - Date.now()
    await this.server.send('post', '/e2e/clock', { timestamp: timestampMs / 1000 })
    for (const context of this.contexts) {
      await context.clock.setSystemTime(this.getNow().getTime() - forwardMs)
      await context.clock.fastForward(forwardMs)
    }
  }

  async attachContext(context: BrowserContext): Promise<void> {
    await context.clock.install({ time: this.getNow() })
    this.contexts.push(context)
    context.once('close', () => this.contexts.splice(this.contexts.indexOf(context), 1))
  }
}
