import { act, screen, waitFor } from '@testing-library/react-native'

import type { Subscription } from '@/domain/subscription'

import { renderApp } from '../support/render_app'
import { buildPet, buildTreatment, SAMPLE_HOUSEHOLD_ID } from '../support/row_builders'

type Options = Parameters<typeof renderApp>[0]

const PURCHASES_PATH = '/households/{id}/purchases'
const STORE_OUTAGE = { code: 'store_unavailable', message: 'The store is down.' }
const PREMIUM_SUBSCRIPTION: Subscription = {
  store: 'apple',
  status: 'active',
  product_id: 'alpelo.premium.monthly',
  renewal_product_id: 'alpelo.premium.monthly',
  expires_at: '2027-02-13T15:00:00Z',
  account_token: SAMPLE_HOUSEHOLD_ID
}

async function openHome(options?: Options) {
  const app = await renderApp(options)
  const pressText = async (text: string) => app.user.press(await screen.findByText(text))
  return { ...app, pressText }
}

async function openPlan(options?: Options) {
  const app = await openHome(options)
  await app.pressText('Settings')
  await app.pressText('Plan')
  return app
}

function openSubscribedPlan(changes: Partial<Subscription> = {}) {
  return openPlan({
    household: { plan: 'premium', plan_expires_at: PREMIUM_SUBSCRIPTION.expires_at },
    prepare: ({ server }) =>
      void server.subscriptions.set(SAMPLE_HOUSEHOLD_ID, { ...PREMIUM_SUBSCRIPTION, ...changes })
  })
}

describe('buying a plan', () => {
  it('activates the chosen product and finishes its transaction', async () => {
    const { pressText, server, device } = await openPlan()
    await pressText('Yearly')
    await pressText('$ 179.900 a year')
    await pressText('Subscribe to Premium')

    expect(await screen.findByText(/^Done! The plan is now active/)).toBeOnTheScreen()
    expect(server.subscriptions.get(SAMPLE_HOUSEHOLD_ID)?.product_id).toBe('alpelo.premium.yearly')
    expect(await device.billing.listUnfinished()).toEqual([])
  })

  it.each([
    ['cancelled', /Nothing was charged/],
    ['other_household', /bought for another household/]
  ] as const)('explains the outcome %s', async (purchaseOutcome, message) => {
    const { pressText } = await openPlan({ script: { purchaseOutcome } })
    await pressText('Subscribe to Standard')

    expect(await screen.findByText(message)).toBeOnTheScreen()
  })

  it('activates a pending purchase when the store approves it', async () => {
    const { pressText, device } = await openPlan({ script: { purchaseOutcome: 'pending' } })
    await pressText('Subscribe to Standard')
    await screen.findByText(/^The payment is pending/)

    await act(() => device.billing.approvePendingPurchase())

    expect(await screen.findByText(/^Done! The plan is now active/)).toBeOnTheScreen()
  })

  it('confirms a paid purchase again without opening the store', async () => {
    const { pressText, server, device } = await openPlan()
    const allowPurchases = server.refuseRequests('post', PURCHASES_PATH, 503, STORE_OUTAGE)
    await pressText('Subscribe to Standard')
    await screen.findByText(/Do not pay again.*The store is down/)
    allowPurchases()
    device.script.purchaseOutcome = 'unknown'

    await pressText('Confirm my purchase')

    expect(await screen.findByText('Standard plan')).toBeOnTheScreen()
  })

  it('sends an unconfirmed purchase at the next launch', async () => {
    const { pressText, server, restart } = await openPlan()
    const allowPurchases = server.refuseRequests('post', PURCHASES_PATH, 503, STORE_OUTAGE)
    await pressText('Subscribe to Standard')
    await screen.findByText(/Do not pay again/)
    allowPurchases()

    await restart()

    await waitFor(() => expect(server.records.listRows('households')[0]?.plan).toBe('standard'))
  })

  it('loads the prices again after a store outage', async () => {
    const { pressText, device } = await openPlan({ script: { isStoreAvailable: false } })
    await screen.findByText(/could not load the store’s prices/)
    device.script.isStoreAvailable = true
    await pressText('Try again')

    expect(await screen.findByText('$ 9.900 a month')).toBeOnTheScreen()
  })

  it('tells the store which subscription a plan change replaces', async () => {
    const { pressText, device } = await openSubscribedPlan({ account_token: 'deleted-household' })
    const purchase = jest.spyOn(device.billing, 'purchase')

    await pressText('$ 9.900 a month')
    await pressText('Change to Standard')
    await pressText('Continue')

    await waitFor(() =>
      expect(purchase.mock.lastCall?.[2]).toMatchObject({ account_token: 'deleted-household' })
    )
  })

  it('warns about paying twice before changing a subscription', async () => {
    const { pressText } = await openSubscribedPlan({ store: 'google' })
    await pressText('$ 9.900 a month')
    await pressText('Change to Standard')

    expect(await screen.findByText(/already has a subscription in Google Play/)).toBeOnTheScreen()
  })

  it('tells a recorder whom to ask', async () => {
    await openPlan({ role: 'recorder' })

    expect(await screen.findByText(/change the plan. Ask Andrés/)).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: /Subscribe|Restore|Manage/ })).toBeNull()
  })
})

describe('the current subscription', () => {
  it.each<[string, Partial<Subscription>]>([
    ['Billed monthly. Renews on February 13, 2027.', {}],
    ['Cancelled. Active until February 13, 2027.', { renewal_product_id: '' }],
    [
      'Changes to Standard, billed yearly, on February 13, 2027.',
      { renewal_product_id: 'alpelo.standard.yearly' }
    ],
    ['The renewal could not be charged', { status: 'grace' }]
  ])('reads "%s"', async (text, changes) => {
    await openSubscribedPlan(changes)

    expect(await screen.findByText(text)).toBeOnTheScreen()
  })

  it('is managed in the store', async () => {
    const { pressText, device } = await openSubscribedPlan()
    await pressText('Manage subscription')

    await waitFor(() => expect(device.calls.openedSettings).toEqual(['subscriptions']))
  })

  it('is restored from the store account', async () => {
    const { pressText, device } = await openPlan()
    await device.billing.purchase('alpelo.premium.monthly', 'deleted-household')
    await pressText('Restore purchases')

    expect(await screen.findByText('Your subscription was restored.')).toBeOnTheScreen()
    expect(screen.getByText('Premium plan')).toBeOnTheScreen()
  })
})

describe('after a downgrade', () => {
  const activePets = ['Toby', 'Luna', 'Copo', 'Nina', 'Max'].map((name) => buildPet({ name }))
  const kira = buildPet({ name: 'Kira', active: false, is_deactivated_by_plan: true })
  const pets = [...activePets, kira]
  const household = { needs_pet_selection: true }

  it('does not save more pets than the plan allows', async () => {
    const { pressText } = await openHome({ household, rows: { pets } })
    await pressText('Choose active pets')
    await pressText('Kira')

    expect(screen.getByText('Deselect 1 pet to continue.')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Save choice' })).toBeDisabled()
  })

  it('asks before deactivating a pet under treatment', async () => {
    const treatments = [buildTreatment({ pet_id: activePets[0]!.id, end: null })]
    const { pressText, server } = await openHome({ household, rows: { pets, treatments } })
    await pressText('Choose active pets')
    await pressText('Toby')
    await pressText('Kira')
    await pressText('Save choice')
    await pressText('Save anyway')

    await screen.findByText('Your choice was saved.')
    expect(server.records.listRows('pets').filter((pet) => !pet.active)).toMatchObject([
      { name: 'Toby' }
    ])
  })

  it('warns a viewer about a treatment without reminders', async () => {
    const treatments = [buildTreatment({ pet_id: kira.id, end: null })]
    await openHome({ role: 'viewer', rows: { pets, treatments } })

    expect(
      await screen.findByText(/^Kira is still under treatment.*Andrés can choose/)
    ).toBeOnTheScreen()
  })
})
