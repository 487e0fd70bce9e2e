import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Pet } from '@/domain/records'
import { colors, spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { useHasLargeText } from '../../components/use_scaled_width'
import { PetPhoto } from '../../records/components/pet_photo'
import { usePetLabels } from '../../records/use_pet_labels'
import { SyncBadge } from '../../sync/components/sync_badge'
import { useLatestWeightText } from '../../weights/use_latest_weight_text'

interface PetIdentityProps {
  pet: Pet
}

export function PetIdentity({ pet }: PetIdentityProps): ReactNode {
  const { t } = useTranslation('records')
  const { species, age } = usePetLabels(pet)
  const weight = useLatestWeightText(pet)
  const hasLargeText = useHasLargeText()
  const sex = pet.sex === 'male' || pet.sex === 'female' ? t(`pet.sex.${pet.sex}`) : null

  return (
    <View style={styles.row}>
      <PetPhoto pet={pet} size={hasLargeText ? 56 : 76} hasRing />
      <View style={styles.text}>
        <AppText variant="title" color={colors.onPrimary} accessibilityRole="header">
          {pet.name}
        </AppText>
        <AppText variant="label" color={colors.onPrimary}>
          {[pet.breed || species, sex, age, weight].filter(Boolean).join(' · ')}
        </AppText>
        <SyncBadge recordId={pet.id} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
    backgroundColor: colors.primary
  },
  text: { flex: 1, alignItems: 'flex-start', gap: 2 }
})
