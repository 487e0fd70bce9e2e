import { useEffect, useEffectEvent } from 'react'

import { useDevice } from '@/platform/device_context'
import type { StoreTransaction } from '@/platform/store_billing'
import { useHousehold, useHouseholds } from '@/sync/hooks/use_household'
import { useIsOffline } from '@/sync/hooks/use_runtime'

import { useVerifyTransaction } from './use_verify_transaction'

/** Sends the server the transactions that arrive outside a purchase, or that it has not received. */
export function useStoreTransactions(): void {
  const { billing } = useDevice()
  const isOffline = useIsOffline()
  const households = useHouseholds()
  const selectedId = useHousehold().household.id
  const verifyTransaction = useVerifyTransaction()

  const handleTransaction = useEffectEvent((transaction: StoreTransaction) => {
    const householdId = transaction.householdId ?? selectedId
    if (!households.some(({ household, isOwner }) => isOwner && household.id === householdId))
      return
    // A failure loses nothing: the transaction stays unfinished, so the store reports it again.
    verifyTransaction(transaction, householdId).catch(() => undefined)
  })

  useEffect(() => {
    if (isOffline) return
    return billing.subscribeToTransactions((transaction) => handleTransaction(transaction))
  }, [billing, isOffline])
}
