import { StorageError } from '@/platform/storage_error'

import { buildVaccine, SAMPLE_HOUSEHOLD_ID } from '../support/row_builders'
import { createPet, createVaccine, SERVER_ERROR, setUpEngine } from './engine_fixture'

test('a queued record is readable before it is sent', async () => {
  const { engine } = await setUpEngine()

  const id = await createVaccine(engine)

  expect(await engine.replica.reader.readRecords('vaccines')).toMatchObject([{ id }])
})

test('an edit queued offline is sent after a restart', async () => {
  const { server, engine, startEngine } = await setUpEngine()
  const id = await createVaccine(engine)

  await (await startEngine()).sender.sendAll()

  expect(server.records.listRows('vaccines')).toMatchObject([{ id }])
})

test('a record deleted offline stays deleted after a restart and a sync', async () => {
  const vaccine = buildVaccine()
  const { engine, startEngine } = await setUpEngine({ vaccines: [vaccine] })
  await engine.writer.deleteRecord('vaccines', vaccine)

  const restartedEngine = await startEngine()
  await restartedEngine.pullAll()
  await restartedEngine.sender.sendAll()

  expect(await restartedEngine.replica.reader.readRecords('vaccines')).toEqual([])
})

test('undo restores a deletion that the server already has', async () => {
  const vaccine = buildVaccine()
  const { server, engine } = await setUpEngine({ vaccines: [vaccine] })
  const undo = await engine.writer.deleteRecord('vaccines', vaccine)
  await engine.sender.sendAll()

  await undo()
  await engine.sender.sendAll()

  expect(server.records.getRow('vaccines', vaccine.id).deleted_at).toBeNull()
})

test('a patch carries only the changed fields', async () => {
  const vaccine = buildVaccine()
  const { server, engine } = await setUpEngine({ vaccines: [vaccine] })

  await engine.writer.updateRecord('vaccines', vaccine, { name: vaccine.name, batch: 'A1' })
  await engine.sender.sendAll()

  expect(server.listRequestBodies('patch', '/vaccines/{id}')).toEqual([{ batch: 'A1' }])
})

test('a queued allergy is shown beside one that another member added', async () => {
  const { server, engine, pet } = await setUpEngine()
  await engine.writer.updateRecord('pets', pet, { allergies: ['pollo', 'ivermectina'] })

  server.records.updateRow('pets', pet.id, { allergies: ['pollo', 'penicilina'] })
  await engine.pullAll()

  expect(await engine.replica.reader.readRecords('pets')).toMatchObject([
    { allergies: ['pollo', 'penicilina', 'ivermectina'] }
  ])
})

test.each([426, 429, 500, 503])('status %i keeps the edit queued', async (status) => {
  const { server, engine } = await setUpEngine()
  server.refuseRequests('post', '/vaccines', status, SERVER_ERROR)
  await createVaccine(engine)

  await expect(engine.sender.sendAll()).rejects.toMatchObject({ status })

  expect(engine.replica.outbox.listEdits()).toMatchObject([{ rejection: null }])
})

test('a failing edit delays only the edits that depend on it', async () => {
  const { server, engine } = await setUpEngine()
  server.refuseRequests('post', '/pets', 500, SERVER_ERROR)
  await createVaccine(engine, { pet_id: await createPet(engine) })
  const independentId = await createVaccine(engine)

  await engine.sender.sendAll().catch(() => undefined)

  expect(server.listRequestBodies('post', '/vaccines')).toMatchObject([{ id: independentId }])
})

test('an edit is sent after its file', async () => {
  const { server, engine, pet } = await setUpEngine()
  const photo = await engine.fileCache.addFile(SAMPLE_HOUSEHOLD_ID, 'jpg', new Uint8Array([1]))
  await engine.writer.updateRecord('pets', pet, { photo_key: photo.key }, [photo])

  await engine.sender.sendAll()

  expect(server.files.has(photo.key)).toBe(true)
  expect(server.records.getRow('pets', pet.id).photo_key).toBe(photo.key)
})

test('a running upload does not delay another record', async () => {
  const { server, device, engine, pet } = await setUpEngine()
  jest.spyOn(device.files, 'upload').mockReturnValue(new Promise(() => undefined))
  const photo = await engine.fileCache.addFile(SAMPLE_HOUSEHOLD_ID, 'jpg', new Uint8Array([1]))
  await engine.writer.updateRecord('pets', pet, { photo_key: photo.key }, [photo])
  void engine.sender.sendAll()

  await createVaccine(engine)
  await engine.sender.sendReadyEdits()

  expect(server.records.listRows('vaccines')).toHaveLength(1)
})

test('a full storage fails the save instead of showing an unsaved record', async () => {
  const { device, engine } = await setUpEngine()
  jest.spyOn(device.storage, 'multiSet').mockRejectedValue(new Error('SQLITE_FULL'))

  await expect(createVaccine(engine)).rejects.toBeInstanceOf(StorageError)

  expect(await engine.replica.reader.readRecords('vaccines')).toEqual([])
})

test("archiving a pet waits for the upload of the pet's earlier record", async () => {
  const { server, device, engine, pet } = await setUpEngine()
  jest.spyOn(device.files, 'upload').mockReturnValue(new Promise(() => undefined))
  const sticker = await engine.fileCache.addFile(SAMPLE_HOUSEHOLD_ID, 'jpg', new Uint8Array([1]))
  await createVaccine(engine, { sticker_key: sticker.key }, [sticker])
  await engine.writer.updateRecord('pets', pet, { active: false })

  await engine.sender.sendReadyEdits()

  expect(server.listRequestBodies('patch', '/pets/{id}')).toEqual([])
})
