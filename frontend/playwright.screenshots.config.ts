import { defineConfig } from '@playwright/test'

import type { TestOptions } from './test/e2e/support/fixtures'
import { sharedConfig } from './test/e2e/support/shared_config'
import type { ScreenshotOptions } from './test/screenshots/support/fixtures'

export default defineConfig<TestOptions & ScreenshotOptions>(sharedConfig, {
  testDir: 'test/screenshots',
  testMatch: '*.screenshots.ts',
  timeout: 300_000,
  use: { deviceScaleFactor: 2 },
  projects: [
    { name: 'es-390', use: { language: 'es' } },
    { name: 'es-320', use: { language: 'es', viewport: { width: 320, height: 568 } } },
    { name: 'es-390-large', use: { language: 'es', fontScale: 2 } },
    { name: 'en-390', use: { language: 'en' } }
  ]
})
