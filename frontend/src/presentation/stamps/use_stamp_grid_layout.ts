import { useWindowDimensions } from 'react-native'

import { useScaledWidth } from '../components/use_scaled_width'

const MAXIMUM_STAMP_SIZE = 104
/** The screen's margins, and the paper's spine and padding. */
const HORIZONTAL_INSET = 72
const MINIMUM_THREE_COLUMN_WIDTH = 300

export function useStampGridLayout(): { columnCount: number; stampSize: number } {
  const { width } = useWindowDimensions()
  const columnCount = useScaledWidth() < MINIMUM_THREE_COLUMN_WIDTH ? 2 : 3
  const columnWidth = (width - HORIZONTAL_INSET) / columnCount
  return { columnCount, stampSize: Math.min(MAXIMUM_STAMP_SIZE, Math.floor(columnWidth * 0.92)) }
}
