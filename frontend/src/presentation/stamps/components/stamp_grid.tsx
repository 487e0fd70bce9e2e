import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { StampSlot } from '@/domain/stamp_album'
import type { BookTheme } from '@/theme/book_themes'

import { useStampGridLayout } from '../use_stamp_grid_layout'
import { StampCell } from './stamp_cell'

/** Stamps lean a little, as if stuck on by hand. */
const TILT_DEGREES = [-4, 3, -2, 4, -3, 2, 5]

interface StampGridProps {
  slots: StampSlot[]
  theme: BookTheme
  /** The least height of a row, to spread the rows over a page. */
  rowHeight?: number
  canClaim: boolean
  onSelect(code: string): void
}

export function StampGrid({
  slots,
  theme,
  rowHeight,
  canClaim,
  onSelect
}: StampGridProps): ReactNode {
  const { columnCount, stampSize } = useStampGridLayout()
  return (
    <View style={styles.grid}>
      {slots.map((slot, index) => (
        <View
          key={slot.definition.code}
          style={[
            styles.cell,
            { width: `${Math.floor(100 / columnCount)}%`, minHeight: rowHeight }
          ]}
        >
          <StampCell
            slot={slot}
            theme={theme}
            size={stampSize}
            tiltDegrees={TILT_DEGREES[index % TILT_DEGREES.length] ?? 0}
            canClaim={canClaim}
            onPress={() => onSelect(slot.definition.code)}
          />
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { paddingVertical: 6 }
})
