import ChevronRight from 'lucide-react-native/icons/chevron-right'
import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Pet } from '@/domain/records'
import { useHousehold } from '@/sync/hooks/use_household'
import { colors, spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { Badge } from '../../components/badge'
import { Card } from '../../components/card'
import { Touchable } from '../../components/touchable'
import { useHasLargeText } from '../../components/use_scaled_width'
import { useAppNavigation } from '../../navigation/use_app_navigation'
import { PetPhoto } from '../../records/components/pet_photo'
import { usePetLabels } from '../../records/use_pet_labels'
import { SyncBadge } from '../../sync/components/sync_badge'
import { PetOptionsButton } from './pet_options_button'

const ALERT_ICONS = { allergies: TriangleAlert, conditions: HeartPulse }

interface PetListCardProps {
  pet: Pet
}

export function PetListCard({ pet }: PetListCardProps): ReactElement {
  const { t } = useTranslation('pets')
  const navigation = useAppNavigation()
  const { isOwner } = useHousehold()
  const { species, age } = usePetLabels(pet)
  const hasLargePhoto = !useHasLargeText() && pet.active
  const alertFields = (['allergies', 'conditions'] as const).filter(
    (field) => pet.active && pet[field].length > 0
  )

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('PetRecord', { petId: pet.id })}
        style={styles.link}
      >
        <PetPhoto pet={pet} size={hasLargePhoto ? 64 : 44} />
        <View style={styles.texts}>
          <AppText variant={pet.active ? 'section' : 'bodyMedium'}>{pet.name}</AppText>
          <AppText variant="caption">
            {[species, pet.breed, age].filter(Boolean).join(' · ')}
          </AppText>
          <View style={[styles.badges, alertFields.length > 0 && styles.alertBadges]}>
            {alertFields.map((field) => (
              <Badge
                key={field}
                tone="danger"
                icon={ALERT_ICONS[field]}
                label={t(`card.${field}`, { count: pet[field].length })}
              />
            ))}
            <SyncBadge recordId={pet.id} />
          </View>
        </View>
        {!isOwner && <ChevronRight color={colors.textSecondary} size={20} />}
      </Touchable>
      {isOwner && <PetOptionsButton pet={pet} />}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md
  },
  texts: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  alertBadges: { marginTop: spacing.xs }
})
