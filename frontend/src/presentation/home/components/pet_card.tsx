import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import type { Pet } from '@/domain/records'
import { colors, radius, shadows, spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { Touchable } from '../../components/touchable'
import { useHasLargeText } from '../../components/use_scaled_width'
import { useAppNavigation } from '../../navigation/use_app_navigation'
import { PetPhoto } from '../../records/components/pet_photo'
import { usePetLabels } from '../../records/use_pet_labels'
import { SyncBadge } from '../../sync/components/sync_badge'
import { usePetStatusText } from '../use_pet_status_text'
import { PetStatusTile } from './pet_status_tile'

const CARD_WIDTH = 164

interface PetCardProps {
  pet: Pet
  isWide?: boolean
  minWidth?: number
}

export function PetCard({ pet, isWide = false, minWidth }: PetCardProps): ReactNode {
  const navigation = useAppNavigation()
  const { fontScale } = useWindowDimensions()
  const hasLargeText = useHasLargeText()
  const { species, age } = usePetLabels(pet)
  const status = usePetStatusText(pet)

  return (
    <Touchable
      testID="pet-card"
      accessibilityLabel={[pet.name, status?.title, status?.detail].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('PetRecord', { petId: pet.id, tab: status?.tab })}
      style={[
        styles.card,
        !isWide && { minWidth, width: CARD_WIDTH * Math.max(1, fontScale * 0.8) }
      ]}
    >
      <View style={isWide ? styles.wideIdentity : styles.identity}>
        <PetPhoto pet={pet} size={56} />
        <View style={styles.names}>
          <AppText variant="section" numberOfLines={hasLargeText ? undefined : 1}>
            {pet.name}
          </AppText>
          <AppText variant="caption">{[species, age].filter(Boolean).join(' · ')}</AppText>
          <SyncBadge recordId={pet.id} />
        </View>
      </View>
      <PetStatusTile status={status} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    ...shadows.card
  },
  identity: { gap: spacing.sm },
  wideIdentity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flexShrink: 1 }
})
