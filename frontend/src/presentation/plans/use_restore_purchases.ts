import { useTranslation } from 'react-i18next'

import { isEntitling } from '@/domain/subscription'
import { useDevice } from '@/platform/device_context'
import { useHousehold } from '@/sync/hooks/use_household'

import { useSnackbar } from '../components/use_snackbar'
import { describeError } from '../errors/describe_error'
import { useVerifyTransaction } from './use_verify_transaction'

/** Offers each of the store account's subscriptions to this household, and reports the result. */
export function useRestorePurchases(): () => Promise<void> {
  const { t } = useTranslation('plans')
  const { billing } = useDevice()
  const { household } = useHousehold()
  const showSnackbar = useSnackbar()
  const verifyTransaction = useVerifyTransaction()

  async function restorePurchases(): Promise<string> {
    const transactions = await billing.restorePurchases().catch(() => null)
    if (transactions === null) return t('outcomes.store_unavailable')
    const results = await Promise.allSettled(
      transactions.map((transaction) => verifyTransaction(transaction, household.id))
    )
    if (results.some((result) => result.status === 'fulfilled' && isEntitling(result.value))) {
      return t('restore.done')
    }
    const failure = results.find((result) => result.status === 'rejected')
    return failure ? describeError(failure.reason) : t('restore.none')
  }

  return async () => showSnackbar({ message: await restorePurchases() })
}
