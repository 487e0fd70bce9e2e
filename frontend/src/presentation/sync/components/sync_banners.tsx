import CloudDownload from 'lucide-react-native/icons/cloud-download'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { isNetworkError } from '@/api/api_error'
import { useAccount } from '@/sync/hooks/use_account'
import { useHousehold } from '@/sync/hooks/use_household'
import { useOutboxEdits } from '@/sync/hooks/use_outbox'
import { useSyncPosition } from '@/sync/hooks/use_sync_position'

import { Banner } from '../../components/banner'
import { describeError } from '../../errors/describe_error'
import { useAction } from '../../errors/use_action'
import { useAppNavigation } from '../../navigation/use_app_navigation'

/** Home's account of whatever keeps this phone from matching the server. */
export function SyncBanners(): ReactNode {
  const { t } = useTranslation(['sync', 'common'])
  const navigation = useAppNavigation()
  const { engine, scheduler } = useAccount()
  const householdId = useHousehold().household.id
  const position = useSyncPosition()
  const edits = useOutboxEdits()
  const { error } = useStore(scheduler.failure)
  const receivedRowCount = useStore(engine.status, (status) => status.receivedRowCount)
  const dismissal = useAction(() =>
    engine.replica.cursors.updatePosition(householdId, { wasRestored: false })
  )

  const rejectedCount = edits.filter((edit) => edit.rejection).length
  const pendingCount = edits.length - rejectedCount
  const reviewAction = { label: t('review'), onPress: () => navigation.navigate('PendingEdits') }
  const retryAction = { label: t('common:actions.retry'), onPress: () => void scheduler.syncNow() }

  return (
    <>
      {rejectedCount > 0 && (
        <Banner
          tone="danger"
          title={t('rejected.title', { count: rejectedCount })}
          message={t('rejected.message')}
          action={reviewAction}
        />
      )}
      {error !== null && !isNetworkError(error) && (
        <Banner
          tone="warning"
          title={t('failed')}
          message={describeError(error)}
          action={retryAction}
        />
      )}
      {error !== null && pendingCount > 0 && (
        <Banner
          tone="info"
          icon={CloudUpload}
          message={t('pendingCount', { count: pendingCount })}
          action={reviewAction}
        />
      )}
      {position.wasRestored && (
        <Banner tone="warning" message={t('restored')} onDismiss={dismissal.run} />
      )}
      {!position.isComplete && (
        <Banner
          tone="info"
          icon={CloudDownload}
          title={t('firstSync.title')}
          message={t('firstSync.progress', { count: receivedRowCount })}
        />
      )}
    </>
  )
}
