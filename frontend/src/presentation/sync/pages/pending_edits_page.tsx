import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useSyncNow } from '@/sync/hooks/use_account'
import { useOutboxEdits } from '@/sync/hooks/use_outbox'

import { EmptyState } from '../../components/empty_state'
import { Page } from '../../components/page'
import { PageList } from '../../components/page_list'
import { PendingEditCard } from '../components/pending_edit_card'

export function PendingEditsPage(): ReactNode {
  const { t } = useTranslation('sync')
  const edits = useOutboxEdits()
  const syncNow = useSyncNow()

  return (
    <Page title={t('outbox.title')} body="fixed">
      <PageList
        items={[
          ...edits.filter((edit) => edit.rejection),
          ...edits.filter((edit) => !edit.rejection)
        ]}
        getKey={(edit) => String(edit.sequence)}
        renderItem={(edit) => <PendingEditCard edit={edit} />}
        onRefresh={syncNow}
        empty={
          <EmptyState
            illustration="members"
            title={t('outbox.emptyTitle')}
            message={t('outbox.emptyMessage')}
          />
        }
      />
    </Page>
  )
}
