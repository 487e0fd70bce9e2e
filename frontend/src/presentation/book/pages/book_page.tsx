import Palette from 'lucide-react-native/icons/palette'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useHousehold, usePet } from '@/sync/hooks/use_household'

import { Page } from '../../components/page'
import type { PageProps } from '../../navigation/screen_definition'
import { MissingRecordPage } from '../../records/pages/missing_record_page'
import { DownloadedBook } from '../components/downloaded_book'
import { LockedBook } from '../components/locked_book'
import { useBookAccess } from '../use_book_access'

export function BookPage({ route, navigation }: PageProps<'Book'>): ReactNode {
  const { petId } = route.params
  const { t } = useTranslation('book')
  const pet = usePet(petId)
  const { isOwner } = useHousehold()
  const { canOpenBook } = useBookAccess()
  if (!pet) return <MissingRecordPage />

  const title = t('title', { name: pet.name })
  if (!canOpenBook) {
    return (
      <Page title={title}>
        <LockedBook pet={pet} />
      </Page>
    )
  }
  const decorateAction = {
    icon: Palette,
    label: t('appearance.title'),
    onPress: () => navigation.navigate('BookAppearance', { petId })
  }
  return (
    <Page title={title} body="fixed" actions={isOwner ? [decorateAction] : []}>
      <DownloadedBook pet={pet} />
    </Page>
  )
}
