import History from 'lucide-react-native/icons/history'
import Pencil from 'lucide-react-native/icons/pencil'
import Share from 'lucide-react-native/icons/share-2'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useHousehold, usePet } from '@/sync/hooks/use_household'

import { Page } from '../../components/page'
import type { PageProps } from '../../navigation/screen_definition'
import { PetRecordHeaderContext } from '../../records/components/record_tab_list'
import { MissingRecordPage } from '../../records/pages/missing_record_page'
import { VIEWS_BY_TYPE } from '../../records/views_by_type'
import { StampsTab } from '../../stamps/components/stamps_tab'
import { PetRecordHeader } from '../components/pet_record_header'
import { SummaryPrefetch } from '../components/summary_prefetch'

/** Past this scroll offset the header's name is out of view, so the bar shows it. */
const NAME_HIDDEN_OFFSET = 48

export function PetRecordPage({ route, navigation }: PageProps<'PetRecord'>): ReactNode {
  const { petId, tab = 'vaccines' } = route.params
  const { t } = useTranslation('records')
  const { isOwner } = useHousehold()
  const pet = usePet(petId)
  const [isNameHidden, setIsNameHidden] = useState(false)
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
  const content = (
    <PetRecordHeader
      pet={pet}
      tab={tab}
      onTabChange={(newTab) => {
        if (newTab !== tab) setIsNameHidden(false)
        navigation.setParams({ tab: newTab })
      }}
    />
  )
  const onScroll = (offset: number): void => setIsNameHidden(offset > NAME_HIDDEN_OFFSET)

  return (
    <Page
      title={isNameHidden ? pet.name : undefined}
      body="fixed"
      actions={isOwner ? [...actions, editAction] : actions}
    >
      <PetRecordHeaderContext value={{ content, onScroll }}>
        <Tab key={petId} pet={pet} />
      </PetRecordHeaderContext>
      <SummaryPrefetch pet={pet} />
    </Page>
  )
}
