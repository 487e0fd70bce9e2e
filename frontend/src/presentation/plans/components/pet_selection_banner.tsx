import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useFormatters } from '@/i18n/use_formatters'
import { useHousehold, usePets } from '@/sync/hooks/use_household'
import { useAccountPreference } from '@/sync/hooks/use_preference'
import type { Preference } from '@/sync/storage/preference_store'

import { Banner } from '../../components/banner'
import { useAppNavigation } from '../../navigation/use_app_navigation'
import { useMemberName } from '../../records/use_member_name'
import { useTreatedPetIds } from '../use_treated_pet_ids'

/** By pet id, the pet's version when its warning was dismissed. A later deactivation warns again. */
const DISMISSED_WARNINGS: Preference<Record<string, number>> = {
  name: 'dismissed_treatment_warnings',
  defaultValue: {}
}

/** After a downgrade: the request to choose the active pets, and the interrupted treatments. */
export function PetSelectionBanner(): ReactNode {
  const { t } = useTranslation('plans')
  const { formatList } = useFormatters()
  const navigation = useAppNavigation()
  const { household, isOwner } = useHousehold()
  const ownerName = useMemberName()(household.owner_id)
  const [dismissedVersions, setDismissedVersions] = useAccountPreference(DISMISSED_WARNINGS)
  const deactivatedPets = usePets().filter((pet) => pet.is_deactivated_by_plan)
  const treatedIds = useTreatedPetIds(deactivatedPets)
  const treatedPets = deactivatedPets.filter(
    ({ id, version }) => dismissedVersions[id] !== version && treatedIds.has(id)
  )
  const needsSelection = household.needs_pet_selection && deactivatedPets.length > 0
  const action = isOwner
    ? { label: t('selection.open'), onPress: () => navigation.navigate('PetSelection') }
    : undefined
  const askOwner = isOwner ? '' : ` ${t('selection.askOwner', { name: ownerName })}`

  function dismissWarning(): void {
    const versions = Object.fromEntries(treatedPets.map(({ id, version }) => [id, version]))
    void setDismissedVersions({ ...dismissedVersions, ...versions })
  }

  return (
    <>
      {treatedPets.length > 0 && (
        <Banner
          tone="danger"
          title={t('treatmentWarning.title')}
          message={
            t('treatmentWarning.message', {
              count: treatedPets.length,
              names: formatList(treatedPets.map(({ name }) => name))
            }) + (needsSelection ? '' : askOwner)
          }
          action={needsSelection ? undefined : action}
          onDismiss={dismissWarning}
        />
      )}
      {needsSelection && (
        <Banner
          tone="warning"
          title={t('selection.bannerTitle')}
          message={t('selection.bannerMessage', { count: deactivatedPets.length }) + askOwner}
          action={action}
        />
      )}
    </>
  )
}
