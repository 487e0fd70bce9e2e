import { useQueryClient } from '@tanstack/react-query'

import type { Subscription } from '@/domain/subscription'
import { useDevice } from '@/platform/device_context'
import type { StoreTransaction } from '@/platform/store_billing'
import { useSyncNow } from '@/sync/hooks/use_account'
import { useApi } from '@/sync/hooks/use_runtime'

import { SUBSCRIPTION_KEY } from './use_subscription'

type VerifyTransaction = (
  transaction: StoreTransaction,
  householdId: string
) => Promise<Subscription>

/** A transaction is finished only once the server has it; until then the store reports it again. */
export function useVerifyTransaction(): VerifyTransaction {
  const api = useApi()
  const { billing } = useDevice()
  const queryClient = useQueryClient()
  const syncNow = useSyncNow()

  return async (transaction, householdId) => {
    const subscription = await api.request('post', '/households/{id}/purchases', {
      path: { id: householdId },
      body: { store: transaction.store, receipt: transaction.receipt }
    })
    if (subscription.status !== 'pending') await billing.finishTransaction(transaction)
    await syncNow()
    await queryClient.invalidateQueries({ queryKey: [SUBSCRIPTION_KEY] })
    return subscription
  }
}
