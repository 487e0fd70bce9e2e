import type { CalendarDate } from '@/domain/calendar_date'
import { getTimeFraction, listTimeTicks, listValueTicks } from '@/domain/chart_scale'
import type { Formatters } from '@/i18n/formatters'

export const CANVAS_HEIGHT = 164
export const TIME_LABEL_WIDTH = 64

/** Keeps the markers of the outermost points inside the canvas. */
const PLOT_INSET = 12
const VALUE_LABEL_CHARACTER_WIDTH = 9
const MINIMUM_TIME_TICK_COUNT = 3

export interface ChartPoint {
  date: CalendarDate
  value: number
}

export interface Position {
  x: number
  y: number
}

/** Coordinates are relative to the canvas, which spans the chart's whole width. */
export interface LineChartLayout {
  width: number
  /** The space that the value labels take, left of the grid. */
  gridLeft: number
  baselineY: number
  positions: Position[]
  valueLabels: { text: string; y: number }[]
  timeLabels: { text: string; x: number }[]
}

export function createLineChartLayout(
  points: readonly ChartPoint[],
  width: number,
  { formatDate, formatDecimal }: Formatters
): LineChartLayout {
  const values = points.map((point) => point.value)
  const valueTicks = listValueTicks(Math.min(...values), Math.max(...values))
  const lowestTick = Math.min(...valueTicks)
  const valueSpan = Math.max(...valueTicks) - lowestTick
  const baselineY = CANVAS_HEIGHT - PLOT_INSET
  const getY = (value: number): number =>
    baselineY - ((value - lowestTick) / valueSpan) * (baselineY - PLOT_INSET)
  const valueLabels = valueTicks.map((tick) => ({ text: formatDecimal(tick, 4), y: getY(tick) }))

  const characterCount = Math.max(...valueLabels.map((label) => label.text.length))
  const gridLeft = (characterCount + 1) * VALUE_LABEL_CHARACTER_WIDTH
  const plotWidth = width - gridLeft - 2 * PLOT_INSET
  const from = points[0]?.date ?? ''
  const to = points.at(-1)?.date ?? ''
  const getX = (date: CalendarDate): number =>
    gridLeft + PLOT_INSET + getTimeFraction(date, from, to) * plotWidth

  const tickCount = Math.max(MINIMUM_TIME_TICK_COUNT, Math.floor(plotWidth / TIME_LABEL_WIDTH))
  const { unit, dates } = listTimeTicks(from, to, tickCount)
  const formatTick = (date: CalendarDate): string => {
    if (unit === 'day') return formatDate(date, 'shortDayMonth')
    return date.endsWith('-01-01') ? date.slice(0, 4) : formatDate(date, 'shortMonth')
  }

  return {
    width,
    gridLeft,
    baselineY,
    positions: points.map((point) => ({ x: getX(point.date), y: getY(point.value) })),
    valueLabels,
    timeLabels: dates.map((date) => ({ text: formatTick(date), x: getX(date) }))
  }
}
