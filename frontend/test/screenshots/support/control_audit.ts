import type { Page } from '@playwright/test'

const UNNAMED_CONTROL_PATTERN =
  /^ *- (button|link|textbox|searchbox|combobox|checkbox|radio|switch|tab|menuitem|option|slider)\b(?! ")/

/** Returns a description of each visible control that lacks a role or a label. */
export async function listInaccessibleControls(page: Page): Promise<string[]> {
  // react-native-web gives every enabled Pressable a tabindex of 0.
  const controlsWithoutRole = await page
    .locator('div[tabindex="0"]:not([role]):not([aria-hidden="true"], [aria-hidden="true"] *)')
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements.map((element) => element.ariaLabel || element.textContent || element.outerHTML)
    )
  const treeLines = (await page.locator('body').ariaSnapshot()).split('\n')
  const controlsWithoutLabel = treeLines.flatMap((line, index) =>
    UNNAMED_CONTROL_PATTERN.test(line)
      ? [`${line.trim()} (after ${treeLines[index - 1]?.trim()})`]
      : []
  )
  return [
    ...controlsWithoutRole.map((description) => `No role: ${description.slice(0, 200)}`),
    ...controlsWithoutLabel.map((description) => `No label: ${description}`)
  ]
}
