import { randomUUID } from 'node:crypto'

import type { Dose, Treatment } from '@/domain/records'
import { i18n } from '@/i18n/i18n'
import { CatalogStore } from '@/sync/cache/catalog_store'
import { ReminderUpdater } from '@/sync/reminders/reminder_updater'
import { PreferenceStore } from '@/sync/storage/preference_store'

import { RECORD_DEFAULTS } from '../../dev/memory_server/record_defaults'
import type { RowsByType } from '../../dev/memory_server/record_store'
import {
  buildDose,
  buildFeedingSlot,
  buildHousehold,
  buildMembership,
  buildPet,
  buildTreatment,
  SAMPLE_HOUSEHOLD_ID,
  SAMPLE_PET_ID,
  SAMPLE_USER_ID
} from '../support/row_builders'
import { SERVER_ERROR, setUpEngine } from './engine_fixture'

const toInstant = (time: string) => new Date(`2027-01-14T${time}:00-05:00`).toISOString()
const COURSE = { times: ['16:00'], start: '2027-01-14', end: '2027-01-14' }

const treatment = buildTreatment(COURSE)
const dose = createDose(treatment)

function createDose({ id, pet_id, household_id }: Treatment, fields?: Partial<Dose>): Dose {
  return buildDose({
    treatment_id: id,
    pet_id,
    household_id,
    due_at: toInstant('16:00'),
    ...fields
  })
}

beforeAll(() => i18n.changeLanguage('en'))
beforeEach(() =>
  jest.useFakeTimers({
    now: new Date(toInstant('10:00')),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate']
  })
)
afterEach(() => jest.useRealTimers())

async function setUpReminders(rows: RowsByType = { treatments: [treatment], doses: [dose] }) {
  const { server, device, api, engine } = await setUpEngine(rows)
  const catalog = new CatalogStore(api, device.storage)
  await catalog.refresh()
  const { notifications } = device
  const preferences = new PreferenceStore(device.storage, 'preferences')
  const reminders = new ReminderUpdater({
    notifications,
    engine,
    catalog,
    preferences,
    userId: SAMPLE_USER_ID
  })
  await reminders.rebuild()

  async function listPending() {
    await reminders.rebuild()
    return notifications.listPending()
  }
  async function updateDose(changes: Partial<Dose>) {
    server.records.updateRow('doses', dose.id, changes)
    await engine.pullAll()
  }
  const listTimes = async () =>
    (await listPending()).map(({ fireAt }) => new Date(fireAt).toISOString())
  return { server, engine, notifications, listPending, listTimes, updateDose }
}

test('a dose reminder says to check first and opens its dose', async () => {
  const { listPending } = await setUpReminders()

  expect(await listPending()).toMatchObject([
    {
      fireAt: Date.parse(dose.due_at),
      channel: 'doses',
      title: 'Toby: Amoxicilina, 1 tableta',
      body: 'Before giving it, open AlPelo and check whether someone already did.',
      target: { kind: 'dose', petId: SAMPLE_PET_ID, doseId: dose.id }
    }
  ])
})

test.each(['given_at', 'skipped_at'])('%s cancels the reminder', async (field) => {
  const { listPending, updateDose } = await setUpReminders()

  await updateDose({ [field]: toInstant('10:00') })

  expect(await listPending()).toEqual([])
})

test('when one of two simultaneous doses is given early, only the other is named', async () => {
  const other = buildTreatment({ ...COURSE, medicine: 'Meloxicam' })
  const { listPending, updateDose } = await setUpReminders({
    treatments: [treatment, other],
    doses: [dose, createDose(other)]
  })

  await updateDose({ given_at: toInstant('10:00') })

  expect(await listPending()).toMatchObject([{ title: 'Toby: Meloxicam, 1 tableta' }])
})

test('a viewer is reminded of the doses of another of their households', async () => {
  const household_id = randomUUID()
  const pet = buildPet({ household_id, name: 'Luna' })
  const other = buildTreatment({ ...COURSE, household_id, pet_id: pet.id })
  const { listPending } = await setUpReminders({
    households: [buildHousehold({ id: household_id, household_id })],
    memberships: [buildMembership({ household_id, role: 'viewer' })],
    pets: [pet],
    treatments: [other],
    doses: [createDose(other)]
  })

  expect(await listPending()).toMatchObject([{ title: 'Luna: Amoxicilina, 1 tableta' }])
})

test('an archived pet has no dose reminder', async () => {
  const pets = [buildPet({ id: SAMPLE_PET_ID, active: false })]
  const { listPending } = await setUpReminders({ pets, treatments: [treatment], doses: [dose] })

  expect(await listPending()).toEqual([])
})

test('a feeding slot has no reminder', async () => {
  const { listPending } = await setUpReminders({
    feeding_slots: [buildFeedingSlot({ time: '18:00' })]
  })

  expect(await listPending()).toEqual([])
})

test("no reminder is scheduled past the end of the user's membership", async () => {
  const { server, engine, listPending } = await setUpReminders()
  const [membership] = server.records.listRows('memberships')

  server.records.updateRow('memberships', membership!.id, { ends_at: toInstant('15:00') })
  await engine.pullAll()

  expect(await listPending()).toEqual([])
})

test('a treatment pending sync has its reminders', async () => {
  const { engine, listTimes } = await setUpReminders({})
  const fields = { ...RECORD_DEFAULTS.treatments, ...COURSE }

  await engine.writer.createRecord('treatments', SAMPLE_HOUSEHOLD_ID, fields)

  expect(await listTimes()).toEqual([toInstant('16:00')])
})

test('a time moved from 16:00 to 17:50, pending sync, leaves one notification', async () => {
  const { engine, listTimes } = await setUpReminders()

  await engine.writer.updateRecord('treatments', treatment, { times: ['17:50'] })

  expect(await listTimes()).toEqual([toInstant('17:50')])
})

test('a moved time pending sync does not remind of a dose already given', async () => {
  const { engine, listTimes, updateDose } = await setUpReminders()
  await updateDose({ given_at: toInstant('10:00') })

  await engine.writer.updateRecord('treatments', treatment, { times: ['17:50'] })

  expect(await listTimes()).toEqual([])
})

test('a moved time keeps its reminder when the pull after the accepted edit fails', async () => {
  const { server, engine, listTimes } = await setUpReminders()
  await engine.writer.updateRecord('treatments', treatment, { times: ['17:50'] })
  server.refuseRequests('get', '/sync', 503, SERVER_ERROR)

  await expect(engine.sender.sendAll()).rejects.toThrow()

  expect(await listTimes()).toEqual([toInstant('17:50')])
})

test('a stop pending sync cancels the reminders', async () => {
  const { engine, listTimes } = await setUpReminders()

  await engine.writer.updateRecord('treatments', treatment, { stopped_at: toInstant('10:00') })

  expect(await listTimes()).toEqual([])
})

describe('ten minutes after a dose was due', () => {
  test('a rebuild keeps the alarm that has not been delivered', async () => {
    const { listTimes } = await setUpReminders()

    jest.setSystemTime(new Date(toInstant('16:10')))

    expect(await listTimes()).toEqual([toInstant('16:00')])
  })

  test('a rebuild does not repeat a delivered alarm', async () => {
    const { notifications, listTimes } = await setUpReminders()

    jest.setSystemTime(new Date(toInstant('16:10')))
    await notifications.deliverDue(Date.now())

    expect(await listTimes()).toEqual([])
  })

  test('giving the dose cancels its undelivered alarm', async () => {
    const { listTimes, updateDose } = await setUpReminders()

    jest.setSystemTime(new Date(toInstant('16:10')))
    await updateDose({ given_at: toInstant('16:05') })

    expect(await listTimes()).toEqual([])
  })
})
