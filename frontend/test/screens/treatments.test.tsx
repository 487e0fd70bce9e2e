import { randomUUID } from 'node:crypto'

import { fireEvent, screen, waitFor, within } from '@testing-library/react-native'

import { expectText, GIVEN_BY_MARTA, renderDose, toInstant, type Scenario } from './dose_fixture'

describe('a treatment', () => {
  async function renderDetail(scenario?: Scenario) {
    const app = await renderDose(scenario)
    await app.openTab()
    await app.press(/Day 3 of 7/)
    await expectText('See all')
    return app
  }

  async function editDoseText({ press }: Awaited<ReturnType<typeof renderDose>>) {
    await press('Edit')
    fireEvent.changeText(await screen.findByLabelText('Dose'), '10 mg')
    await press('Save treatment')
  }

  test('with a given dose cannot be deleted', async () => {
    await renderDetail({ dose: GIVEN_BY_MARTA })

    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull()
  })

  test('shows the days on which a new interval falls', async () => {
    const { press, user } = await renderDetail()
    await press('Edit')

    await user.press(await screen.findByRole('radio', { name: 'Every few days' }))
    fireEvent.changeText(await screen.findByLabelText('Days between doses'), '3')

    await expectText(/^Next dose days: Jan 15 and Jan 18/)
  })

  test('loses its Give buttons when it is stopped', async () => {
    const { press } = await renderDetail()

    await press('Stop treatment')
    await press('Stop')

    await expectText('Stopped on Jan 14, 2027')
    expect(screen.queryByRole('button', { name: /^Give/ })).toBeNull()
  })

  test('edited offline says that the others see the old one', async () => {
    const app = await renderDetail()
    app.goOffline()

    await editDoseText(app)

    await expectText(/^The others still see the old treatment/)
  })

  test('has its queued edit sent before a Give', async () => {
    const app = await renderDetail()
    const error = { code: 'server_error', message: 'Try again.' }
    const allowRequests = app.server.refuseRequests('patch', '/treatments/{id}', 503, error)
    await editDoseText(app)
    await waitFor(() =>
      expect(app.server.listRequestBodies('patch', '/treatments/{id}')).not.toEqual([])
    )

    allowRequests()
    await app.give()

    await expectText('Dose recorded Amoxicilina, 10 mg')
  })

  test('with a rejected edit takes no Give', async () => {
    const app = await renderDetail()
    app.server.refuseRequests('patch', '/treatments/{id}', 400, { code: 'invalid', message: 'No.' })
    await editDoseText(app)

    await app.give()

    await expectText('The treatment has unsent changes')
    expect(app.listGiveBodies()).toEqual([])
  })

  test('loads doses older than 90 days on request', async () => {
    const { press, server } = await renderDetail()
    const [dose] = server.records.listRows('doses')
    server.records.putRow('doses', { ...dose, id: randomUUID(), due_at: '2026-09-01T15:00:00Z' })
    await press('See all')
    await press('History', 'radio')
    expect(screen.queryByText('Sep 1, 2026')).toBeNull()

    await press('Show earlier doses')

    await expectText('Sep 1, 2026')
  })
})

describe('the treatment form', () => {
  async function renderForm() {
    const app = await renderDose()
    await app.openTab()
    await app.press('Add treatment')
    fireEvent.changeText(await screen.findByLabelText('Medicine'), ' Meloxicam ')
    fireEvent.changeText(screen.getByLabelText('Dose'), '0,5 ml')
    await app.press('Oral', 'radio')
    await app.press('Every 12 h', 'radio')
    return app
  }

  async function expectFieldError(message: string) {
    const [alert] = await screen.findAllByRole('alert')
    expect(within(alert!).getByText(message)).toBeOnTheScreen()
  }

  test("saves the shortcut's times with the answer about today's earlier dose", async () => {
    const { press, pickValue, server } = await renderForm()

    await pickValue(/^Time 1:/, '07:30')
    await press('Yes', 'radio')
    await press('Save treatment')

    await waitFor(() =>
      expect(server.listRequestBodies('post', '/treatments')).toMatchObject([
        {
          medicine: 'Meloxicam',
          dose: '0,5 ml',
          route: 'oral',
          times: ['07:30', '19:30'],
          time_zone: 'America/Bogota',
          interval_days: 1,
          start: '2027-01-14',
          end: null,
          given_due_ats: [toInstant('07:30')],
          skipped_due_ats: []
        }
      ])
    )
  })

  test("needs an answer about today's earlier dose", async () => {
    const { press } = await renderForm()

    await press('Save treatment')

    await expectFieldError('Answer so that nobody gives it twice.')
  })

  test('refuses a repeated time', async () => {
    const { press, pickValue } = await renderForm()

    await pickValue('Add time', '20:00')
    await press('Save treatment')

    await expectFieldError('A time is repeated.')
  })

  test('refuses an end before the start and keeps what was typed', async () => {
    const { press, pickValue } = await renderForm()

    await pickValue(/^Last day:/, '2027-01-15')
    await pickValue(/^First day:/, '2027-01-20')
    await press('Save treatment')

    await expectText(/Jan 20, 2027\.$/)
    expect(screen.getByLabelText('Dose')).toHaveDisplayValue('0,5 ml')
  })

  test('refuses an interval that is not a whole number of days', async () => {
    const { press } = await renderForm()

    await press('Every few days', 'radio')
    fireEvent.changeText(screen.getByLabelText('Days between doses'), '1,5')
    await press('Save treatment')

    await expectFieldError('Enter a whole number of days, from 1 to 365.')
  })

  test('warns about a second current treatment with the same medicine', async () => {
    await renderForm()

    fireEvent.changeText(screen.getByLabelText('Medicine'), 'amoxicilina')

    await expectText(/^Toby already has a current treatment with this medicine/)
  })
})
