import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useRecordEdit } from '@/sync/hooks/use_outbox'

import { Banner } from '../../components/banner'
import { useAppNavigation } from '../../navigation/use_app_navigation'
import { useRejectionText } from '../use_rejection_text'

interface RejectedEditBannerProps {
  recordId: string | undefined
  /** Pass false inside the record's form, where saving again is the fix. */
  hasAction?: boolean
}

export function RejectedEditBanner({
  recordId,
  hasAction = true
}: RejectedEditBannerProps): ReactNode {
  const { t } = useTranslation('sync')
  const navigation = useAppNavigation()
  const rejectionText = useRejectionText(useRecordEdit(recordId))
  if (!rejectionText) return null

  const action = { label: t('review'), onPress: () => navigation.navigate('PendingEdits') }
  return (
    <Banner
      tone="danger"
      title={t('rejected.title', { count: 1 })}
      message={rejectionText}
      action={hasAction ? action : undefined}
    />
  )
}
