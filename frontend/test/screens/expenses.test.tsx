import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { RefreshControl } from 'react-native'

import { defineRoute } from '../../dev/memory_server/route'
import { toMonthlyTotal } from '../../dev/memory_server/routes/summary_routes'
import { renderApp } from '../support/render_app'
import { buildExpense, buildPet } from '../support/row_builders'

const toby = buildPet()
const luna = buildPet({ name: 'Luna' })
const rows = {
  pets: [toby, luna],
  expenses: [
    buildExpense({ on: '2027-01-01', amount_cop: 45_000, category: 'food', pet_id: toby.id }),
    buildExpense({ on: '2027-01-12', amount_cop: 85_000, category: 'vet', pet_id: toby.id }),
    buildExpense({ on: '2026-12-31', amount_cop: 7000, category: 'grooming', pet_id: toby.id }),
    buildExpense({ on: '2027-01-05', amount_cop: 20_000, category: 'food', pet_id: luna.id })
  ]
}

async function openPets(options: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options)
  const pressControl = async (name: string | RegExp, role = 'button') =>
    app.user.press(await screen.findByRole(role, { name }))
  await pressControl('Pets', 'tab')
  return { ...app, pressControl }
}

async function openExpenses(options: Parameters<typeof renderApp>[0]) {
  const app = await openPets(options)
  await app.pressControl(/^Toby/)
  await app.pressControl('Expenses', 'tab')
  return app
}

async function submitExpense(amountText: string) {
  const app = await openExpenses({ rows: { pets: [toby] } })
  await app.pressControl('Log expense')
  await app.user.paste(await screen.findByLabelText('Amount'), amountText)
  await app.pressControl('Vet', 'radio')
  await app.pressControl('Save expense')
  return app
}

test('saves a typed amount as whole pesos on the free plan', async () => {
  const { server } = await submitExpense('$ 45.000')

  await waitFor(() =>
    expect(server.records.listRows('expenses')).toMatchObject([
      { amount_cop: 45_000, category: 'vet', on: '2027-01-14' }
    ])
  )
})

test.each([
  ['45,5', /without cents, such as/],
  ['3000000000', /at most COP\s2,000,000,000/]
])('names what is wrong with the amount %s', async (amountText, message) => {
  await submitExpense(amountText)

  expect(await screen.findByText(message)).toBeOnTheScreen()
})

test('lists expenses without a total on the free plan', async () => {
  await openExpenses({ rows })

  expect(await screen.findByText('COP 85,000')).toBeOnTheScreen()
  expect(screen.queryByTestId('period-total')).toBeNull()
})

test('tells a viewer which plan has totals and whom to ask', async () => {
  const { pressControl } = await openPets({ rows, role: 'viewer' })
  await pressControl(/^Totals and charts/)
  await pressControl('Unlock totals')

  expect(await screen.findByText(/The Standard plan includes.*Ask Andrés/)).toBeOnTheScreen()
})

test("totals a pet's selected month on a paid plan", async () => {
  const { pressControl } = await openExpenses({ rows, plan: 'standard' })
  expect(await screen.findByTestId('period-total')).toHaveTextContent('COP 130,000')

  await pressControl(/^December 2026/, 'radio')

  expect(screen.getByTestId('period-total')).toHaveTextContent('COP 7,000')
})

test("splits the household's month by category and by pet", async () => {
  const { pressControl } = await openPets({ rows, plan: 'standard' })
  await pressControl(/^Totals and charts/)

  expect(await screen.findByLabelText('Food: COP 65,000')).toBeOnTheScreen()
  expect(screen.getByLabelText('Luna: COP 20,000')).toBeOnTheScreen()
})

test('says that the totals lack an expense logged offline', async () => {
  const { pressControl, goOffline, user } = await openExpenses({ rows, plan: 'standard' })
  await screen.findByTestId('period-total')
  goOffline()

  await pressControl('Log expense')
  await user.paste(await screen.findByLabelText('Amount'), '5000')
  await pressControl('Vet', 'radio')
  await pressControl('Save expense')

  expect(await screen.findByText(/do not yet include 1 change pending sync/)).toBeOnTheScreen()
})

test('downloads missing totals when the connection returns', async () => {
  const { pressControl, goOffline, goOnline } = await openPets({ rows, plan: 'standard' })
  goOffline()
  await pressControl(/^Toby/)
  await pressControl('Expenses', 'tab')
  await screen.findByText('Go online once to download the totals.')

  goOnline()

  expect(await screen.findByTestId('period-total')).toHaveTextContent('COP 130,000')
})

test('pulling to refresh downloads the totals again', async () => {
  const { pressControl, server } = await openPets({ rows, plan: 'standard' })
  const outage = { code: 'server_error', message: 'Try again later.' }
  const stopRefusing = server.refuseRequests('get', '/households/{id}/expense-totals', 500, outage)
  await pressControl(/^Totals and charts/)
  await screen.findByText('Try again later.')
  stopRefusing()

  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh')

  expect(await screen.findByTestId('period-total')).toHaveTextContent('COP 150,000')
})

test("the totals opened from a pet without synced expenses omit the other pets'", async () => {
  const { pressControl, server } = await openExpenses({ rows, plan: 'standard' })
  const lunaTotals = [toMonthlyTotal(buildExpense({ on: '2027-01-05', pet_id: luna.id }))]
  server.addRoute(defineRoute('get', '/households/{id}/expense-totals', () => lunaTotals))

  await pressControl('See by category')

  await waitFor(() => expect(screen.getByTestId('period-total')).toHaveTextContent('COP 0'))
})
