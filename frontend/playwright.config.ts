import { defineConfig } from '@playwright/test'

import { sharedConfig } from './test/e2e/support/shared_config'

export default defineConfig(sharedConfig, { testDir: 'test/e2e', testMatch: '*.spec.ts' })
