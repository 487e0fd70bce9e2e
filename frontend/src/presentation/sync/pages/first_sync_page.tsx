import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { isNetworkError } from '@/api/api_error'
import { useAccount } from '@/sync/hooks/use_account'

import { AppText } from '../../components/app_text'
import { ErrorState } from '../../components/error_state'
import { Page } from '../../components/page'
import { SkeletonList } from '../../components/skeleton_list'
import { describeError } from '../../errors/describe_error'

export function FirstSyncPage(): ReactNode {
  const { t } = useTranslation('sync')
  const { engine, scheduler } = useAccount()
  const { error } = useStore(scheduler.failure)
  const receivedRowCount = useStore(engine.status, (status) => status.receivedRowCount)

  return (
    <Page leading="none" title={t('firstSync.title')}>
      {error ? (
        <ErrorState
          title={t('failed')}
          message={describeError(error)}
          isOffline={isNetworkError(error)}
          onRetry={() => void scheduler.syncNow()}
        />
      ) : (
        <>
          <AppText variant="caption">
            {t('firstSync.progress', { count: receivedRowCount })}
          </AppText>
          <SkeletonList rowCount={5} />
        </>
      )}
    </Page>
  )
}
