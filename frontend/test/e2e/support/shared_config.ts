import { existsSync } from 'node:fs'
import { availableParallelism } from 'node:os'
import path from 'node:path'

import { defineConfig } from '@playwright/test'

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

function findChromium(): string {
  const directories = String(process.env.PATH).split(path.delimiter)
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.flatMap((name) => directories.map((entry) => path.join(entry, name))).find(
      existsSync
    )
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.')
  return executablePath
}

/** What the end-to-end tests and the screenshot scenarios share. */
export const sharedConfig = defineConfig({
  globalSetup: require.resolve('./preview_export'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Number(process.env.E2E_WORKERS ?? Math.max(2, Math.floor(availableParallelism() / 2))),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    actionTimeout: 20_000,
    permissions: ['camera', 'clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--disable-quic',
        '--enable-unsafe-swiftshader',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream'
      ]
    }
  }
})
