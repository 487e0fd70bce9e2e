import type { Plan } from './plans'
import type { Catalog, Schemas } from './records'

export type Subscription = Schemas['Subscription']
export type BillingPeriod = Plan['products'][number]['period']

/** What a verified purchase of a product did. */
export type PurchaseEffect = 'active' | 'scheduled' | 'pending' | 'unconfirmed'

export function isEntitling(subscription: Subscription | null | undefined): boolean {
  return subscription?.status === 'active' || subscription?.status === 'grace'
}

export function findProduct(
  { plans }: Pick<Catalog, 'plans'>,
  productId: string
): { plan: Plan; period: BillingPeriod } | undefined {
  return plans
    .flatMap((plan) => plan.products.map((product) => ({ plan, ...product })))
    .find(({ id }) => id === productId)
}

export function getPurchaseEffect(subscription: Subscription, productId: string): PurchaseEffect {
  if (subscription.status === 'pending') return 'pending'
  if (!isEntitling(subscription)) return 'unconfirmed'
  if (subscription.product_id === productId) return 'active'
  // Apple applies a cheaper plan only at the next renewal.
  return subscription.renewal_product_id === productId ? 'scheduled' : 'unconfirmed'
}

/** Rounds down, so that the saving is never overstated. It is 0 when there is none. */
export function getYearlySavingPercentage(monthlyPrice: number, yearlyPrice: number): number {
  const twelveMonthPrice = 12 * monthlyPrice
  if (twelveMonthPrice <= yearlyPrice) return 0
  return Math.floor((100 * (twelveMonthPrice - yearlyPrice)) / twelveMonthPrice)
}
