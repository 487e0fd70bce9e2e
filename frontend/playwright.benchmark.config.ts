import { defineConfig } from '@playwright/test'

import { sharedConfig } from './test/e2e/support/shared_config'

/** `npm run benchmark` starts the servers and runs this configuration. See docs/benchmark.md. */
export default defineConfig(sharedConfig, {
  testDir: 'test/benchmark',
  testMatch: '*.benchmark.ts',
  reporter: 'dot',
  workers: 1,
  timeout: 30 * 60_000,
  use: {
    locale: 'en-US',
    timezoneId: 'America/Bogota',
    extraHTTPHeaders: { 'X-Forwarded-Proto': 'https' }
  }
})
