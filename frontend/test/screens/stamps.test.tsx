import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { renderApp } from '../support/render_app'
import {
  buildPet,
  buildStamp,
  buildVaccine,
  buildWeight,
  SAMPLE_PET_ID
} from '../support/row_builders'

type Options = NonNullable<Parameters<typeof renderApp>[0]>

const DURING_GIFT = '2026-12-20T10:00:00-05:00'
const EARLY_USER = { created_at: '2026-12-31T23:59:59-05:00' }
const LATER_USER = { created_at: '2027-01-01T00:00:00-05:00' }

async function openHome(options: Options = {}) {
  const rows = { pets: [buildPet({ id: SAMPLE_PET_ID })], ...options.rows }
  const app = await renderApp({ account: EARLY_USER, ...options, rows })
  await screen.findByTestId('pet-card')
  const press = async (name: string | RegExp, role = 'button') =>
    app.user.press(await screen.findByRole(role, { name }))
  const getHousehold = () => app.server.records.listRows('households')[0]
  return { ...app, press, getHousehold }
}

async function openStampsTab(options?: Options) {
  const app = await openHome(options)
  await app.user.press(screen.getByTestId('pet-card'))
  await app.press('Stamps', 'tab')
  await screen.findByText(/of 47 stamps/)
  return app
}

describe('album', () => {
  it('shows how to earn a locked slot and the progress so far', async () => {
    const weights = ['2026-01-01', '2026-02-01'].map((on) => buildWeight({ on }))
    const { press } = await openStampsTab({ rows: { weights } })

    await press('Hold still a sec, 2 of 3')

    expect(await screen.findByText('Log the weight on 3 different days.')).toBeOnTheScreen()
  })

  it('neither counts nor promises a birthday of an inactive pet', async () => {
    const { press, server } = await openStampsTab()
    server.records.updateRow('pets', SAMPLE_PET_ID, { active: false, birth_date: '2025-06-01' })

    await press('One candle, No stamp')

    expect(await screen.findByText(/^The album is kept just as it was/)).toBeOnTheScreen()
    expect(screen.queryByText(/next sync/)).toBeNull()
  })

  it('keeps a milestone claimed offline and sends it later', async () => {
    const { press, server, goOffline, goOnline } = await openStampsTab()
    goOffline()

    await press('First walk, Not claimed')
    await press('Add the stamp')
    await screen.findAllByText('Pending sync')
    goOnline()

    await waitFor(() =>
      expect(server.records.listRows('stamps')).toMatchObject([
        { code: 'first_walk', awarded_at: '2027-01-14T17:00:00.000Z' }
      ])
    )
  })

  it('offers a viewer no claim and no decoration', async () => {
    const { press } = await openStampsTab({ role: 'viewer' })

    await press('Milestones', 'radio')

    expect(await screen.findByText('First walk')).toBeOnTheScreen()
    expect(screen.queryAllByRole('button', { name: /^(Claim|Decorate)/ })).toEqual([])
  })
})

describe('celebration', () => {
  const newStamp = {
    code: 'dog_weight',
    source: 'auto',
    created_at: '2027-01-14T15:00:00Z'
  } as const

  it('skips the stamps of the first sync', async () => {
    await openStampsTab({ rows: { stamps: [buildStamp(newStamp)] } })

    expect(screen.queryByTestId('stamp-celebration')).toBeNull()
  })

  it('takes no touches', async () => {
    const { server } = await openHome()

    server.records.putRow('stamps', buildStamp(newStamp))

    expect(await screen.findByTestId('stamp-celebration')).toHaveStyle({ pointerEvents: 'none' })
  })

  it("starts below the focused page's header", async () => {
    const { server, user } = await openHome()
    const setHeaderHeight = (y: number) =>
      fireEvent(screen.getByTestId('page-body'), 'layout', { nativeEvent: { layout: { y } } })
    setHeaderHeight(100)
    await user.press(screen.getByTestId('pet-card'))
    await screen.findByRole('button', { name: 'Back' })
    setHeaderHeight(52)

    server.records.putRow('stamps', buildStamp(newStamp))
    expect(await screen.findByTestId('stamp-celebration')).toHaveStyle({ top: 56 })

    await user.press(screen.getByRole('button', { name: 'Back' }))
    expect(screen.getByTestId('stamp-celebration')).toHaveStyle({ top: 104 })
  })

  it('is not repeated after a restart', async () => {
    const { server, restart } = await openHome()
    server.records.putRow('stamps', buildStamp(newStamp))
    await screen.findByText('On the scale')

    await restart()
    server.records.putRow(
      'stamps',
      buildStamp({ ...newStamp, code: 'dog_visit', created_at: '2027-01-14T15:00:01Z' })
    )

    expect(await screen.findByText('Nice to meet you, doc')).toBeOnTheScreen()
    expect(screen.getByText('A stamp for Toby!')).toBeOnTheScreen()
  })
})

describe('launch gift', () => {
  const listGuideSteps = () =>
    screen.queryAllByText(/^(Open the book|Dress up the pet|Fill in its stamps)$/)

  it('shows its end date and the three steps', async () => {
    await openHome({ now: DURING_GIFT })

    expect(screen.getByText(/until December 31, 2026/)).toBeOnTheScreen()
    expect(listGuideSteps()).toHaveLength(3)
  })

  it('hides the card and skips the locked step after the end', async () => {
    await openHome()

    expect(screen.queryByText('Launch gift')).toBeNull()
    expect(listGuideSteps().map((step) => step.props.children)).toEqual([
      'Dress up the pet',
      'Fill in its stamps'
    ])
  })

  it('shows a later user no guide', async () => {
    await openHome({ account: LATER_USER })

    expect(listGuideSteps()).toEqual([])
  })

  it('marks a step that was done', async () => {
    const { press } = await openHome({ now: DURING_GIFT })

    await press('Open the book')
    await screen.findByText('Swipe to open it')
    await press('Back')

    expect(await screen.findByRole('button', { name: 'Open the book, done' })).toBeOnTheScreen()
  })
})

describe('book', () => {
  it('turns from the cover to the story, the vaccination card, the weight curve and the stamps', async () => {
    const rows = { vaccines: [buildVaccine()], weights: [buildWeight()] }
    const { press } = await openHome({ plan: 'standard', rows })
    await press('Open the book')

    for (const name of ['The story', 'Vaccination card', 'Weight curve', '0 of 47 stamps']) {
      await press('Next page')
      expect(await screen.findByRole('heading', { name })).toBeOnTheScreen()
    }
  })

  it('is locked on the free plan after the gift', async () => {
    const { press } = await openStampsTab()

    await press('Open book')

    expect(await screen.findByRole('button', { name: 'See plans' })).toBeOnTheScreen()
  })

  it('says that a milestone claimed offline is not in it yet', async () => {
    const { press, goOffline } = await openStampsTab({ plan: 'standard' })
    await press('Open book')
    await screen.findByText('Swipe to open it')
    await press('Back')
    goOffline()
    await press('First walk, Not claimed')
    await press('Add the stamp')
    await press('Close')

    await press('Open book')

    expect(await screen.findByText('1 change will appear after syncing.')).toBeOnTheScreen()
  })

  it('names the plan that unlocks it, and whom a viewer should ask', async () => {
    const { press } = await openStampsTab({ role: 'viewer' })

    await press('Open book')

    expect(await screen.findByText(/with the Standard plan.*Ask Andrés/)).toBeOnTheScreen()
  })

  it("is locked when the server refuses it, whatever the phone's clock says", async () => {
    const { press, server } = await openHome({ now: DURING_GIFT })
    const refusal = { code: 'plan_limit_reached', message: 'The Free plan lacks the book.' }
    server.refuseRequests('get', '/pets/{id}/book', 403, refusal)

    await press('Open the book')

    expect(await screen.findByRole('button', { name: 'See plans' })).toBeOnTheScreen()
  })

  it('previews a locked decoration and offers the upgrade in place of saving it', async () => {
    const { press, server } = await openHome()
    await press('Dress up the pet')

    await press(/^Royal crown/, 'radio')
    await press('Unlock')

    expect(await screen.findByText(/The Premium plan allows 7 decorations/)).toBeOnTheScreen()
    expect(server.listRequestBodies('patch', '/households/{id}')).toEqual([])
  })

  it('keeps a locked theme saved when only the decoration changes', async () => {
    const { press, getHousehold } = await openHome({ household: { theme: 'macondo' } })
    await press('Dress up the pet')

    await press('Bow tie', 'radio')
    await press('Save')

    await waitFor(() =>
      expect(getHousehold()).toMatchObject({ theme: 'macondo', decoration: 'bow_tie' })
    )
  })
})
