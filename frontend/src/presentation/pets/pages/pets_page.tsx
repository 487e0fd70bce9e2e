import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useSyncNow } from '@/sync/hooks/use_account'
import { useActivePets, useHousehold, usePets } from '@/sync/hooks/use_household'
import { usePlan } from '@/sync/hooks/use_plan'

import { ClinicsSection } from '../../clinics/components/clinics_section'
import { EmptyState } from '../../components/empty_state'
import { Fab } from '../../components/fab'
import { Page } from '../../components/page'
import { useAction } from '../../errors/use_action'
import { TotalsLink } from '../../expenses/components/totals_link'
import { PetSelectionBanner } from '../../plans/components/pet_selection_banner'
import { useMemberName } from '../../records/use_member_name'
import { PetSection } from '../components/pet_section'
import { useAddPet } from '../use_add_pet'

export function PetsPage(): ReactElement {
  const { t } = useTranslation(['pets', 'common', 'expenses'])
  const { household, isOwner } = useHousehold()
  const ownerName = useMemberName()(household.owner_id)
  const syncNow = useSyncNow()
  const addPet = useAction(useAddPet())
  const limit = usePlan().limits.active_pets
  const pets = usePets()
  const activePets = useActivePets()
  const inactivePets = pets.filter((pet) => !pet.active)

  return (
    <Page
      title={t('common:tabs.pets')}
      leading="none"
      onRefresh={syncNow}
      fab={isOwner && pets.length > 0 && <Fab label={t('add')} onPress={addPet.run} />}
    >
      <PetSelectionBanner />
      {pets.length === 0 && (
        <EmptyState
          illustration="pets"
          title={t('empty.title')}
          message={isOwner ? t('empty.owner') : t('empty.member', { owner: ownerName })}
          action={isOwner ? { label: t('add'), icon: Plus, onPress: addPet.run } : undefined}
        />
      )}
      <PetSection
        title={t('sections.active')}
        detail={t('sections.usage', { used: activePets.length, limit })}
        pets={activePets}
      />
      <PetSection
        title={t('sections.deactivated')}
        pets={inactivePets.filter((pet) => pet.is_deactivated_by_plan)}
      />
      <PetSection
        title={t('sections.archived')}
        pets={inactivePets.filter((pet) => !pet.is_deactivated_by_plan)}
      />
      <ClinicsSection />
      {pets.length > 0 && <TotalsLink heading={t('expenses:totals.heading')} />}
    </Page>
  )
}
