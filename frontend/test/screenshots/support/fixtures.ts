import { mkdirSync, writeFileSync } from 'node:fs'
import path from 'node:path'

import type { Page } from '@playwright/test'

import { REPOSITORY_DIRECTORY } from '../../../dev/scripts/project_paths'
import { test as base, expect } from '../../e2e/support/fixtures'
import { listInaccessibleControls } from './control_audit'

export { expect }

/** A spinner or a camera preview never settles, so the comparisons are bounded. */
const MAXIMUM_ATTEMPT_COUNT = 6

export interface ScreenshotOptions {
  /** The simulated system font size; 2 is 200%. */
  fontScale: number
}

interface CaptureOptions {
  /** Makes the window tall enough for the whole scrollable content. */
  isFullHeight?: boolean
}

interface ScreenshotFixtures {
  /** Writes screenshots/<variant>/<scenario file>/<name>.png and audits the screen's controls. */
  capture(page: Page, name: string, options?: CaptureOptions): Promise<void>
}

async function takeSettledScreenshot(page: Page): Promise<Buffer> {
  let image = await page.screenshot()
  for (let attempt = 1; attempt < MAXIMUM_ATTEMPT_COUNT; attempt += 1) {
    const previousImage = image
    image = await page.screenshot()
    if (image.equals(previousImage)) break
  }
  return image
}

async function takeFullHeightScreenshot(page: Page): Promise<Buffer> {
  const viewport = page.viewportSize()!
  const hiddenHeight = await page.evaluate(() => {
    const hiddenHeights = [...document.querySelectorAll('div')]
      .filter((element) => !element.closest('[aria-hidden="true"]'))
      .filter((element) => /auto|scroll/.test(getComputedStyle(element).overflowY))
      .map((element) => element.scrollHeight - element.clientHeight)
    return Math.max(0, ...hiddenHeights)
  })
  await page.setViewportSize({ ...viewport, height: viewport.height + hiddenHeight })
  const image = await takeSettledScreenshot(page)
  await page.setViewportSize(viewport)
  return image
}

export const test = base.extend<ScreenshotOptions & ScreenshotFixtures>({
  fontScale: [1, { option: true }],

  createContext: ({ createContext, fontScale }, use) =>
    use(async (options) => {
      const context = await createContext(options)
      if (fontScale !== 1) {
        await context.addInitScript((value) => {
          window.initialFontScale = value
        }, fontScale)
      }
      return context
    }),

  capture: async ({}, use, { project, file }) => {
    const scenarioName = path.basename(file, '.screenshots.ts')
    const outputDirectory = path.join(
      REPOSITORY_DIRECTORY,
      'screenshots',
      project.name,
      scenarioName
    )
    mkdirSync(outputDirectory, { recursive: true })
    await use(async (page, name, { isFullHeight } = {}) => {
      const image = await (isFullHeight ? takeFullHeightScreenshot : takeSettledScreenshot)(page)
      writeFileSync(path.join(outputDirectory, `${name}.png`), image)
      expect.soft(await listInaccessibleControls(page), `Controls of "${name}"`).toEqual([])
    })
  }
})
