import type { DecorationCode } from '@/domain/book_access'
import { decorationColors as paint } from '@/theme/book_themes'

import {
  drawCircle,
  drawEllipse,
  drawRect,
  drawSparkle,
  fillPath,
  groupShapes,
  mirrorShapes,
  strokePath
} from '../../components/illustrations/shapes'

/** The portrait is a circle of radius 50 at the origin, with more room above it for hats. */
export const PORTRAIT_BOX = { left: -80, top: -88, size: 160, diameter: 100 }

function drawAroundOrigin(degrees: number, radius: number, shape: string): string {
  return groupShapes(`rotate(${degrees}) translate(0 ${-radius})`, shape)
}

function drawFlower(scale: number, color: string, centerColor: string): string {
  const petals = [0, 72, 144, 216, 288].map((degrees) =>
    drawAroundOrigin(degrees, 7, drawCircle(0, 0, 5.6, color))
  )
  return groupShapes(`scale(${scale})`, ...petals, drawCircle(0, 0, 4.2, centerColor))
}

function drawButterfly(x: number, y: number, degrees: number, scale: number): string {
  return groupShapes(
    `translate(${x} ${y}) rotate(${degrees}) scale(${scale})`,
    mirrorShapes(
      fillPath('M0 0C10-3 17 5 11 11S1 8 0 0Z', paint.gold),
      fillPath('M0 1C2-12 13-17 17-11S12 3 0 1Z', paint.yellow),
      drawCircle(11, -8, 2.2, paint.cream),
      strokePath('M0-5Q1-11 4-13', paint.charcoal, 1)
    ),
    strokePath('M0-5V7', paint.charcoal, 2.4)
  )
}

function drawBowTie(): string {
  return groupShapes(
    'translate(0 49) rotate(-4)',
    mirrorShapes(
      fillPath('M3-4Q20-21 33-18 39 0 33 18 20 21 3 4Z', paint.red),
      fillPath('M4-3 18-6 10 0 18 6 4 3Z', paint.darkRed),
      drawCircle(27, -10, 2.6, paint.snow),
      drawCircle(23, 1, 2.6, paint.snow),
      drawCircle(28, 11, 2.6, paint.snow)
    ),
    drawRect(-7, -9, 14, 18, 5, paint.darkRed)
  )
}

function drawPartyHat(): string {
  const hat = groupShapes(
    'translate(17 -36) rotate(22)',
    fillPath('M-23 0 0-47 23 0Q0 9-23 0Z', paint.turquoise),
    fillPath('M-18-10 11-24.5 15-16.3-22-2ZM-10.5-25.5 4-38.8 7.5-31.7-14-18.4Z', paint.yellow),
    ...[-21, -12.6, -4.2, 4.2, 12.6, 21].map((x) =>
      drawCircle(x, 4 - (x * x) / 110, 5, paint.pink)
    ),
    drawCircle(0, -46, 6.5, paint.pink)
  )
  return [
    hat,
    strokePath('M-58-36q-8-6-2-11t-1-12', paint.pink, 3),
    strokePath('M60-32q3-8 8-4t7-5', paint.purple, 3),
    drawSparkle(-34, -62, 1.1, paint.yellow),
    drawCircle(-10, -68, 3, paint.turquoise),
    drawCircle(58, -58, 3, paint.orange)
  ].join('')
}

function drawFlowerCrown(): string {
  const leaf = fillPath('M0 8Q-11-6 0-18 11-6 0 8Z', paint.green)
  return [
    ...[-68, -42, -15, 15, 42, 68].map((degrees) => drawAroundOrigin(degrees, 51, leaf)),
    drawAroundOrigin(-56, 48, drawFlower(0.9, paint.purple, paint.yellow)),
    drawAroundOrigin(56, 48, drawFlower(0.9, paint.red, paint.yellow)),
    drawAroundOrigin(-30, 48, drawFlower(1.05, paint.yellow, paint.orange)),
    drawAroundOrigin(30, 48, drawFlower(1.05, paint.orange, paint.cream)),
    drawAroundOrigin(0, 48, drawFlower(1.3, paint.pink, paint.yellow))
  ].join('')
}

function drawBandana(): string {
  return [
    fillPath('M44 26q12-14 24-10-6 14-24 10Zm0 2q19 0 22 16-17 2-22-16Z', paint.gold),
    fillPath('M-47 22Q0 48 47 22 36 52 0 71-36 52-47 22Z', paint.red),
    fillPath('M-47 22Q0 48 47 22 39 47 0 61-39 47-47 22Z', paint.blue),
    fillPath('M-47 22Q0 46 47 22 40 44 0 52-40 44-47 22Z', paint.yellow),
    drawCircle(45, 26, 6, paint.yellow)
  ].join('')
}

function drawVueltiaoHat(): string {
  const brim = 'M-66-14Q-70-22-60-20 0-2 60-20 70-22 66-14 50 13 0 13T-66-14Z'
  const weave = 'M-46-4l5 6 6-3 5 6 6-4 6 6 6-5 6 6 6-6 6 5 6-6 6 4 5-6 6 3 5-6'
  return groupShapes(
    'translate(-3 -42) rotate(-8)',
    drawEllipse(0, -15, 62, 12, paint.charcoal),
    strokePath('M-54-15Q0-31 54-15', paint.cream, 2.5),
    fillPath('M-29-8-26-38Q0-46 26-38L29-8Q0 2-29-8Z', paint.cream),
    strokePath('M-26-37Q0-45 26-37', paint.charcoal, 3.5),
    fillPath('M-27-30Q0-34 27-30l1 13Q0-20-28-17Z', paint.charcoal),
    ...[-21, -10.5, 0, 10.5, 21].map((x) =>
      fillPath(`M${x} ${-30 + (x * x) / 300}l4 4.5-4 4.5-4-4.5Z`, paint.cream)
    ),
    fillPath(brim, paint.cream),
    strokePath(brim, paint.charcoal, 2.5),
    strokePath('M-57-13Q0 6 57-13', paint.charcoal, 3),
    strokePath(weave, paint.charcoal, 2.2)
  )
}

function drawButterflies(): string {
  return [
    drawButterfly(34, -48, 25, 1.35),
    drawButterfly(-46, -34, -35, 1),
    drawButterfly(-10, -68, -10, 0.7),
    drawButterfly(62, -2, 40, 0.7),
    drawButterfly(-54, 32, -20, 0.8),
    drawButterfly(40, 44, 15, 0.95)
  ].join('')
}

function drawCrown(): string {
  const crown = groupShapes(
    'translate(-9 -38) rotate(-12)',
    fillPath('M-26-8Q-26-30 0-30T26-8Z', paint.darkRed),
    fillPath('M-29 0-36-32l20 15L0-39l16 22 20-15L29 0Z', paint.yellow),
    fillPath('M0-39l16 22 20-15L29 0H0Z', paint.gold),
    drawRect(-31, -6, 62, 11, 5.5, paint.cream),
    fillPath('M0-23l5 7-5 7-5-7Z', paint.green),
    drawCircle(0, -40, 4.5, paint.red),
    drawCircle(0, -0.5, 3, paint.red),
    mirrorShapes(drawCircle(36, -33, 4, paint.red), drawCircle(17, -0.5, 2.6, paint.blue))
  )
  return crown + drawSparkle(48, -58, 1.4, paint.gold) + drawSparkle(62, -36, 0.8, paint.gold)
}

const DRAWINGS: Record<DecorationCode, () => string> = {
  bow_tie: drawBowTie,
  party_hat: drawPartyHat,
  flower_crown: drawFlowerCrown,
  bandana: drawBandana,
  vueltiao_hat: drawVueltiaoHat,
  butterflies: drawButterflies,
  crown: drawCrown
}

export function drawDecoration(code: DecorationCode): string {
  const { left, top, size } = PORTRAIT_BOX
  return `<svg viewBox="${left} ${top} ${size} ${size}">${DRAWINGS[code]()}</svg>`
}
