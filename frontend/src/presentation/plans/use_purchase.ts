import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import {
  getPurchaseEffect,
  isEntitling,
  type PurchaseEffect,
  type Subscription
} from '@/domain/subscription'
import { useDevice } from '@/platform/device_context'
import type { PurchaseFailureReason, StoreTransaction } from '@/platform/store_billing'
import { useHousehold } from '@/sync/hooks/use_household'

import { playHaptic } from '../components/haptics'
import { useConfirm } from '../components/use_confirm'
import { describeError } from '../errors/describe_error'
import { useAction } from '../errors/use_action'
import { useVerifyTransaction } from './use_verify_transaction'

export type PurchaseStatus = PurchaseEffect | 'cancelled' | PurchaseFailureReason

export interface PurchaseOutcome {
  status: PurchaseStatus
  productId: string
  /** Why the server did not confirm the purchase. */
  cause?: string
  /** Paid in the store, and not yet confirmed by the server. */
  transaction?: StoreTransaction
}

interface Purchase {
  outcome: PurchaseOutcome | null
  isRunning: boolean
  /** Opens the store's payment sheet, unless the last payment still needs its confirmation. */
  buyProduct(productId: string): void
}

export function usePurchase(subscription: Subscription | null): Purchase {
  const { t } = useTranslation(['plans', 'common'])
  const { billing } = useDevice()
  const { household } = useHousehold()
  const confirm = useConfirm()
  const verifyTransaction = useVerifyTransaction()
  const [lastOutcome, setLastOutcome] = useState<PurchaseOutcome | null>(null)
  const outcome = lastOutcome && updateOutcome(lastOutcome, subscription)

  async function confirmPayment(transaction: StoreTransaction, productId: string): Promise<void> {
    const unconfirmed = { status: 'unconfirmed', productId, transaction } as const
    try {
      const status = getPurchaseEffect(
        await verifyTransaction(transaction, household.id),
        productId
      )
      setLastOutcome(status === 'unconfirmed' ? unconfirmed : { status, productId })
      if (status === 'active') playHaptic('success')
    } catch (error) {
      setLastOutcome({ ...unconfirmed, cause: describeError(error) })
    }
  }

  /** A store replaces only the subscriptions of the account that is signed in on this phone. */
  async function confirmPlanChange(): Promise<boolean> {
    if (!subscription) return true
    return confirm({
      title: t('change.title'),
      message: t('change.message', { store: t(`stores.${subscription.store}`) }),
      confirmLabel: t('common:actions.continue')
    })
  }

  const purchase = useAction(async (productId: string) => {
    if (outcome?.transaction) return confirmPayment(outcome.transaction, outcome.productId)
    setLastOutcome(null)
    if (!(await confirmPlanChange())) return
    const result = await billing.purchase(productId, household.id, subscription)
    if (result.status === 'purchased') return confirmPayment(result.transaction, productId)
    setLastOutcome({
      status: result.status === 'failed' ? result.reason : result.status,
      productId
    })
  })

  return { outcome, isRunning: purchase.isRunning, buyProduct: purchase.run }
}

/** A pending or unconfirmed purchase can complete in the background, and an active one can end. */
function updateOutcome(
  outcome: PurchaseOutcome,
  subscription: Subscription | null
): PurchaseOutcome | null {
  const { status, productId } = outcome
  if (!subscription || !isEntitling(subscription)) return status === 'active' ? null : outcome
  const effect = getPurchaseEffect(subscription, productId)
  const isWaiting = status === 'pending' || status === 'unconfirmed'
  return isWaiting && effect !== 'unconfirmed' ? { status: effect, productId } : outcome
}
