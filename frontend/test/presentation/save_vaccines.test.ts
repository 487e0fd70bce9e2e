import { listCurrentVaccines } from '@/domain/due_items'
import { saveVaccines } from '@/presentation/vaccines/save_vaccines'
import type {
  VaccineFormContext,
  VaccineFormValues
} from '@/presentation/vaccines/vaccine_form_model'
import type { SyncEngine } from '@/sync/sync_engine'

import {
  buildPet,
  buildVaccine,
  loadCatalog,
  SAMPLE_HOUSEHOLD_ID,
  SAMPLE_PET_ID
} from '../support/row_builders'
import { createVaccine, setUpEngine } from '../sync/engine_fixture'
import { openForm, TODAY } from './vaccine_form_fixture'

const STICKER_BYTES = new Uint8Array([1, 2, 3])
const RABIES_AND_KENNEL_COUGH = { groups: ['rabies', 'dog_bordetella'] }

function submitForm(
  engine: SyncEngine,
  props: Partial<VaccineFormContext>,
  changes: Partial<VaccineFormValues> = {}
) {
  const { context, values } = openForm(props)
  const givenOn = values.given_on ?? TODAY
  return saveVaccines(engine, context, { ...values, given_on: givenOn, ...changes }, 'es')
}

const readVaccines = (engine: SyncEngine) => engine.replica.reader.readRecords('vaccines')

describe.each(['rabbit', 'cat'] as const)('after a dog is corrected to a %s', (species) => {
  const pet = buildPet({ id: SAMPLE_PET_ID, species })
  const buildPolyvalent = (givenOn: string) =>
    buildVaccine({ name: 'Polivalente', schedule_code: 'dog_polyvalent', given_on: givenOn })

  test('an edit saves its polyvalent vaccine as free text', async () => {
    const record = buildPolyvalent('2026-03-01')
    const { engine } = await setUpEngine({ vaccines: [record] })

    await submitForm(engine, { pet, record }, { batch: 'A512' })

    expect(await readVaccines(engine)).toMatchObject([
      { id: record.id, name: 'Polivalente', schedule_code: null, batch: 'A512' }
    ])
  })

  test('an edit leaves the earlier dose in the history', async () => {
    const [earlierDose, record] = [buildPolyvalent('2025-03-01'), buildPolyvalent('2026-03-01')]
    const { engine } = await setUpEngine({ vaccines: [earlierDose, record] })

    await submitForm(engine, { pet, record, history: [earlierDose] }, { batch: 'A512' })

    expect(listCurrentVaccines(loadCatalog(), await readVaccines(engine))).toMatchObject([
      { id: record.id, batch: 'A512' }
    ])
  })

  test('the next dose supersedes the renewed one', async () => {
    const renewedRecord = buildPolyvalent('2026-03-01')
    const { engine } = await setUpEngine({ vaccines: [renewedRecord] })

    await submitForm(engine, { pet, renewedRecord, history: [renewedRecord] })

    expect(listCurrentVaccines(loadCatalog(), await readVaccines(engine))).toMatchObject([
      { name: 'Polivalente', given_on: TODAY }
    ])
  })

  test('a vaccine of another name leaves the polyvalent one unchanged', async () => {
    const polyvalent = buildPolyvalent('2026-03-01')
    const { engine } = await setUpEngine({ vaccines: [polyvalent] })

    await submitForm(engine, { pet, history: [polyvalent] }, { groups: ['other'], name: 'Giardia' })

    expect(engine.replica.outbox.listEdits()).toMatchObject([{ operation: 'create' }])
  })
})

describe('a group that an edit adds', () => {
  async function setUpScannedVaccine() {
    const fixture = await setUpEngine()
    const { engine } = fixture
    const sticker = await engine.fileCache.addFile(SAMPLE_HOUSEHOLD_ID, 'jpg', STICKER_BYTES)
    await createVaccine(engine, { schedule_code: 'rabies', sticker_key: sticker.key }, [sticker])
    const [record] = await readVaccines(engine)
    return { ...fixture, sticker, record }
  }

  test('is not sent before the queued sticker photo', async () => {
    const { server, engine, record } = await setUpScannedVaccine()

    await submitForm(engine, { record }, RABIES_AND_KENNEL_COUGH)
    await engine.sender.sendReadyEdits()

    expect(server.records.listRows('vaccines')).toEqual([])
  })

  test('is sent with the sticker once the photo has arrived', async () => {
    const { server, engine, sticker, record } = await setUpScannedVaccine()

    await submitForm(engine, { record }, RABIES_AND_KENNEL_COUGH)
    await engine.sender.sendAll()

    expect(server.records.listRows('vaccines')).toMatchObject([
      { schedule_code: 'rabies', sticker_key: sticker.key },
      { schedule_code: 'dog_bordetella', sticker_key: sticker.key }
    ])
  })

  test('does not upload a sticker photo that the server has', async () => {
    const { engine, record } = await setUpScannedVaccine()
    await engine.sender.sendAll()

    await submitForm(engine, { record }, RABIES_AND_KENNEL_COUGH)

    expect(engine.replica.outbox.listEdits().flatMap((edit) => edit.uploads)).toEqual([])
  })

  test('has a reminder although the edited vaccine is dismissed', async () => {
    const record = buildVaccine({ schedule_code: 'rabies', is_dismissed: true })
    const { engine } = await setUpEngine({ vaccines: [record] })

    await submitForm(engine, { record }, RABIES_AND_KENNEL_COUGH)

    expect(await readVaccines(engine)).toMatchObject([
      { schedule_code: 'rabies', is_dismissed: true },
      { schedule_code: 'dog_bordetella', is_dismissed: false }
    ])
  })
})
