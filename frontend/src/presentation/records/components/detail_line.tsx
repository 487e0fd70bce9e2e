import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { colors, spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'

export interface DetailLineProps {
  label: string
  value: string | null | undefined
}

export function DetailLine({ label, value }: DetailLineProps): ReactNode {
  return (
    <View style={styles.line} accessible>
      <AppText variant="caption">{label}</AppText>
      <AppText variant="bodyMedium" selectable>
        {value}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  line: { borderTopWidth: 1, borderTopColor: colors.divider, paddingTop: spacing.md }
})
