import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { LimitName } from '@/domain/plans'
import { useFormatters } from '@/i18n/use_formatters'
import { useHousehold, useMembers, usePets } from '@/sync/hooks/use_household'
import { usePlan } from '@/sync/hooks/use_plan'
import { useRecords } from '@/sync/hooks/use_records'
import { colors } from '@/theme/tokens'

import { useClinics } from '../../clinics/use_clinics'
import { Button } from '../../components/button'
import { Card } from '../../components/card'
import { Meter } from '../../components/meter'
import { Note } from '../../components/note'
import { useAppNavigation } from '../../navigation/use_app_navigation'
import { useVetLinks } from '../../vet_links/use_vet_links'

export function UsageCard(): ReactNode {
  const { t } = useTranslation('plans')
  const { formatDecimal } = useFormatters()
  const navigation = useAppNavigation()
  const { household, isOwner } = useHousehold()
  const { limits, is_vet_link_limit_per_pet } = usePlan()
  const pets = usePets()
  const members = useMembers()
  const { clinics } = useClinics()
  const { rows: documents } = useRecords('documents', { householdId: household.id })
  // Only owners can list the links, and only online.
  const { data: links } = useVetLinks()
  const countLargestPerPet = (rows: { pet_id: string }[]): number =>
    Math.max(0, ...pets.map((pet) => rows.filter(({ pet_id }) => pet_id === pet.id).length))
  const usages: { name: LimitName; count: number }[] = [
    { name: 'active_pets', count: pets.filter((pet) => pet.active).length },
    { name: 'members', count: members.length },
    { name: 'clinics', count: clinics.length },
    { name: 'documents_per_pet', count: countLargestPerPet(documents) }
  ]
  if (links) {
    const count = is_vet_link_limit_per_pet ? countLargestPerPet(links) : links.length
    usages.push({ name: 'vet_links', count })
  }

  return (
    <Card>
      {usages.map(({ name, count }) => (
        <Meter
          key={name}
          name={t(`comparison.limits.${name}`)}
          valueText={t('usage.value', {
            used: formatDecimal(count),
            limit: formatDecimal(limits[name])
          })}
          fraction={count / limits[name]}
          color={count >= limits[name] ? colors.warning : colors.progress}
        />
      ))}
      {usages.some(({ name, count }) => count > limits[name]) && <Note text={t('usage.over')} />}
      {isOwner && pets.some((pet) => pet.is_deactivated_by_plan) && (
        <Button
          variant="tinted"
          size="small"
          label={t('selection.open')}
          onPress={() => navigation.navigate('PetSelection')}
        />
      )}
    </Card>
  )
}
