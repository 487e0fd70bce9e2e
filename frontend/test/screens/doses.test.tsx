import { randomUUID } from 'node:crypto'

import { screen, waitFor } from '@testing-library/react-native'

import { renderApp } from '../support/render_app'
import {
  buildDose,
  buildHousehold,
  buildMembership,
  buildPet,
  buildTreatment,
  SAMPLE_HOUSEHOLD_ID,
  SAMPLE_PET_ID,
  SAMPLE_USER_ID
} from '../support/row_builders'
import {
  DOSE_ID,
  expectText,
  GIVE_PATH,
  GIVEN_BY_MARTA,
  MARTA_ID,
  renderDose,
  toInstant
} from './dose_fixture'

describe('Give', () => {
  test('the first use explains to tap before giving, and sends nothing yet', async () => {
    const { press, listGiveBodies } = await renderDose()

    await press(/^Give Amoxicilina/)

    await expectText('Tap first, then give the medicine')
    expect(listGiveBodies()).toEqual([])
  })

  test('after an undo, the next use takes one tap', async () => {
    const { give, press } = await renderDose()
    await give()
    await press('Undo')
    await press('Yes, undo it')

    await press(/^Give Amoxicilina/)

    await expectText(/^Given by Camila at 10:00/)
  })

  test('offline, it explains that it needs a connection and shows nothing as given', async () => {
    const { give, goOffline } = await renderDose()
    goOffline()

    await give()

    await expectText('You need a connection')
    expect(screen.queryByText(/^Given by/)).toBeNull()
  })

  test('more than 2 hours early, it asks before sending', async () => {
    const { give, listGiveBodies } = await renderDose({ dose: { due_at: toInstant('20:00') } })

    await give()

    await expectText('It is not time yet')
    expect(listGiveBodies()).toEqual([])
  })

  test.each([
    {
      code: 'dose_interval_too_short',
      details: { given_by_name: 'Marta', given_at: toInstant('08:30') },
      warning: /given by Marta at 8:30/,
      confirmation: { confirmed_given_at: toInstant('08:30') }
    },
    {
      code: 'dose_skipped',
      details: { skipped_by_name: 'Marta', skip_reason: 'Vomitó' },
      warning: 'Skipped by Marta: “Vomitó”',
      confirmation: { is_skip_confirmed: true }
    }
  ])('after $code it is sent again with the confirmation', async (refusal) => {
    const { give, press, server, listGiveBodies } = await renderDose()
    const { code, details } = refusal
    const allowRequests = server.refuseRequests('post', GIVE_PATH, 409, {
      code,
      message: '',
      details
    })
    await give()
    await expectText(refusal.warning)

    allowRequests()
    await press('Record it anyway')

    await expectText(/^Given by Camila/)
    expect(listGiveBodies().at(-1)).toEqual(refusal.confirmation)
  })

  test("a cancelled dose shows the server's message", async () => {
    const { give, server } = await renderDose()
    server.refuseRequests('post', GIVE_PATH, 409, { code: 'dose_cancelled', message: 'Stopped.' })

    await give()

    await expectText('Stopped.')
  })

  test('a missed dose is recorded with its actual time', async () => {
    const { press, pickValue } = await renderDose({ dose: { due_at: toInstant('07:00') } })

    await press(/^Give Amoxicilina/)
    await press(/^It was already given/)
    await pickValue(/^Time:/, '07:20')
    await press('Save as given')

    await expectText(/^Given by Camila at 7:20/)
  })

  test('a future actual time is refused at its field', async () => {
    const { openDose, press, pickValue } = await renderDose()
    await openDose()

    await press(/^It was already given/)
    await pickValue(/^Time:/, '11:00')
    await press('Save as given')

    await expectText('The time cannot be in the future.')
  })

  test('a viewer has no Give button', async () => {
    await renderDose({ role: 'viewer' })

    expect(screen.queryByRole('button', { name: /^Give/ })).toBeNull()
  })
})

describe('a dose', () => {
  test('shows the instructions', async () => {
    await renderDose({ treatment: { instructions: 'Con comida' } })

    await expectText('Con comida')
  })

  test('given as 5 mg still says so after the treatment changes to 10 mg', async () => {
    await renderDose({ dose: GIVEN_BY_MARTA, treatment: { dose: '10 mg' } })

    expect(screen.getByTestId('dose-row')).toHaveTextContent(/5 mg, oral/)
  })

  test('is skipped with a reason that the row shows', async () => {
    const { openDose, press } = await renderDose()
    await openDose()

    await press(/^Skip this dose/)
    await press('Vomiting')
    await press('Skip dose')

    await expectText('Skipped by Camila: Vomiting')
  })

  test('is undone by an owner, naming the time that they saw', async () => {
    const { openDose, press, server } = await renderDose({ dose: GIVEN_BY_MARTA })
    await openDose()

    await press('Undo this record')
    await press('Yes, undo it')

    await expectText('Pending')
    expect(server.listRequestBodies('post', '/doses/{id}/undo')).toEqual([
      { given_at: GIVEN_BY_MARTA.given_at }
    ])
  })

  test.each([
    ['another member has no undo', MARTA_ID, 0],
    ['themselves has an undo', SAMPLE_USER_ID, 1]
  ])('that a recorder sees given by %s', async (_, given_by, expected) => {
    const { openDose } = await renderDose({
      dose: { ...GIVEN_BY_MARTA, given_by },
      role: 'recorder'
    })

    await openDose()

    await expectText('See the treatment')
    expect(screen.queryAllByRole('button', { name: 'Undo this record' })).toHaveLength(expected)
  })
})

describe('a tapped notification', () => {
  const target = {
    kind: 'dose',
    householdId: SAMPLE_HOUSEHOLD_ID,
    petId: SAMPLE_PET_ID,
    doseId: DOSE_ID
  } as const

  test('fetches a status that no live message delivered', async () => {
    const { device, server } = await renderDose()
    server.records.removeAllListeners('change')
    server.records.updateRow('doses', DOSE_ID, GIVEN_BY_MARTA)

    device.notifications.press(target)

    await expectText(/^Given by Marta at 9:56/)
  })

  test("opens a dose of the user's other household", async () => {
    const household_id = randomUUID()
    const pet = buildPet({ household_id, name: 'Luna' })
    const parents = { household_id, pet_id: pet.id }
    const treatment = buildTreatment({ ...parents, medicine: 'Meloxicam' })
    const dose = buildDose({ ...parents, treatment_id: treatment.id, due_at: toInstant('11:00') })
    const { device } = await renderApp({
      rows: {
        households: [buildHousehold({ id: household_id, household_id })],
        memberships: [buildMembership({ household_id, joined_at: toInstant('08:00') })],
        pets: [pet],
        treatments: [treatment],
        doses: [dose]
      }
    })
    await screen.findByRole('button', { name: 'Add your first pet' })
    await waitFor(async () => expect(await device.notifications.listPending()).toHaveLength(1))

    device.notifications.press({
      kind: 'dose',
      householdId: household_id,
      petId: pet.id,
      doseId: dose.id
    })

    await expectText('Nobody has marked it as given.')
  })

  test('offline, warns that the status could not be checked', async () => {
    const { device, goOffline } = await renderDose()
    goOffline()

    device.notifications.press(target)

    await expectText(/^We could not check whether someone has given it/)
  })

  test('says when its dose was cancelled', async () => {
    const { device, server } = await renderDose()
    server.records.updateRow('doses', DOSE_ID, { deleted_at: toInstant('09:00') })

    device.notifications.press(target)

    await expectText('This dose is no longer scheduled')
  })
})
