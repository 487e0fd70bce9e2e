import { paint } from '@/theme/illustration_palette'

import {
  drawCircle,
  drawEllipse,
  drawRect,
  fillPath,
  groupShapes,
  mirrorShapes,
  strokePath
} from './shapes'

// Each character sits on its origin and is about 105 units tall.

export type Mood = 'happy' | 'content' | 'puzzled'

const HEAD_TILT_DEGREES: Record<Mood, number> = { happy: 6, content: 9, puzzled: -12 }

function drawEyes(mood: Mood): string {
  if (mood === 'content') return mirrorShapes(strokePath('M8-2q4-5 8 0', paint.ink, 2.4))
  return (
    mirrorShapes(drawEllipse(12, -3, 3.3, 3.8, paint.ink)) +
    drawCircle(-10.9, -4.4, 1.2, paint.white) +
    drawCircle(13.1, -4.4, 1.2, paint.white) +
    (mood === 'puzzled' ? mirrorShapes(strokePath('M9-12l6 2.5', paint.ink, 1.8)) : '')
  )
}

function drawCollar(color: string): string {
  return strokePath('M-17-51q17 11 34 0', color, 5.5) + drawCircle(0, -41, 4.6, paint.yellow)
}

function drawLegs(fur: string, shade: string): string {
  return mirrorShapes(
    drawEllipse(27, -3.5, 9, 4.5, paint.white),
    strokePath('M17.5-28v20', shade, 1.6),
    drawRect(3.5, -27, 13, 26, 6, fur),
    drawEllipse(10.5, -3.5, 8.5, 5.5, paint.white),
    strokePath('M8.5-2v3M13-2v3', shade, 1.2)
  )
}

export function drawDog(mood: Mood): string {
  const head = groupShapes(
    `translate(0 -75) rotate(${HEAD_TILT_DEGREES[mood]})`,
    fillPath('M0-27c18 0 27 12 28 27S16 25 0 25-29 15-28 0-18-27 0-27Z', paint.fur),
    fillPath('M-3-26.9h6C3-12 5-2 11 3c11 9 4 22-11 22S-22 12-11 3C-5-2-3-12-3-26.9Z', paint.white),
    mirrorShapes(
      fillPath('M15-24c12-4 23 8 25 24 1.5 13-7 19-12 13-5-7-3-24-13-37Z', paint.brown),
      drawEllipse(19, 7, 4, 2.6, paint.pink)
    ),
    drawEyes(mood),
    mood === 'happy' ? fillPath('M-4.5 15 0 13l4.5 2v4a4.5 4.5 0 0 1-9 0Z', paint.pink) : '',
    fillPath('M0 3c7 0 7 4 0 7.5C-7 7-7 3 0 3Z', paint.ink),
    strokePath(
      mood === 'puzzled' ? 'M0 9v5m-5 3q5-5 10 0' : 'M-8 13q5 5 8-1v-3 3q3 6 8 1',
      paint.ink,
      1.8
    )
  )
  return [
    strokePath('M-26-12c-13-2-19-12-17-24', paint.brown, 8),
    mirrorShapes(drawEllipse(19, -15, 14, 15, paint.furShade)),
    fillPath('M-16-56h32c7 16 9 38 4 54h-40c-5-16-3-38 4-54Z', paint.fur),
    drawRect(-5, -22, 10, 20, 2, paint.furShade),
    drawLegs(paint.fur, paint.furShade),
    fillPath('M-12-52h24c2 14-4 26-12 33-8-7-14-19-12-33Z', paint.white),
    drawCollar(paint.blue),
    head
  ].join('')
}

export function drawCat(mood: Mood): string {
  const head = groupShapes(
    `translate(0 -72) rotate(${HEAD_TILT_DEGREES[mood]})`,
    mirrorShapes(
      fillPath('M6-21 23-35q4-2 4.5 2L28-6Z', paint.slate),
      fillPath('M14-21l9-8 .8 15Z', paint.pink)
    ),
    fillPath('M0-24c19 0 30 11 30 26S16 23 0 23-30 17-30 2-19-24 0-24Z', paint.slate),
    fillPath('M0-6c3 8 8 10 14 14 6 7-2 15-14 15S-20 15-14 8C-8 4-3 2 0-6Z', paint.white),
    strokePath('M0-22v8M-7-21.5l1 6M7-21.5l-1 6', paint.slateShade, 2.6),
    mirrorShapes(
      drawEllipse(20, 6, 4, 2.6, paint.pink),
      strokePath('M26 8l12-2M25 12l11 3', paint.ink, 1.2)
    ),
    drawEyes(mood),
    fillPath('M0 5c5 0 5 2 0 5.5C-5 7-5 5 0 5Z', paint.red),
    strokePath(
      mood === 'puzzled' ? 'M0 10v3m-4 3q4-5 8 0' : 'M-6 13q4 4 6-2 2 6 6 2',
      paint.ink,
      1.6
    )
  )
  return [
    strokePath('M-24-8c-22 0-22-20-17-30s1-17-5-19', paint.slateShade, 7.5),
    mirrorShapes(drawEllipse(17, -16, 14, 16, paint.slateShade)),
    fillPath('M-15-56h30c7 16 9 38 4 54h-38c-5-16-3-38 4-54Z', paint.slate),
    drawRect(-5, -22, 10, 20, 2, paint.slateShade),
    drawLegs(paint.slate, paint.slateShade),
    fillPath('M-11-52h22c2 14-4 24-11 31-7-7-13-17-11-31Z', paint.white),
    drawCollar(paint.red),
    head
  ].join('')
}
