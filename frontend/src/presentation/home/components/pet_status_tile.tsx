import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { radius, spacing, tones } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { Skeleton } from '../../components/skeleton'
import { useHasLargeText } from '../../components/use_scaled_width'
import type { PetStatusText } from '../use_pet_status_text'

interface PetStatusTileProps {
  status: PetStatusText | null
}

export function PetStatusTile({ status }: PetStatusTileProps): ReactNode {
  const hasLargeText = useHasLargeText()
  if (!status) return <Skeleton height={48} borderRadius={radius.input} />
  const { color, tint } = tones[status.tone]
  return (
    <View style={[styles.tile, { backgroundColor: tint }]}>
      <View style={styles.titleRow}>
        <status.icon color={color} size={15} />
        <AppText
          variant="captionMedium"
          color={color}
          numberOfLines={hasLargeText ? undefined : 1}
          style={styles.title}
        >
          {status.title}
        </AppText>
      </View>
      <AppText variant="small" color={color}>
        {status.detail}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { paddingHorizontal: spacing.sm, paddingVertical: 6, borderRadius: radius.input },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1 }
})
