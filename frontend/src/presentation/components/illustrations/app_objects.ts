import { paint } from '@/theme/illustration_palette'

import {
  drawCircle,
  drawEllipse,
  drawHeart,
  drawPaw,
  drawRect,
  fillPath,
  groupShapes,
  mirrorShapes,
  strokePath
} from './shapes'

// Each object stands on its origin and fits in 84 by 110 units.

const PHONE =
  drawRect(-28, -100, 56, 100, 11, paint.navy) + drawRect(-24, -96, 48, 92, 8, paint.white)

export const DOCUMENT_FOLDER = [
  fillPath('M-38-58q0-6 6-6h18l7 7h39q6 0 6 6v45h-76Z', paint.navy),
  groupShapes('rotate(-9)', drawRect(-22, -88, 48, 66, 5, paint.sky)),
  groupShapes(
    'rotate(6)',
    drawRect(-26, -94, 50, 70, 5, paint.white),
    drawPaw(-12, -80, 0.7, paint.violet),
    strokePath('M1-83h15M1-76h10M-18-64h34M-18-56h28', paint.paleSky, 3.4)
  ),
  drawRect(-38, -44, 76, 44, 7, paint.violet),
  drawRect(-14, -28, 28, 11, 4, paint.white)
].join('')

export const WALLET_AND_COINS = [
  groupShapes(
    'rotate(-12)',
    drawRect(-14, -78, 48, 36, 4, paint.green),
    drawCircle(10, -64, 7, paint.paleGreen)
  ),
  drawRect(-36, -56, 70, 56, 10, paint.blue),
  drawRect(10, -38, 28, 19, 8, paint.navy),
  drawCircle(20, -28.5, 4, paint.yellow),
  ...[-7, -14, -21].map((y) =>
    drawRect(-44, y, 28, 6.5, 3, y === -14 ? paint.amber : paint.yellow)
  ),
  drawCircle(22, -98, 13, paint.amber),
  drawCircle(22, -98, 10, paint.yellow),
  drawPaw(22, -98.5, 0.6, paint.brown)
].join('')

export const CALENDAR = [
  drawRect(-34, -76, 74, 76, 9, paint.sky),
  drawRect(-38, -80, 74, 76, 9, paint.white),
  fillPath('M-38-59v-12q0-9 9-9h56q9 0 9 9v12Z', paint.red),
  strokePath('M-20-86v12M18-86v12', paint.navy, 5),
  ...[-30, -14, 2, 18].flatMap((x) =>
    [-51, -36, -21].map((y) => drawRect(x, y, 10, 9, 2.5, paint.paleSky))
  ),
  drawCircle(7, -31.5, 11.5, paint.green),
  strokePath('M2-31.5l3.5 4 6.5-8', paint.white, 2.8)
].join('')

export const MAGNIFIER = [
  strokePath('M14-40l9 15', paint.slateShade, 6),
  strokePath('M22-27l12 20', paint.navy, 11),
  drawCircle(-2, -66, 33, paint.blue),
  drawCircle(-2, -66, 26, paint.white),
  drawPaw(-2, -67, 1.35, paint.sky),
  drawPaw(-22, -12, 0.6, paint.sky),
  drawPaw(-2, -18, 0.6, paint.sky)
].join('')

export const SHARED_RECORD = [
  PHONE,
  drawCircle(0, -72, 13, paint.paleSky),
  drawPaw(0, -73, 0.78, paint.blue),
  strokePath('M-14-49h28M-14-40h20M-14-31h24', paint.paleSky, 3.6),
  drawCircle(26, -26, 18, paint.green),
  groupShapes(
    'translate(26 -26) rotate(-45)',
    mirrorShapes(strokePath('M3-5h3a5 5 0 0 1 0 10H3', paint.white, 2.8)),
    strokePath('M-4 0h8', paint.white, 2.8)
  )
].join('')

export const DISCONNECTED_CLOUD = [
  fillPath('M-20-50a18 18 0 0 1-3-35.7A25 25 0 0 1 24-82a16 16 0 0 1 0 32Z', paint.white),
  strokePath('M-13-76q13-11 26 0M-7-69q7-6 14 0', paint.sky, 3.6),
  drawCircle(0, -61, 2.8, paint.sky),
  strokePath('M-13-87l26 29', paint.red, 3.4),
  strokePath('M-40-3c12 0 10-14 22-14M40-3c-8 0-4-14-12-14', paint.navy, 3),
  strokePath('M-6-21h6M-6-13h6', paint.slateShade, 2.6),
  fillPath('M-5-27v20h-4a10 10 0 0 1 0-20ZM14-27v20h4a10 10 0 0 0 0-20Z', paint.blue)
].join('')

export const TANGLED_YARN = [
  strokePath('M-8-6c-16 10-36 6-30-8 5-10 16 0 6 8s-20 8-30 6', paint.red, 2.4),
  drawCircle(10, -25, 25, paint.red),
  strokePath(
    'M-9-38q24 2 35 28M-13-28q19 3 29 26M-12-17q11 3 17 15M8-48q12 5 13 18M19-46q9 7 10 22',
    paint.pink,
    2.2
  ),
  drawCircle(6, -84, 19, paint.yellow),
  fillPath('M-9-76l-7 14 17-6Z', paint.yellow),
  strokePath('M6-94v11M6-75v.1', paint.ink, 4.4)
].join('')

export const PADLOCK = [
  strokePath('M-19-54v-14a19 19 0 0 1 38 0v14', paint.navy, 9),
  drawRect(-34, -58, 68, 58, 13, paint.amber),
  drawRect(-34, -58, 68, 52, 13, paint.yellow),
  drawPaw(0, -33, 1.45, paint.brown)
].join('')

export const UPDATING_PHONE = [
  PHONE,
  drawCircle(0, -60, 18, paint.green),
  strokePath('M0-51v-17m-8 7 8-8 8 8', paint.white, 3.8),
  drawRect(-16, -29, 32, 6, 3, paint.paleSky),
  drawRect(-16, -29, 21, 6, 3, paint.blue)
].join('')

export const REMINDER_BELL = [
  groupShapes(
    'translate(0 -58) rotate(12)',
    drawCircle(0, -35, 5.5, paint.amber),
    drawEllipse(0, 27, 9, 9, paint.brown),
    fillPath(
      'M0-33c15 0 23 11 23 26 0 13 4 19 9 25h-64c5-6 9-12 9-25 0-15 8-26 23-26Z',
      paint.yellow
    ),
    drawRect(-35, 16, 70, 9, 4.5, paint.amber),
    drawHeart(0, -5, 0.9, paint.white),
    mirrorShapes(strokePath('M30-28q7 8 7 18', paint.sky, 3))
  )
].join('')
