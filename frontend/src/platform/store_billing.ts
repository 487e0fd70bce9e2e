export interface StoreProduct {
  id: string
  /** Formatted by the store in the user's currency. */
  displayPrice: string
  /** In major units of `currencyCode`, for comparing products. */
  price: number
  currencyCode: string
}

export interface StoreTransaction {
  store: 'apple' | 'google'
  /** Apple's transaction id or Google's purchase token, which the server looks up in the store. */
  receipt: string
  productId: string
  /** Null for a purchase made outside the app, such as a redeemed offer code. */
  householdId: string | null
}

/** What identifies a household's subscription among the store account's purchases. */
export interface CurrentSubscription {
  store: StoreTransaction['store']
  /** Another household's id after a restore, and empty for a purchase made outside the app. */
  account_token: string
}

export type PurchaseFailureReason =
  | 'store_unavailable'
  | 'product_unavailable'
  | 'already_owned'
  /** The store account's subscription pays for a different household. */
  | 'other_household'
  | 'unknown'

export type PurchaseResult =
  | { status: 'purchased'; transaction: StoreTransaction }
  /** Waiting for a parent's approval or a cash payment; see `subscribeToTransactions`. */
  | { status: 'pending' }
  | { status: 'cancelled' }
  | { status: 'failed'; reason: PurchaseFailureReason }

export interface StoreBilling {
  /** Omits the ids that the store does not sell. Rejects when the store is unreachable. */
  listProducts(productIds: string[]): Promise<StoreProduct[]>
  /** Buys a subscription for `householdId`, replacing that household's running subscription. */
  purchase(
    productId: string,
    householdId: string,
    currentSubscription: CurrentSubscription | null
  ): Promise<PurchaseResult>
  /** Returns the store account's active subscriptions. It can prompt for the store password. */
  restorePurchases(): Promise<StoreTransaction[]>
  /**
   * Reports unfinished transactions, then those that arrive outside `purchase`: approvals,
   * renewals and purchases on another device. Returns the unsubscribe function.
   */
  subscribeToTransactions(listener: (transaction: StoreTransaction) => void): () => void
  /** Call it after the server accepts the receipt; until then the store reports it again. */
  finishTransaction(transaction: StoreTransaction): Promise<void>
  openSubscriptionManagement(): Promise<void>
}
