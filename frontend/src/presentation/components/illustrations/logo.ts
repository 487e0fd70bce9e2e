import { drawEllipse, fillPath, groupShapes, mirrorShapes } from './shapes'

const HEART_PATH =
  'M0 37C-8 33-25 21-25 7c0-8 6-13 13-13 5 0 9 2.5 12 7 3-4.5 7-7 12-7 7 0 13 5 13 13 0 14-17 26-25 30Z'
const CHECK_PATH =
  'M-10.5 12.5a2.8 2.8 0 0 1 4 0l3.7 3.7 9.3-9.3a2.8 2.8 0 0 1 4 4L-.8 22.2a2.8 2.8 0 0 1-4 0l-5.7-5.7a2.8 2.8 0 0 1 0-4Z'

/** Draws the logo, a paw whose pad is a checked heart, centred on the origin in 80 units. */
export function drawLogo(toeColor: string, heartColor: string): string {
  return (
    mirrorShapes(
      groupShapes('translate(11.5 -24) rotate(10)', drawEllipse(0, 0, 9, 12.5, toeColor)),
      groupShapes('translate(31 -11) rotate(30)', drawEllipse(0, 0, 7.5, 10.5, toeColor))
    ) + `<g fill-rule="evenodd">${fillPath(HEART_PATH + CHECK_PATH, heartColor)}</g>`
  )
}
