import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { LoadState } from '@/sync/hooks/use_records'

import { EmptyState } from '../../components/empty_state'
import { Page } from '../../components/page'
import { LoadBoundary } from '../../errors/load_boundary'
import { useAppNavigation } from '../../navigation/use_app_navigation'

interface MissingRecordPageProps {
  /** Pass it when the record may be absent only because it is still loading. */
  state?: LoadState
}

export function MissingRecordPage({ state }: MissingRecordPageProps): ReactNode {
  const { t } = useTranslation('records')
  const navigation = useAppNavigation()
  const notice = (
    <EmptyState
      illustration="search"
      title={t('missing.title')}
      message={t('missing.message')}
      action={{ label: t('missing.action'), onPress: () => navigation.popTo('Tabs') }}
    />
  )
  return <Page>{state ? <LoadBoundary state={state}>{notice}</LoadBoundary> : notice}</Page>
}
