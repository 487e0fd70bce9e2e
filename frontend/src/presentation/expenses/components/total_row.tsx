import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { useFormatters } from '@/i18n/use_formatters'
import { spacing } from '@/theme/tokens'

import { Meter } from '../../components/meter'

interface TotalRowProps {
  leading: ReactNode
  name: string
  amountCop: number
  /** The row's share of the period's total. */
  fraction: number
  color: string
}

export function TotalRow({ leading, name, amountCop, fraction, color }: TotalRowProps): ReactNode {
  const { formatCop } = useFormatters()
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.meter}>
        <Meter name={name} valueText={formatCop(amountCop)} fraction={fraction} color={color} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  meter: { flex: 1 }
})
