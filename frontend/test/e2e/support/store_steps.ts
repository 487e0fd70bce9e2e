import type { TestHousehold } from './test_household'
import type { TestServer } from './test_server'

/** An instant at which a monthly subscription bought at the default time has ended. */
export const AFTER_FIRST_PERIOD = '2027-02-14T10:00:00-05:00'

interface StorePurchase {
  product_id?: string
  will_renew?: boolean
  /** Apple's status code. */
  status?: number
}

/** Buys in the development store and sends the receipt, as the owner's phone would. */
export async function subscribeHousehold(
  server: TestServer,
  household: TestHousehold,
  purchase: StorePurchase = {}
): Promise<void> {
  const body = { product_id: 'alpelo.premium.monthly', household_id: household.id, ...purchase }
  const receipt = await server.send<object>('post', '/dev/store/purchases', body)
  await household.owner.send('post', `/households/${household.id}/purchases`, receipt)
}
