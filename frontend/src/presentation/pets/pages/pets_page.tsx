import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Pet } from '@/domain/records'
import { useSyncNow } from '@/sync/hooks/use_account'
import { useActivePets, useHousehold, usePets } from '@/sync/hooks/use_household'
import { usePlan } from '@/sync/hooks/use_plan'

import { ClinicsMenuRow } from '../../clinics/components/clinics_menu_row'
import { EmptyState } from '../../components/empty_state'
import { Fab } from '../../components/fab'
import { MenuGroup } from '../../components/menu_group'
import { Page } from '../../components/page'
import { PageList } from '../../components/page_list'
import { SectionHeader } from '../../components/section_header'
import { useAction } from '../../errors/use_action'
import { TotalsLink } from '../../expenses/components/totals_link'
import { PetSelectionBanner } from '../../plans/components/pet_selection_banner'
import { useMemberName } from '../../records/use_member_name'
import { PetListCard } from '../components/pet_list_card'
import { useAddPet } from '../use_add_pet'

type InactiveSection = 'deactivated' | 'archived'

function listSectionItems(section: InactiveSection, pets: Pet[]): (InactiveSection | Pet)[] {
  return pets.length > 0 ? [section, ...pets] : []
}

export function PetsPage(): ReactElement {
  const { t } = useTranslation(['pets', 'clinics', 'common', 'expenses'])
  const { household, isOwner } = useHousehold()
  const ownerName = useMemberName()(household.owner_id)
  const syncNow = useSyncNow()
  const addPet = useAction(useAddPet())
  const limit = usePlan().limits.active_pets
  const pets = usePets()
  const activePets = useActivePets()
  const inactivePets = pets.filter((pet) => !pet.active)
  const items = [
    ...activePets,
    ...listSectionItems(
      'deactivated',
      inactivePets.filter((pet) => pet.is_deactivated_by_plan)
    ),
    ...listSectionItems(
      'archived',
      inactivePets.filter((pet) => !pet.is_deactivated_by_plan)
    )
  ]

  return (
    <Page
      title={t('common:tabs.pets')}
      leading="none"
      body="fixed"
      fab={isOwner && pets.length > 0 && <Fab label={t('add')} onPress={addPet.run} />}
    >
      <PageList
        items={items}
        renderItem={(item) =>
          typeof item === 'string' ? (
            <SectionHeader title={t(`sections.${item}`)} />
          ) : (
            <PetListCard pet={item} />
          )
        }
        getKey={(item) => (typeof item === 'string' ? item : item.id)}
        getItemType={(item) => (typeof item === 'string' ? 'heading' : 'pet')}
        onRefresh={syncNow}
        header={
          <>
            <PetSelectionBanner />
            {pets.length === 0 && (
              <EmptyState
                illustration="pets"
                title={t('empty.title')}
                message={isOwner ? t('empty.owner') : t('empty.member', { owner: ownerName })}
                action={isOwner ? { label: t('add'), icon: Plus, onPress: addPet.run } : undefined}
              />
            )}
            {activePets.length > 0 && (
              <SectionHeader
                title={t('sections.active')}
                detail={t('sections.usage', { used: activePets.length, limit })}
              />
            )}
          </>
        }
        footer={
          <>
            <SectionHeader title={t('clinics:summary.heading')} />
            <MenuGroup>
              <ClinicsMenuRow />
            </MenuGroup>
            {pets.length > 0 && (
              <>
                <SectionHeader title={t('expenses:totals.heading')} />
                <TotalsLink />
              </>
            )}
          </>
        }
      />
    </Page>
  )
}
