import {
  getPurchaseEffect,
  getYearlySavingPercentage,
  type Subscription
} from '@/domain/subscription'

const subscription: Subscription = {
  store: 'apple',
  status: 'active',
  product_id: 'premium',
  renewal_product_id: 'standard',
  expires_at: '2027-02-13T15:00:00Z'
}

test.each([
  ['active', 'premium', 'active'],
  ['active', 'standard', 'scheduled'],
  ['active', 'other', 'unconfirmed'],
  ['pending', 'premium', 'pending'],
  ['ended', 'premium', 'unconfirmed']
] as const)('with status %s, a purchase of %s is %s', (status, productId, expected) => {
  expect(getPurchaseEffect({ ...subscription, status }, productId)).toBe(expected)
})

test.each([
  [9900, 89_900, 24],
  [1000, 12_500, 0],
  [0, 89_900, 0]
])('%d a month against %d a year saves %d percent', (monthlyPrice, yearlyPrice, expected) => {
  expect(getYearlySavingPercentage(monthlyPrice, yearlyPrice)).toBe(expected)
})
