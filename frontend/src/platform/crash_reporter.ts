export interface CrashReporter {
  /** Reports an error that an error boundary caught. Uncaught errors are reported without it. */
  reportCrash(error: unknown): void
}
