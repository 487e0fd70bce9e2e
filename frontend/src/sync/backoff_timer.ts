const INITIAL_DELAY_MS = 1_000
const MAXIMUM_DELAY_MS = 30_000

/** Schedules one retry at a time, with exponential backoff and jitter. */
export class BackoffTimer {
  private delayMs = INITIAL_DELAY_MS
  private timer: ReturnType<typeof setTimeout> | null = null

  schedule(retry: () => void): void {
    if (this.timer) return
    this.timer = setTimeout(
      () => {
        this.timer = null
        retry()
      },
      this.delayMs * (0.5 + Math.random() / 2)
    )
    this.delayMs = Math.min(this.delayMs * 2, MAXIMUM_DELAY_MS)
  }

  cancel(): void {
    if (this.timer) clearTimeout(this.timer)
    this.timer = null
  }

  resetDelay(): void {
    this.delayMs = INITIAL_DELAY_MS
  }
}
