import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { Pet } from '@/domain/records'
import type { LoadState } from '@/sync/hooks/use_records'

import { EmptyState } from '../../components/empty_state'
import { Page } from '../../components/page'
import { LoadBoundary } from '../../errors/load_boundary'
import { useAppNavigation } from '../../navigation/use_app_navigation'
import { MissingRecordPage } from '../../records/pages/missing_record_page'

interface CancelledDosePageProps {
  pet: Pet | undefined
  state: LoadState
}

/** Stands in for a dose that is still loading, or that an edit or a stop has cancelled. */
export function CancelledDosePage({ pet, state }: CancelledDosePageProps): ReactNode {
  const { t } = useTranslation(['treatments', 'records'])
  const navigation = useAppNavigation()
  if (!pet) return <MissingRecordPage state={state} />
  const openTreatments = (): void =>
    navigation.popTo('PetRecord', { petId: pet.id, tab: 'treatments' })

  return (
    <Page title={t('records:types.doses.name')}>
      <LoadBoundary state={state}>
        <EmptyState
          illustration="treatments"
          title={t('cancelled.title')}
          message={t('cancelled.message', { name: pet.name })}
          action={{ label: t('cancelled.action'), onPress: openTreatments }}
        />
      </LoadBoundary>
    </Page>
  )
}
