import { buildVaccine, SAMPLE_HOUSEHOLD_ID } from '../support/row_builders'
import { createPet, createVaccine, setUpEngine, VALIDATION_ERROR } from './engine_fixture'

async function setUpRejectedVaccine() {
  const fixture = await setUpEngine()
  const stopRefusing = fixture.server.refuseRequests('post', '/vaccines', 400, VALIDATION_ERROR)
  await createVaccine(fixture.engine, { batch: 'A1' })
  await fixture.engine.sender.sendAll()
  stopRefusing()
  const [vaccine] = await fixture.engine.replica.reader.readRecords('vaccines')
  return { ...fixture, vaccine: vaccine! }
}

test("a refused edit stays with the server's message and is not sent again", async () => {
  const { server, engine } = await setUpRejectedVaccine()

  await engine.sender.sendAll()

  expect(engine.replica.outbox.listEdits()).toMatchObject([{ rejection: VALIDATION_ERROR }])
  expect(server.listRequestBodies('post', '/vaccines')).toHaveLength(1)
})

test('editing a refused record sends it again with the correction', async () => {
  const { server, engine, vaccine } = await setUpRejectedVaccine()

  await engine.writer.updateRecord('vaccines', vaccine, { given_on: '2025-01-05' })
  await engine.sender.sendAll()

  expect(server.records.listRows('vaccines')).toMatchObject([
    { batch: 'A1', given_on: '2025-01-05' }
  ])
})

test('deleting a refused record sends nothing', async () => {
  const { engine, vaccine } = await setUpRejectedVaccine()

  await engine.writer.deleteRecord('vaccines', vaccine)

  expect(engine.replica.outbox.listEdits()).toEqual([])
})

test('discarding a refused pet also discards the records queued for it', async () => {
  const { server, engine } = await setUpEngine()
  server.refuseRequests('post', '/pets', 403, { code: 'plan_limit_reached', message: 'Limit' })
  await createVaccine(engine, { pet_id: await createPet(engine) })
  await engine.sender.sendAll()

  await engine.writer.discardEdit(engine.replica.outbox.listEdits()[0]!)

  expect(engine.replica.outbox.listEdits()).toEqual([])
})

test('retrying an edit of a record that another member deleted restores the record', async () => {
  const vaccine = buildVaccine()
  const { server, engine } = await setUpEngine({ vaccines: [vaccine] })
  server.records.updateRow('vaccines', vaccine.id, { deleted_at: '2027-01-01T00:00:00Z' })
  const refusal = { code: 'record_deleted', message: 'Deleted' }
  const stopRefusing = server.refuseRequests('patch', '/vaccines/{id}', 409, refusal)
  await engine.writer.updateRecord('vaccines', vaccine, { batch: 'A1' })
  await engine.sender.sendAll()
  stopRefusing()

  await engine.writer.retryEdit(engine.replica.outbox.listEdits()[0]!)
  await engine.sender.sendAll()

  expect(server.records.listRows('vaccines')).toMatchObject([{ batch: 'A1', deleted_at: null }])
})

test('a refused record does not keep its pet from being archived', async () => {
  const { server, engine, pet } = await setUpRejectedVaccine()

  await engine.writer.updateRecord('pets', pet, { active: false })
  await engine.sender.sendAll()

  expect(server.records.getRow('pets', pet.id).active).toBe(false)
})

test('correcting a refused edit keeps its fields when the row is not loaded', async () => {
  const vaccine = buildVaccine()
  const { server, engine, startEngine } = await setUpEngine({ vaccines: [vaccine] })
  const stopRefusing = server.refuseRequests('patch', '/vaccines/{id}', 400, VALIDATION_ERROR)
  await engine.writer.updateRecord('vaccines', vaccine, { batch: 'A1' })
  await engine.sender.sendAll()
  stopRefusing()
  const restartedEngine = await startEngine()

  await restartedEngine.writer.updateRecord('vaccines', vaccine, { is_dismissed: true })
  await restartedEngine.sender.sendAll()

  expect(server.records.listRows('vaccines')).toMatchObject([{ batch: 'A1', is_dismissed: true }])
})

test('a restart in the middle of a correction does not bring the old value back', async () => {
  const { server, device, engine, startEngine } = await setUpEngine()
  const stopRefusing = server.refuseRequests('post', '/vaccines', 400, VALIDATION_ERROR)
  await createVaccine(engine)
  const [vaccine] = await engine.replica.reader.readRecords('vaccines')
  await engine.writer.updateRecord('vaccines', vaccine!, { batch: 'old' })
  await engine.sender.sendAll()
  stopRefusing()
  jest.spyOn(device.storage, 'multiRemove').mockRejectedValueOnce(new Error('Killed'))
  await engine.writer.updateRecord('vaccines', vaccine!, { batch: 'new' }).catch(() => undefined)

  await (await startEngine()).sender.sendAll()

  expect(server.records.listRows('vaccines')).toMatchObject([{ batch: 'new' }])
})

test('discarding an edit deletes the file that it never uploaded', async () => {
  const { device, engine } = await setUpEngine()
  const sticker = await engine.fileCache.addFile(SAMPLE_HOUSEHOLD_ID, 'jpg', new Uint8Array([1]))
  await createVaccine(engine, { sticker_key: sticker.key }, [sticker])

  await engine.writer.discardEdit(engine.replica.outbox.listEdits()[0]!)

  expect(await device.files.listPaths()).toEqual([])
})
