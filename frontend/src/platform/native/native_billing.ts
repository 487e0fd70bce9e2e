import { AppState, Platform } from 'react-native'

import { type NativeTransaction, storeBillingModule } from '../../../modules/store-billing'
import type { StoreBilling, StoreTransaction } from '../store_billing'

const STORE = Platform.OS === 'ios' ? 'apple' : 'google'

function toStoreTransaction(transaction: NativeTransaction): StoreTransaction {
  return {
    store: STORE,
    receipt: transaction.receipt,
    productId: transaction.productId,
    // Swift prints a UUID in upper case.
    householdId: transaction.accountToken?.toLowerCase() ?? null
  }
}

export const nativeBilling: StoreBilling = {
  listProducts: (productIds) => storeBillingModule.listProducts(productIds),

  async purchase(productId, householdId, currentSubscription) {
    const replaceableTokens = [householdId]
    if (currentSubscription?.store === STORE)
      replaceableTokens.push(currentSubscription.account_token)
    try {
      const result = await storeBillingModule.purchase(productId, householdId, replaceableTokens)
      if (result.status !== 'purchased') return result
      return { status: 'purchased', transaction: toStoreTransaction(result.transaction) }
    } catch {
      // The module rejects when it cannot query the store or show the payment sheet.
      return { status: 'failed', reason: 'store_unavailable' }
    }
  },

  restorePurchases: async () =>
    (await storeBillingModule.restorePurchases()).map(toStoreTransaction),

  subscribeToTransactions(listener) {
    let isSubscribed = true
    const reportTransaction = (transaction: NativeTransaction): void => {
      if (isSubscribed) listener(toStoreTransaction(transaction))
    }
    // A failed query loses nothing: the next return to the foreground repeats it.
    const reportUnfinished = (): void =>
      void storeBillingModule.listUnfinishedTransactions().then(
        (transactions) => transactions.forEach(reportTransaction),
        () => undefined
      )

    const subscriptions = [
      storeBillingModule.addListener('onTransaction', reportTransaction),
      // Google Play sends no event for a payment completed while the app was in the background.
      AppState.addEventListener('change', (state) => state === 'active' && reportUnfinished())
    ]
    reportUnfinished()
    return () => {
      isSubscribed = false
      subscriptions.forEach((subscription) => subscription.remove())
    }
  },

  finishTransaction: ({ receipt }) => storeBillingModule.finishTransaction(receipt),
  openSubscriptionManagement: () => storeBillingModule.openSubscriptionManagement()
}
