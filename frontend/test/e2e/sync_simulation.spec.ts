import type { Row } from '@/domain/records'

import { RECORD_TYPES } from '../../dev/memory_server/record_defaults'
import { TREATMENT_FIELDS, USER_ACTIONS } from './simulation/actions'
import { LossyProxy } from './simulation/lossy_proxy'
import { Random } from './simulation/random'
import { EDITED_TYPES, ReferenceModel, summarizeRow } from './simulation/reference_model'
import { SimulatedPhone } from './simulation/simulated_phone'
import { expect, test } from './support/fixtures'
import type { TestHousehold } from './support/test_household'
import type { TestUser } from './support/test_user'

const SEEDS = (process.env.SIMULATION_SEEDS ?? '1').split(',')
const STEP_COUNT = 1_000
const LOSS_PERCENT = 10
const SYNC_PERCENT = 25
const CRASH_PERCENT = 25
const RESTART_PERCENT = 3

const phones: SimulatedPhone[] = []

async function startPhone(serverUrl: string, user: TestUser, seed: string, model: ReferenceModel) {
  const proxy = new LossyProxy(serverUrl, new Random(`${seed}/${user.name}`), (exchange) =>
    model.applyExchange(user.id, exchange)
  )
  await proxy.start()
  const phone = new SimulatedPhone(await user.createSession(), proxy, model)
  phones.push(phone)
  await phone.restart()
  await phone.sync()
  proxy.lossPercent = LOSS_PERCENT
}

async function runSteps(householdId: string, random: Random) {
  for (let index = 0; index < STEP_COUNT; index++) {
    const phone = random.pickItem(phones)!
    const runAction = random.pickItem(USER_ACTIONS)!
    await runAction({ phone, phones, householdId, random, uniqueText: `step ${index}` })
    if (random.rollPercent(RESTART_PERCENT)) await phone.restart()
    if (!random.rollPercent(SYNC_PERCENT)) continue
    await phone.sync(random.rollPercent(CRASH_PERCENT) ? random.getInteger(6) : Infinity)
  }
}

/** Repairs the network, and discards refused edits until every outbox is empty. */
async function drainOutboxes() {
  for (const phone of phones) {
    phone.proxy.lossPercent = 0
    await phone.sync()
    while (phone.listEdits().length > 0) {
      const rejectedEdits = phone.listEdits().filter((edit) => edit.rejection)
      expect(rejectedEdits, 'only a refusal can hold up an outbox').not.toEqual([])
      for (const edit of rejectedEdits) await phone.engine.writer.discardEdit(edit)
      await phone.sync()
    }
  }
}

async function expectServerToMatchModel(household: TestHousehold, model: ReferenceModel) {
  expect(model.violations).toEqual([])
  for (const recordType of EDITED_TYPES) {
    const rows = await household.listRecords(recordType)
    const summaries = Object.fromEntries(rows.map((row) => [row.id, summarizeRow(recordType, row)]))
    expect(summaries, recordType).toEqual(model.getExpectedRecords(recordType))
  }
  const givenDoses = (await household.listRecords('doses')).filter((dose) => dose.given_at)
  expect(new Map(givenDoses.map((dose) => [dose.id, dose.given_by]))).toEqual(model.giverIds)
}

async function expectPhonesToMatchServer(household: TestHousehold) {
  const indexById = (rows: Row[]) => Object.fromEntries(rows.map((row) => [row.id, row]))
  for (const phone of phones) {
    await phone.sync()
    await phone.restart()
  }
  for (const recordType of RECORD_TYPES) {
    const expectedRows = indexById(await household.listRecords(recordType))
    for (const { engine } of phones) {
      await engine.replica.cache.loadRows(recordType, {})
      const rows = engine.replica.cache.peekRows(recordType, {})!.filter((row) => !row.deleted_at)
      expect(indexById(rows), recordType).toEqual(expectedRows)
    }
  }
}

/** Guards against a change that leaves the simulation with nothing to do. */
function expectEveryEventToHaveOccurred(model: ReferenceModel) {
  const { POST, PATCH, DELETE, restore, give, undo } = model.acceptedCounts
  const faultCounts = phones.flatMap(({ proxy, crashCount }) => [
    ...Object.values(proxy.dropCounts),
    crashCount
  ])
  for (const count of [POST, PATCH, DELETE, restore, give, undo, ...faultCounts]) {
    expect(count).toBeGreaterThan(0)
  }
}

test.afterEach(() => Promise.all(phones.splice(0).map((phone) => phone.proxy.stop())))

for (const seed of SEEDS) {
  test(`three phones converge through random edits and faults (seed ${seed})`, async ({
    server
  }) => {
    test.slow()
    const model = new ReferenceModel()
    const household = await server.createHousehold({ plan: 'premium' })
    for (const name of ['Toby', 'Luna']) {
      const pet = await household.createRecord('pets', { name })
      const fields = { ...TREATMENT_FIELDS, pet_id: pet.id }
      model.addRecord('pets', pet)
      model.addRecord('treatments', await household.createRecord('treatments', fields))
    }
    const coOwner = await household.addMember('owner', 'Andrés')
    const recorder = await household.addMember('recorder', 'Marta')
    for (const user of [household.owner, coOwner, recorder]) {
      await startPhone(server.url, user, seed, model)
    }

    await runSteps(household.id, new Random(seed))
    await drainOutboxes()

    await expectServerToMatchModel(household, model)
    await expectPhonesToMatchServer(household)
    expectEveryEventToHaveOccurred(model)
  })
}
