import { waitFor } from '@testing-library/react-native'
import { AppState, Platform } from 'react-native'

import { nativeBilling } from '@/platform/native/native_billing'

import { storeBillingModule } from '../../modules/store-billing'

jest.mock('../../modules/store-billing', () => ({
  storeBillingModule: {
    purchase: jest.fn(),
    listUnfinishedTransactions: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() }))
  }
}))

const store = jest.mocked(storeBillingModule)
const productId = 'alpelo.premium.yearly'
const householdId = '0b6f2f0e-5c1d-4a7e-9b3a-7d1e2f3a4b5c'
const NATIVE_TRANSACTION = { receipt: '2001', productId, accountToken: householdId.toUpperCase() }
const TRANSACTION = {
  store: Platform.OS === 'ios' ? 'apple' : 'google',
  receipt: '2001',
  productId,
  householdId
}

describe('purchase', () => {
  test("returns the transaction with the platform's store and the household id", async () => {
    store.purchase.mockResolvedValue({ status: 'purchased', transaction: NATIVE_TRANSACTION })
    expect(await nativeBilling.purchase(productId, householdId, null)).toEqual({
      status: 'purchased',
      transaction: TRANSACTION
    })
  })

  test.each([
    [TRANSACTION.store, [householdId, 'deleted-household']],
    [TRANSACTION.store === 'apple' ? 'google' : 'apple', [householdId]]
  ])('with a subscription in the store %s, can replace the tokens %j', async (name, expected) => {
    store.purchase.mockResolvedValue({ status: 'cancelled' })
    const subscription = { store: name, account_token: 'deleted-household' }
    await nativeBilling.purchase(productId, householdId, subscription)
    expect(store.purchase).toHaveBeenLastCalledWith(productId, householdId, expected)
  })

  test('fails without rejecting when the store is unreachable', async () => {
    store.purchase.mockRejectedValue(new Error('responseCode=2'))
    expect(await nativeBilling.purchase(productId, householdId, null)).toEqual({
      status: 'failed',
      reason: 'store_unavailable'
    })
  })
})

describe('subscribeToTransactions', () => {
  const listener = jest.fn()
  beforeEach(() => {
    listener.mockClear()
    store.listUnfinishedTransactions.mockResolvedValue([])
  })

  test('reports the unfinished transactions', async () => {
    store.listUnfinishedTransactions.mockResolvedValue([NATIVE_TRANSACTION])
    nativeBilling.subscribeToTransactions(listener)
    await waitFor(() => expect(listener).toHaveBeenCalledWith(TRANSACTION))
  })

  test('reports a transaction event without an account token', () => {
    nativeBilling.subscribeToTransactions(listener)
    store.addListener.mock.lastCall?.[1]({ receipt: '2001', productId })
    expect(listener).toHaveBeenCalledWith({ ...TRANSACTION, householdId: null })
  })

  test('reports a payment completed in the background', async () => {
    nativeBilling.subscribeToTransactions(listener)
    store.listUnfinishedTransactions.mockResolvedValue([NATIVE_TRANSACTION])
    jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active')
    await waitFor(() => expect(listener).toHaveBeenCalledWith(TRANSACTION))
  })
})
