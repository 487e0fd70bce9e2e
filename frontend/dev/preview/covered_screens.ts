/**
 * On a phone, a screen keeps its size under the next one. The web navigator sets `display: none`,
 * where a FlashList measures its rows as 0 high and renders all of them.
 */
export function keepCoveredScreensSized(): void {
  const style = document.createElement('style')
  style.textContent = `[aria-hidden="true"][style*="display: none"] {
    display: flex !important;
    visibility: hidden;
  }`
  document.head.append(style)
}
