import type { ReactNode } from 'react'
import Svg, { Circle, Path } from 'react-native-svg'

import { countDaysBetween } from '@/domain/calendar_date'
import type { Weight } from '@/domain/records'
import type { BookTheme } from '@/theme/book_themes'

const WIDTH = 300
const HEIGHT = 190
const MARGIN = 12
/** With more points than this, only the last one has a dot. */
const MAXIMUM_DOT_COUNT = 24

interface WeightCurveProps {
  /** At least two, oldest first. */
  weights: Weight[]
  theme: BookTheme
}

/** A sketch of the whole life's weights, drawn from zero so that small changes look small. */
export function WeightCurve({ weights, theme }: WeightCurveProps): ReactNode {
  const days = weights.map(({ on }) => countDaysBetween(weights[0]?.on ?? on, on))
  const daySpan = Math.max(1, ...days)
  const maximumKg = Math.max(...weights.map(({ kg }) => Number(kg)))
  const points = weights.map(({ id, kg }, index) => ({
    id,
    x: MARGIN + ((days[index] ?? 0) / daySpan) * (WIDTH - 2 * MARGIN),
    y: HEIGHT - (Number(kg) / maximumKg) * (HEIGHT - MARGIN)
  }))
  const line = `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`
  const dots = points.length > MAXIMUM_DOT_COUNT ? points.slice(-1) : points

  return (
    <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      <Path d={`${line}V${HEIGHT}H${MARGIN}Z`} fill={theme.accent} fillOpacity={0.16} />
      <Path d={`M0 ${HEIGHT - 1}H${WIDTH}`} stroke={theme.line} strokeWidth={2} />
      <Path d={line} fill="none" stroke={theme.accent} strokeWidth={3} strokeLinejoin="round" />
      {dots.map(({ id, x, y }) => (
        <Circle
          key={id}
          cx={x}
          cy={y}
          r={4.5}
          fill={theme.paper.color}
          stroke={theme.accent}
          strokeWidth={2.5}
        />
      ))}
    </Svg>
  )
}
