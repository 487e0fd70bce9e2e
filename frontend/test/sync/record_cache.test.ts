import { defineRoute } from '../../dev/memory_server/route'
import {
  buildDose,
  buildTreatment,
  buildVaccine,
  SAMPLE_HOUSEHOLD_ID
} from '../support/row_builders'
import { createVaccine, setUpEngine } from './engine_fixture'

test('pulled rows are readable after a restart without the server', async () => {
  const vaccine = buildVaccine()
  const { server, startEngine } = await setUpEngine({ vaccines: [vaccine] })
  server.setReachable(false)

  const { reader } = (await startEngine()).replica

  expect(await reader.readRecords('vaccines')).toMatchObject([{ id: vaccine.id }])
})

test('a row does not replace a later version of itself', async () => {
  const vaccine = buildVaccine({ batch: 'new' })
  const { engine } = await setUpEngine({ vaccines: [vaccine] })

  await engine.replica.storeRow('vaccines', { ...vaccine, version: 1, batch: 'old' })

  expect(await engine.replica.reader.readRecords('vaccines')).toMatchObject([{ batch: 'new' }])
})

test('a record is hidden until its pet arrives', async () => {
  const { engine } = await setUpEngine({ vaccines: [buildVaccine({ pet_id: 'unknown' })] })

  expect(await engine.replica.reader.readRecords('vaccines')).toEqual([])
})

test('deleting a pet hides its records', async () => {
  const { engine, pet } = await setUpEngine({ vaccines: [buildVaccine()] })

  await engine.writer.deleteRecord('pets', pet)

  expect(await engine.replica.reader.readRecords('vaccines')).toEqual([])
})

test('reading recent doses loads no older month', async () => {
  const treatment = buildTreatment()
  const doses = ['2026-06-01T13:00:00Z', '2027-01-10T13:00:00Z'].map((due_at) =>
    buildDose({ treatment_id: treatment.id, due_at })
  )
  const { device, startEngine } = await setUpEngine({ treatments: [treatment], doses })
  const multiGet = jest.spyOn(device.storage, 'multiGet')

  const { reader } = (await startEngine()).replica
  const rows = await reader.readRecords('doses', { fromMonth: '2027-01' })

  expect(rows).toMatchObject([{ due_at: '2027-01-10T13:00:00Z' }])
  expect(JSON.stringify(multiGet.mock.calls)).not.toContain('2026-06')
})

test('simultaneous readers of a partition share one storage read', async () => {
  const { device, startEngine, pet } = await setUpEngine({ vaccines: [buildVaccine()] })
  const { reader } = (await startEngine()).replica
  const multiGet = jest.spyOn(device.storage, 'multiGet').mockClear()

  const results = await Promise.all([
    reader.readRecords('vaccines'),
    reader.readRecords('vaccines', { petId: pet.id })
  ])

  expect(results.map((rows) => rows.length)).toEqual([1, 1])
  expect(multiGet).toHaveBeenCalledTimes(1)
})

test('the cursor does not advance when the rows cannot be stored', async () => {
  const { server, device, engine } = await setUpEngine()
  server.records.putRows({ vaccines: [buildVaccine()] })
  jest.spyOn(device.storage, 'multiSet').mockRejectedValueOnce(new Error('SQLITE_FULL'))
  await engine.pullAll().catch(() => undefined)

  await engine.pullAll()

  expect(await engine.replica.reader.readRecords('vaccines')).toHaveLength(1)
})

test('a corrupt partition is downloaded again', async () => {
  const { device, startEngine } = await setUpEngine({ vaccines: [buildVaccine()] })
  const key = (await device.storage.getAllKeys()).find((name) => name.includes('/vaccines/'))!
  await device.storage.setItem(key, '[{"id":')
  const engine = await startEngine()
  await engine.replica.reader.readRecords('vaccines')

  await engine.pullAll()

  expect(await engine.replica.reader.readRecords('vaccines')).toHaveLength(1)
})

test('a restored server replaces the cache and leaves the outbox', async () => {
  const { server, engine } = await setUpEngine({ vaccines: [buildVaccine()] })
  const queuedId = await createVaccine(engine)
  const { vaccines: _lostRows, ...changes } = server.records.listChanges(SAMPLE_HOUSEHOLD_ID, 0)
  const page = { cursor: 'restored', has_more: false, reset_reason: 'restored' as const, changes }
  server.addRoute(defineRoute('get', '/sync', () => page))

  await engine.pullAll()

  expect(await engine.replica.reader.readRecords('vaccines')).toMatchObject([{ id: queuedId }])
  expect(engine.replica.cursors.getPosition(SAMPLE_HOUSEHOLD_ID)?.wasRestored).toBe(true)
})

test("losing a membership erases the household's rows and files", async () => {
  const { server, device, engine } = await setUpEngine({ vaccines: [buildVaccine()] })
  await engine.fileCache.addFile(SAMPLE_HOUSEHOLD_ID, 'jpg', new Uint8Array([1]))
  const [membership] = server.records.listRows('memberships')
  server.records.updateRow('memberships', membership!.id, { deleted_at: '2027-01-01T00:00:00Z' })

  await engine.pullHousehold(SAMPLE_HOUSEHOLD_ID)

  expect(await device.storage.getAllKeys()).toEqual([])
  expect(await device.files.listPaths()).toEqual([])
})

test.each([
  { deletedCount: 1, isKept: true },
  { deletedCount: 2, isKept: false }
])(
  'a sticker stays until both of its vaccines are deleted: %o',
  async ({ deletedCount, isKept }) => {
    const { server, engine } = await setUpEngine()
    const sticker = await engine.fileCache.addFile(SAMPLE_HOUSEHOLD_ID, 'jpg', new Uint8Array([1]))
    const vaccines = [1, 2].map(() => buildVaccine({ sticker_key: sticker.key }))
    server.records.putRows({ vaccines })
    await engine.pullAll()

    for (const { id } of vaccines.slice(0, deletedCount)) {
      server.records.updateRow('vaccines', id, { deleted_at: '2027-01-01T00:00:00Z' })
    }
    await engine.pullAll()

    expect(await engine.fileCache.hasFile(sticker)).toBe(isKept)
  }
)
