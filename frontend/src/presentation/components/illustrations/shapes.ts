import { paint } from '@/theme/illustration_palette'

// Each function returns SVG markup, from which the illustrations are composed.

export function drawCircle(x: number, y: number, radius: number, fill: string): string {
  return drawEllipse(x, y, radius, radius, fill)
}

export function drawEllipse(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  fill: string
): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`
}

export function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
  fill: string
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`
}

export function fillPath(path: string, fill: string): string {
  return `<path d="${path}" fill="${fill}"/>`
}

export function strokePath(path: string, color: string, width = 3): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`
}

export function groupShapes(transform: string, ...shapes: string[]): string {
  return `<g transform="${transform}">${shapes.join('')}</g>`
}

/** Returns `shapes` together with their reflection in the line x = 0. */
export function mirrorShapes(...shapes: string[]): string {
  return shapes.join('') + groupShapes('scale(-1 1)', ...shapes)
}

export function drawHeart(x: number, y: number, scale: number, fill: string): string {
  const path = 'M0 9C-13 0-11-9-5-9c2.5 0 4 1.5 5 3.5C1-7.5 2.5-9 5-9 11-9 13 0 0 9Z'
  return groupShapes(`translate(${x} ${y}) scale(${scale})`, fillPath(path, fill))
}

export function drawSparkle(
  x: number,
  y: number,
  scale: number,
  fill: string = paint.yellow
): string {
  const path = 'M0-7Q1-1 7 0 1 1 0 7-1 1-7 0-1-1 0-7Z'
  return groupShapes(`translate(${x} ${y}) scale(${scale})`, fillPath(path, fill))
}

export function drawPaw(x: number, y: number, scale: number, fill: string): string {
  return groupShapes(
    `translate(${x} ${y}) scale(${scale})`,
    fillPath('M0-1c4 0 8 5.5 7 8.5S2 9.5 0 9.5-6 10.5-7 7.5-4-1 0-1Z', fill),
    mirrorShapes(drawEllipse(3.4, -6.5, 2.6, 3.4, fill), drawEllipse(8.6, -1.5, 2.3, 3, fill))
  )
}

export function drawCross(x: number, y: number, armLength: number, color: string): string {
  const path = `M${x - armLength} ${y}h${2 * armLength}M${x} ${y - armLength}v${2 * armLength}`
  return strokePath(path, color, armLength * 0.8)
}
