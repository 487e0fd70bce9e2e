import type { ThemeCode } from '@/domain/book_access'

import { createCirclePath } from '../../stamps/artwork/frames'

interface PatternLayer {
  path: string
  /** A layer without a stroke width is filled. */
  strokeWidth?: number
}

/** A repeating square tile. Each layer takes the pattern colour that has its index. */
interface SurfacePattern {
  tileSize: number
  layers: PatternLayer[]
}

type Point = [x: number, y: number]

/** Returns copies of `shape`, a path of relative commands, that start at each of `points`. */
function repeatShape(shape: string, ...points: Point[]): string {
  return points.map(([x, y]) => `M${x} ${y}${shape}`).join('')
}

function repeatCircle(radius: number, ...points: Point[]): string {
  return points.map(([x, y]) => createCirclePath(radius, x, y)).join('')
}

const TOE = 'a2.3 2.3 0 1 0 .1 0Z'
const PAW = `c4 0 8 6 6 8s-4 0-6 0-4 2-6 0 2-8 6-8Zm-7-3${TOE}m4-5${TOE}m6 0${TOE}m4 5${TOE}`
const LEAF = 'c1-13 9-19 21-19 0 12-7 19-21 19Z'
const MIRRORED_LEAF = 'c-1-13-9-19-21-19 0 12 7 19 21 19Z'
const SPARKLE = 'm0-5q0 5 5 5-5 0-5 5 0-5-5-5 5 0 5-5Z'
const DIAMOND = 'm0-7 5 7-5 7-5-7Z'
const BEAN = 'c-5-5 5-18 11-12s-6 17-11 12Z'
const FISH = 'c4-6 11-6 15-1l5-4v10l-5-4c-4 5-11 5-15-1Z'
const WINGS =
  'm0-1c-5-8-12-10-15-8 0 7 2 10 7 11-6 6 0 13 8 2 8 11 14 4 8-2 5-1 7-4 7-11-3-2-10 0-15 8Z'
const PETALS =
  'c-6-7-3-13 0-16 3 3 6 9 0 16 6-10 14-9 17-5-2 7-10 8-17 5 8 2 11 9 10 13-5 0-10-4-10-13 0 9-5 13-10 13-1-4 2-11 10-13-7 3-15 2-17-5 3-4 11-5 17 5Z'
const FLAME = 'c-6-2-3-8 0-12 3 4 6 10 0 12Z'
const BUTTERFLY_BODY = 'm-3-9q3 1 3 6v9m0-9q0-5 3-6'

export const SURFACE_PATTERNS: Record<ThemeCode, SurfacePattern> = {
  classic: {
    tileSize: 64,
    layers: [
      { path: repeatShape(PAW, [16, 16], [48, 48]) },
      { path: repeatCircle(1.4, [48, 16], [16, 48]) }
    ]
  },
  notebook: { tileSize: 18, layers: [{ path: 'M0 9h18M9 0v18', strokeWidth: 1 }] },
  coffee: {
    tileSize: 76,
    layers: [
      { path: repeatShape(BEAN, [54, 24], [10, 66]) },
      { path: repeatShape(LEAF, [12, 28], [46, 62]) },
      { path: repeatCircle(3.4, [8, 31], [15, 34], [42, 65], [49, 68]) },
      { path: repeatShape('c7-2 4-10 11-12', [54, 24], [10, 66]), strokeWidth: 1.4 }
    ]
  },
  caribbean: {
    tileSize: 64,
    layers: [
      { path: repeatShape('q8 8 16 0'.repeat(4), [0, 26], [0, 58]), strokeWidth: 2 },
      { path: repeatShape(FISH, [6, 12], [38, 44]) }
    ]
  },
  orchid: {
    tileSize: 84,
    layers: [
      { path: repeatShape(PETALS, [22, 22], [64, 64]) },
      { path: repeatShape('c7 2 6 12 0 12s-7-10 0-12Z', [22, 21], [64, 63]) },
      { path: repeatCircle(2, [22, 24], [64, 66], [64, 20], [22, 64]) }
    ]
  },
  jungle: {
    tileSize: 80,
    layers: [
      { path: `M5 36c-4-22 12-33 32-32 2 20-10 34-32 32ZM8 70${LEAF}` },
      { path: `M75 76c4-22-12-33-32-32-2 20 10 34 32 32ZM70 30${MIRRORED_LEAF}` },
      {
        path: 'M5 36 29 12m-16 4v12h12m-4-18v10h10M75 76 51 52m16 4v12H55m4-18v10H49M8 70l13-12M70 30 57 18',
        strokeWidth: 1.4
      }
    ]
  },
  picnic: { tileSize: 40, layers: [{ path: 'M0 0h40v20H20v20H0Z' }, { path: 'M0 0h20v20H0Z' }] },
  carnival: {
    tileSize: 80,
    layers: [
      { path: 'M8 20q2-9 8-5t8-2 7-5M50 70q8 3 8-4t8-3 7-6', strokeWidth: 2.6 },
      { path: repeatShape('l10 3-8 8Z', [56, 8], [12, 58]) },
      { path: repeatCircle(4, [40, 38], [70, 32], [34, 72]) },
      { path: repeatShape(DIAMOND, [16, 38], [42, 14], [56, 48]) }
    ]
  },
  macondo: {
    tileSize: 88,
    layers: [
      { path: repeatShape(WINGS, [22, 18], [66, 62]) },
      { path: repeatShape(BUTTERFLY_BODY, [22, 18], [66, 62]), strokeWidth: 1.6 }
    ]
  },
  candles: {
    tileSize: 84,
    layers: [
      { path: repeatCircle(11, [21, 15], [63, 57]) },
      { path: repeatShape('h7v17h-7Z', [17.5, 22], [59.5, 64]) },
      { path: repeatShape(FLAME, [21, 20], [63, 62]) },
      { path: repeatShape(SPARKLE, [62, 18], [20, 62]) + repeatCircle(1, [46, 34], [38, 76]) }
    ]
  }
}
