import { createEmitter } from '@/platform/emitter'
import type { StoreBilling, StoreProduct, StoreTransaction } from '@/platform/store_billing'

import type { CredentialIssuer } from './credential_issuer'
import type { DeviceCalls, DeviceScript } from './device_script'
import { getValue, listValues, type Table } from './table'

const PRODUCTS: StoreProduct[] = Object.entries({
  'alpelo.standard.monthly': 9_900,
  'alpelo.standard.yearly': 89_900,
  'alpelo.premium.monthly': 19_900,
  'alpelo.premium.yearly': 179_900
}).map(([id, price]) => ({
  id,
  price,
  currencyCode: 'COP',
  displayPrice: `$ ${price.toLocaleString('es-CO')}`
}))

export interface FakeSubscription {
  transaction: StoreTransaction
  isFinished: boolean
}

export interface FakeBilling extends StoreBilling {
  /** Completes the last purchase that ended as `pending` and reports it to the subscribers. */
  approvePendingPurchase(): Promise<void>
  listUnfinished(): Promise<StoreTransaction[]>
}

/** `table` holds one subscription per household id. */
export function createFakeBilling(
  table: Table<FakeSubscription>,
  script: DeviceScript,
  calls: DeviceCalls,
  issuer: CredentialIssuer
): FakeBilling {
  const updates = createEmitter<StoreTransaction>()
  let pendingPurchase: { productId: string; householdId: string } | null = null

  function assertStoreAvailable(): void {
    if (!script.isStoreAvailable) throw new Error('Scripted store outage')
  }

  async function createTransaction(
    productId: string,
    householdId: string
  ): Promise<StoreTransaction> {
    const { store, receipt } = await issuer.issueReceipt(productId, householdId)
    const transaction = { store, receipt, productId, householdId }
    await table.setEntries([[householdId, { transaction, isFinished: false }]])
    return transaction
  }

  async function listUnfinished(): Promise<StoreTransaction[]> {
    const subscriptions = await listValues(table)
    return subscriptions.filter((row) => !row.isFinished).map((row) => row.transaction)
  }

  return {
    listUnfinished,

    async listProducts(productIds) {
      assertStoreAvailable()
      return PRODUCTS.filter(({ id }) => productIds.includes(id))
    },

    async purchase(productId, householdId) {
      switch (script.purchaseOutcome) {
        case 'purchased':
          return createTransaction(productId, householdId).then(
            (transaction) => ({ status: 'purchased', transaction }),
            () => ({ status: 'failed', reason: 'store_unavailable' })
          )
        case 'pending':
          pendingPurchase = { productId, householdId }
          return { status: 'pending' }
        case 'cancelled':
          return { status: 'cancelled' }
        default:
          return { status: 'failed', reason: script.purchaseOutcome }
      }
    },

    async approvePendingPurchase() {
      if (!pendingPurchase) throw new Error('approvePendingPurchase requires a pending purchase')
      const { productId, householdId } = pendingPurchase
      pendingPurchase = null
      updates.emit(await createTransaction(productId, householdId))
    },

    async restorePurchases() {
      assertStoreAvailable()
      return (await listValues(table)).map(({ transaction }) => transaction)
    },

    subscribeToTransactions(listener) {
      void listUnfinished().then((transactions) => transactions.forEach(updates.emit))
      return updates.subscribe(listener)
    },

    async finishTransaction(transaction) {
      const householdId = transaction.householdId ?? ''
      const subscription = await getValue(table, householdId)
      if (subscription?.transaction.receipt !== transaction.receipt) return
      await table.setEntries([[householdId, { transaction, isFinished: true }]])
    },

    openSubscriptionManagement: async () => void calls.openedSettings.push('subscriptions')
  }
}
