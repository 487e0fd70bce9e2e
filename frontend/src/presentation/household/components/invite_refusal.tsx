import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ApiError, getErrorCode, isNetworkError } from '@/api/api_error'

import { EmptyState } from '../../components/empty_state'
import { ErrorState } from '../../components/error_state'
import { describeError } from '../../errors/describe_error'
import { useAppNavigation } from '../../navigation/use_app_navigation'

const FINAL_REFUSAL_CODES = [
  'invite_not_found',
  'invite_expired',
  'invite_used',
  'invite_cancelled'
] as const

interface InviteRefusalProps {
  error: Error
  onRetry: () => void
  onOpenHousehold: (householdId: string) => void
}

/** Says why an invite cannot be accepted, and offers the next step. */
export function InviteRefusal({ error, onRetry, onOpenHousehold }: InviteRefusalProps): ReactNode {
  const { t } = useTranslation(['household', 'common'])
  const navigation = useAppNavigation()
  const code = getErrorCode(error)
  const message = describeError(error)
  const finalCode = FINAL_REFUSAL_CODES.find((refusalCode) => refusalCode === code)
  const householdId = error instanceof ApiError ? error.body?.details?.household_id : undefined

  if (finalCode) {
    return (
      <EmptyState
        illustration="links"
        title={t(`refusals.${finalCode}`)}
        message={message}
        action={{ label: t('common:actions.ok'), onPress: () => navigation.goBack() }}
      />
    )
  }
  if (code === 'already_member' && householdId) {
    return (
      <EmptyState
        illustration="members"
        title={t('refusals.already_member')}
        message={message}
        action={{ label: t('accept.openHousehold'), onPress: () => onOpenHousehold(householdId) }}
      />
    )
  }
  if (code === 'plan_limit_reached') {
    return (
      <EmptyState
        illustration="locked"
        title={t('refusals.plan_limit_reached')}
        message={message}
        action={{ label: t('common:actions.retry'), onPress: onRetry }}
      />
    )
  }
  return <ErrorState message={message} isOffline={isNetworkError(error)} onRetry={onRetry} />
}
