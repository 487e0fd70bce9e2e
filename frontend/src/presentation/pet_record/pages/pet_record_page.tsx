import History from 'lucide-react-native/icons/history'
import Pencil from 'lucide-react-native/icons/pencil'
import Share from 'lucide-react-native/icons/share-2'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useHousehold, usePet } from '@/sync/hooks/use_household'

import { Page } from '../../components/page'
import type { PageProps } from '../../navigation/screen_definition'
import { PetRecordHeaderContext } from '../../records/components/record_tab_list'
import { MissingRecordPage } from '../../records/pages/missing_record_page'
import { VIEWS_BY_TYPE } from '../../records/views_by_type'
import { StampsTab } from '../../stamps/components/stamps_tab'
import { PetRecordHeader } from '../components/pet_record_header'

export function PetRecordPage({ route, navigation }: PageProps<'PetRecord'>): ReactNode {
  const { petId, tab = 'vaccines' } = route.params
  const { t } = useTranslation('records')
  const { isOwner } = useHousehold()
  const pet = usePet(petId)
  if (!pet) return <MissingRecordPage />

  const actions = [
    {
      icon: History,
      label: t('pet.timeline'),
      onPress: () => navigation.navigate('Timeline', { petId })
    },
    {
      icon: Share,
      label: t('pet.share'),
      onPress: () => navigation.navigate('ShareRecord', { petId })
    }
  ]
  const editAction = {
    icon: Pencil,
    label: t('pet.edit'),
    onPress: () => navigation.navigate('PetForm', { petId })
  }
  const Tab = tab === 'stamps' ? StampsTab : VIEWS_BY_TYPE[tab].Tab
  const header = (
    <PetRecordHeader
      pet={pet}
      tab={tab}
      onTabChange={(newTab) => navigation.setParams({ tab: newTab })}
    />
  )

  return (
    <Page body="fixed" actions={isOwner ? [...actions, editAction] : actions}>
      <PetRecordHeaderContext value={header}>
        <Tab key={petId} pet={pet} />
      </PetRecordHeaderContext>
    </Page>
  )
}
