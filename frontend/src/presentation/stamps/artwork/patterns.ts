import type { StampDefinition } from '@/domain/stamp_album'

import { createCirclePath, getPolarPoint } from './frames'

function repeatPath(count: number, createPath: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => createPath(index)).join('')
}

function createSparklePath(point: string, size: number): string {
  const back = -size
  return `M${point}m0 ${back}q0 ${size} ${size} ${size}q${back} 0 ${back} ${size}q0 ${back} ${back} ${back}q${size} 0 ${size} ${back}Z`
}

/** Even-odd paths that fill a stamp's panel behind its motif. */
export const STAMP_PATTERNS: Record<StampDefinition['pattern'], string> = {
  rays: repeatPath(12, (index) => {
    const [start, end] = [-0.25, 0.25].map((offset) => getPolarPoint(60, (index + offset) / 12))
    return `M0 0L${start}L${end}Z`
  }),
  dots: repeatPath(49, (index) => {
    const row = Math.floor(index / 7)
    return createCirclePath(2.6, (index % 7) * 12 - 36 + (row % 2) * 6, row * 11 - 33)
  }),
  waves: repeatPath(
    7,
    (index) =>
      `M-42 ${index * 12 - 38}q7-6 14 0${'t14 0'.repeat(5)}v5q-7 6-14 0${'t-14 0'.repeat(5)}Z`
  ),
  rings: repeatPath(8, (index) => createCirclePath(10 + index * 5.5, 0, -3)),
  stripes: repeatPath(10, (index) => `M${index * 16 - 116} 40l80-80h8l-80 80Z`),
  sparkles: repeatPath(11, (index) =>
    createSparklePath(getPolarPoint(index % 2 ? 23 : 28, index / 11), index % 2 ? 4.5 : 7)
  )
}
