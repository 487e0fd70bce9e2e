import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import type { Pet, Role, Vaccine } from '@/domain/records'

import { renderApp } from '../support/render_app'
import { buildPet, buildVaccine, SAMPLE_PET_ID } from '../support/row_builders'

const OVERDUE_RABIES = {
  schedule_code: 'rabies',
  given_on: '2026-01-07',
  suggested_next: '2027-01-07'
}

async function openVaccinesTab(
  petFields: Partial<Pet> = {},
  vaccines: Vaccine[] = [],
  role: Role = 'owner'
) {
  const pets = [buildPet({ id: SAMPLE_PET_ID, ...petFields })]
  const app = await renderApp({ role, rows: { pets, vaccines } })
  const press = async (name: string | RegExp, role = 'button') =>
    app.user.press(await screen.findByRole(role, { name }))
  await app.user.press(await screen.findByTestId('pet-card'))
  const expectSaved = (expected: Partial<Vaccine>[]) =>
    waitFor(() => expect(app.server.records.listRows('vaccines')).toMatchObject(expected))
  return { ...app, press, expectSaved }
}

test('one injection that covers two groups saves a vaccine for each', async () => {
  const { press, expectSaved } = await openVaccinesTab({ birth_date: '2026-11-20' })

  await press('Log vaccine')
  await press('Polyvalent', 'checkbox')
  await press('Leptospirosis', 'checkbox')
  await press('Save vaccine')

  await expectSaved([
    { schedule_code: 'dog_polyvalent_series', suggested_next: '2027-02-04' },
    { schedule_code: 'dog_leptospirosis_series', suggested_next: '2027-02-04' }
  ])
})

test("the vet's date for one of two vaccines leaves the other its suggested date", async () => {
  const { press, user, expectSaved } = await openVaccinesTab({ birth_date: '2026-10-10' })

  await press('Log vaccine')
  await press('Rabies', 'checkbox')
  await press('Polyvalent', 'checkbox')
  await press(/^Date for Polyvalent/)
  fireEvent.changeText(screen.getByTestId('date-time-picker-input'), '2027-01-29')
  await user.press(screen.getByTestId('date-time-picker-confirm'))
  expect(await screen.findByText('Next dose of Polyvalent')).toBeOnTheScreen()
  expect(screen.getByText('Suggested next dose of Rabies')).toBeOnTheScreen()
  await press('Save vaccine')

  await expectSaved([
    { schedule_code: 'rabies', vet_next: null, suggested_next: '2028-01-14' },
    { schedule_code: 'dog_polyvalent_series', vet_next: '2027-01-29' }
  ])
})

test('a first dose of unknown age asks what comes next before it saves', async () => {
  const { press, t } = await openVaccinesTab()

  await press('Log vaccine')
  await press('Polyvalent', 'checkbox')
  await press('Save vaccine')

  expect(await screen.findByText(t('vaccines:errors.doseKindRequired'))).toBeOnTheScreen()
})

test('a typed synonym is saved as its scheduled vaccine', async () => {
  const { press, user, expectSaved } = await openVaccinesTab()

  await press('Log vaccine')
  await press('Other', 'checkbox')
  await user.paste(screen.getByLabelText('Vaccine name'), ' antirrabica ')
  await press('Save vaccine')

  await expectSaved([{ schedule_code: 'rabies' }])
})

test('renewing an overdue vaccine turns the old record into history', async () => {
  const { press } = await openVaccinesTab({}, [buildVaccine(OVERDUE_RABIES)])

  await press('Log Rabies')
  await press('Save vaccine')

  expect(await screen.findByText('Earlier doses')).toBeOnTheScreen()
  expect(screen.queryByText(/^Overdue/)).toBeNull()
})

test('dismissing a due date keeps the record', async () => {
  const { press, expectSaved } = await openVaccinesTab({}, [buildVaccine(OVERDUE_RABIES)])

  await press(/Given on/)
  await press('The vet said it is not needed')

  await expectSaved([{ is_dismissed: true, deleted_at: null }])
})

test('Undo brings a deleted vaccine back', async () => {
  const { press } = await openVaccinesTab({}, [buildVaccine(OVERDUE_RABIES)])

  await press(/Given on/)
  await press('Delete')
  await press('Undo')

  expect(await screen.findByText('Given on Jan 7, 2026')).toBeOnTheScreen()
})

test("a refused vaccine shows the server's message", async () => {
  const { press, server } = await openVaccinesTab()
  server.refuseRequests('post', '/vaccines', 403, {
    code: 'role_forbidden',
    message: 'Viewers cannot log.'
  })

  await press('Log vaccine')
  await press('Rabies', 'checkbox')
  await press('Save vaccine')
  await press(/Not saved/)

  expect(await screen.findByText('Viewers cannot log.')).toBeOnTheScreen()
})

test('a recorder is told whom to ask when the plan refuses a queued edit', async () => {
  const { press, server } = await openVaccinesTab({}, [], 'recorder')
  server.refuseRequests('post', '/vaccines', 403, {
    code: 'plan_limit_reached',
    message: 'The plan is full.',
    details: { required_plan: 'standard' }
  })

  await press('Log vaccine')
  await press('Rabies', 'checkbox')
  await press('Save vaccine')
  await press(/Not saved/)

  expect(await screen.findByText(/The plan is full. Ask Andrés/)).toBeOnTheScreen()
})

test('a full storage keeps the form open and says why', async () => {
  const { press, device, t } = await openVaccinesTab()
  await press('Log vaccine')
  await press('Rabies', 'checkbox')
  jest.spyOn(device.storage, 'multiSet').mockRejectedValue(new Error('SQLITE_FULL'))

  await press('Save vaccine')

  expect(await screen.findByText(t('sync:errors.storageFull'))).toBeOnTheScreen()
  expect(screen.getByRole('checkbox', { name: 'Rabies' })).toBeChecked()
})

test('the bar names the pet once the header has scrolled away', async () => {
  await openVaccinesTab()
  const listContent = await screen.findByText('Call emergency clinic')
  expect(screen.getAllByText('Toby')).toHaveLength(1)

  fireEvent.scroll(listContent, {
    nativeEvent: {
      contentOffset: { x: 0, y: 200 },
      contentSize: { width: 390, height: 1200 },
      layoutMeasurement: { width: 390, height: 700 }
    }
  })

  await waitFor(() => expect(screen.getAllByText('Toby')).toHaveLength(2))
})
