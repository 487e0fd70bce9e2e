import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { spacing } from '@/theme/tokens'

import { AppText } from './app_text'
import { ProgressBar } from './progress_bar'

interface MeterProps {
  name: string
  valueText: string
  fraction: number
  color?: string
}

/** A name and its value over a progress bar. */
export function Meter({ name, valueText, fraction, color }: MeterProps): ReactElement {
  return (
    <View accessible style={styles.meter}>
      <View style={styles.texts}>
        <AppText style={styles.name}>{name}</AppText>
        <AppText variant="bodyMedium">{valueText}</AppText>
      </View>
      <ProgressBar fraction={fraction} color={color} label={`${name}: ${valueText}`} />
    </View>
  )
}

const styles = StyleSheet.create({
  meter: { gap: spacing.xs },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: spacing.sm
  },
  name: { flexShrink: 1 }
})
