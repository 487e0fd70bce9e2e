import type { StampDefinition } from '@/domain/stamp_album'

export const STAMP_VIEW_BOX = '-50 -50 100 100'

export interface StampFrame {
  outline: string
  panel: string
  /** Drawn behind the outline. */
  ribbons?: string
}

export function getPolarPoint(radius: number, turns: number): string {
  const angle = turns * 2 * Math.PI
  return `${(radius * Math.sin(angle)).toFixed(1)} ${(-radius * Math.cos(angle)).toFixed(1)}`
}

export function createCirclePath(radius: number, x = 0, y = 0): string {
  const arc = `a${radius} ${radius} 0 1 0`
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`
}

/** Returns a polygon whose vertices take the `radii` in turn. */
function createPolygonPath(vertexCount: number, ...radii: number[]): string {
  const vertices = Array.from({ length: vertexCount }, (_, index) =>
    getPolarPoint(radii[index % radii.length] ?? 0, index / vertexCount)
  )
  return `M${vertices.join('L')}Z`
}

function createScallopPath(lobeCount: number, radius: number, lobeRadius: number): string {
  const lobes = Array.from(
    { length: lobeCount },
    (_, index) =>
      `A${lobeRadius} ${lobeRadius} 0 0 1 ${getPolarPoint(radius, (index + 1) / lobeCount)}`
  )
  return `M${getPolarPoint(radius, 0)}${lobes.join('')}Z`
}

const POSTAGE_OUTLINE = [
  'M-38.5-44h5.5',
  'h2.5a3 3 0 0 0 6 0h2.5'.repeat(6),
  'h5.5v5.5',
  'v2.5a3 3 0 0 0 0 6v2.5'.repeat(7),
  'v5.5h-5.5',
  'h-2.5a3 3 0 0 0-6 0h-2.5'.repeat(6),
  'h-5.5v-5.5',
  'v-2.5a3 3 0 0 0 0-6v-2.5'.repeat(7),
  'Z'
].join('')

export const STAMP_FRAMES: Record<StampDefinition['frame'], StampFrame> = {
  seal: { outline: createPolygonPath(40, 46, 40.5), panel: createCirclePath(34) },
  postage: { outline: POSTAGE_OUTLINE, panel: 'M-30-35.5H30v71H-30Z' },
  shield: {
    outline: 'M0-46Q18-36 40-36V2Q40 32 0 46-40 32-40 2V-36Q-18-36 0-46Z',
    panel: 'M0-38Q15-30 33-29V2Q33 27 0 38.5-33 27-33 2V-29Q-15-30 0-38Z'
  },
  flower: { outline: createScallopPath(10, 37, 12.5), panel: createCirclePath(32.5) },
  hexagon: { outline: createPolygonPath(6, 46.5), panel: createPolygonPath(6, 38.5) },
  arch: {
    outline: 'M-38 39V-7a38 38 0 0 1 76 0V39q0 5-5 5H-33q-5 0-5-5Z',
    panel: 'M-31 37V-7a31 31 0 0 1 62 0V37Z'
  },
  ticket: {
    outline:
      'M-33-40H33a11 11 0 0 0 11 11V29a11 11 0 0 0-11 11H-33a11 11 0 0 0-11-11V-29a11 11 0 0 0 11-11Z',
    panel:
      'M-27-33H27a17 17 0 0 0 10 10V23a17 17 0 0 0-10 10H-27a17 17 0 0 0-10-10V-23a17 17 0 0 0 10-10Z'
  },
  rosette: {
    outline: createScallopPath(20, 37.5, 6.2),
    panel: createCirclePath(31.5),
    ribbons: 'M-28 14-44 38l12-1 5 10L-8 24ZM28 14 44 38l-12-1-5 10L8 24Z'
  },
  tag: {
    outline: `M-11-36A11 11 0 1 1 11-36 40 40 0 1 1-11-36Z${createCirclePath(4, 0, -38.5)}`,
    panel: createCirclePath(32.5, 0, 2.5)
  },
  house: {
    outline: 'M0-46 18-33v-7h11v15l16 12-6 5V43H-39V-8l-6-5Z',
    panel: 'M0-37 32-13V36H-32V-13Z'
  }
}
