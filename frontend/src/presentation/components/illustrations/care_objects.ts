import { paint } from '@/theme/illustration_palette'

import {
  drawCircle,
  drawCross,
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

export const SYRINGE_AND_VIAL = [
  groupShapes(
    'translate(-4 -58) rotate(20)',
    strokePath('M0-34v-18', paint.slateShade, 2),
    drawRect(-4, -37, 8, 9, 2, paint.navy),
    strokePath('M0 26v17M-9 44h18', paint.navy, 5),
    drawRect(-12, -30, 24, 57, 7, paint.white),
    fillPath('M-8.5-12h17v-10q0-4.5-4.5-4.5h-8q-4.5 0-4.5 4.5ZM-8.5-12h17V8h-17Z', paint.pink),
    drawRect(-8.5, 7, 17, 5, 1, paint.navy),
    strokePath('M0 12v14', paint.paleSky, 5),
    strokePath('M2-17h6M4-9h4M2-1h6', paint.white, 1.8),
    strokePath('M-16 27h32', paint.sky, 5)
  ),
  drawRect(12, -31, 26, 31, 7, paint.sky),
  drawRect(16, -38, 18, 8, 2.5, paint.navy),
  drawRect(12, -22, 26, 15, 0, paint.white),
  drawHeart(25, -14.5, 0.52, paint.red)
].join('')

export const SHIELD = [
  fillPath(
    'M0-96c12 9 24 12 37 12 2 40-8 66-37 82-29-16-39-42-37-82 13 0 25-3 37-12Z',
    paint.green
  ),
  fillPath('M0-96c12 9 24 12 37 12 2 40-8 66-37 82Z', paint.darkGreen),
  drawCircle(0, -53, 22, paint.white),
  drawEllipse(0, -50, 8.5, 10, paint.brown),
  drawCircle(0, -61, 4.5, paint.ink),
  mirrorShapes(strokePath('M8-55l5-3M9-50h5M8-45l4 3', paint.ink, 1.6)),
  strokePath('M-15-68l30 30', paint.red, 4)
].join('')

export const MEDICINE_BOTTLE = [
  drawRect(-28, -68, 50, 68, 11, paint.amber),
  drawRect(-31, -83, 56, 17, 5, paint.navy),
  strokePath('M-21-78v7M-12-78v7M-3-78v7M6-78v7M15-78v7', paint.sky, 2),
  drawRect(-28, -53, 50, 36, 0, paint.white),
  drawCross(-3, -35, 8, paint.green),
  groupShapes(
    'translate(25 -11) rotate(-28)',
    drawRect(-17, -7.5, 34, 15, 7.5, paint.white),
    fillPath('M0-7.5h9.5a7.5 7.5 0 0 1 0 15H0Z', paint.red)
  )
].join('')

export const SCALE_DIAL = [
  drawRect(-130, -8, 168, 12, 6, paint.blue),
  drawRect(-1, -52, 10, 46, 0, paint.navy),
  drawCircle(4, -72, 32, paint.blue),
  drawCircle(4, -72, 25, paint.white),
  strokePath('M-15-72h4M23-72h-4M4-91v4M-9.5-85.5l3 3M17.5-85.5l-3 3', paint.sky, 2.4),
  strokePath('M4-69l6-14', paint.red, 3.4),
  drawCircle(4, -69, 4.5, paint.navy)
].join('')

export const VET_BAG = [
  strokePath('M-13-52v-8q0-6 6-6H7q6 0 6 6v8', paint.navy, 5),
  drawRect(-37, -54, 74, 54, 11, paint.blue),
  drawCircle(0, -27, 17, paint.white),
  drawCross(0, -27, 8, paint.green),
  mirrorShapes(drawRect(24, -54, 6, 54, 0, paint.sky)),
  strokePath('M-24-90h13l5-11 9 21 6-14 3 4h14', paint.red, 3)
].join('')

export const FOOD_BOWL = [
  drawRect(-6, -84, 44, 80, 8, paint.green),
  drawRect(-8, -88, 48, 10, 3, paint.darkGreen),
  drawCircle(16, -57, 14, paint.white),
  drawPaw(16, -58, 0.85, paint.darkGreen),
  ...[-24, -13, -2, 9].map((x) => drawCircle(x, -28, 6.5, paint.brown)),
  ...[-18, -7, 4].map((x) => drawCircle(x, -34, 5.5, paint.furShade)),
  fillPath('M-33-26h52l7 21q1 6-5 6h-56q-6 0-5-6Z', paint.red),
  drawRect(-36, -29, 58, 7, 3.5, paint.pink),
  drawHeart(-7, -10, 0.62, paint.white)
].join('')

export const CLINIC_BUILDING = [
  drawRect(-36, -68, 72, 68, 4, paint.white),
  drawRect(-41, -76, 82, 12, 5, paint.blue),
  drawCircle(0, -82, 18, paint.green),
  drawCross(0, -82, 8, paint.white),
  fillPath('M-11 0v-20a11 11 0 0 1 22 0V0Z', paint.navy),
  mirrorShapes(drawRect(13, -54, 16, 15, 3, paint.sky), drawEllipse(31, -6, 12, 9, paint.green)),
  drawRect(-8, -54, 16, 15, 3, paint.paleSky)
].join('')

export const FAMILY_HOUSE = [
  drawRect(16, -96, 11, 26, 2, paint.navy),
  fillPath('M-35-60 0-92l35 32v55q0 5-5 5h-60q-5 0-5-5Z', paint.white),
  strokePath('M-40-58 0-95l40 37', paint.red, 8),
  drawHeart(0, -64, 0.8, paint.pink),
  fillPath('M-29 0v-9a14 14 0 0 1 28 0v9Z', paint.blue),
  drawCircle(-15, -35, 10.5, paint.ink),
  drawCircle(-15, -32, 8.5, paint.fur),
  fillPath('M1 0v-7a14 14 0 0 1 28 0v7Z', paint.yellow),
  drawRect(4, -43, 22, 24, 10, paint.brown),
  drawCircle(15, -30, 8, paint.furShade)
].join('')
