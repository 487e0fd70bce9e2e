import { buildVaccine, SAMPLE_HOUSEHOLD_ID } from '../support/row_builders'
import { createVaccine, setUpEngine, VALIDATION_ERROR } from './engine_fixture'

const STICKER_BYTES = new Uint8Array([1, 2, 3])

/** Queues vaccines that share a sticker, and has the server refuse the request to `refusedPath`. */
async function setUpRejectedVaccines(refusedPath: '/files' | '/vaccines', vaccineCount = 1) {
  const fixture = await setUpEngine()
  const { server, engine } = fixture
  const stopRefusing = server.refuseRequests('post', refusedPath, 400, VALIDATION_ERROR)
  const sticker = await engine.fileCache.addFile(SAMPLE_HOUSEHOLD_ID, 'jpg', STICKER_BYTES)
  for (let index = 0; index < vaccineCount; index++) {
    await createVaccine(engine, { sticker_key: sticker.key }, [sticker])
  }
  await engine.sender.sendAll()
  stopRefusing()
  const vaccines = await engine.replica.reader.readRecords('vaccines')
  return { ...fixture, sticker, vaccines, edits: engine.replica.outbox.listEdits() }
}

describe.each(['/files', '/vaccines'] as const)('after a refusal of POST %s', (refusedPath) => {
  test('deleting the record deletes its file', async () => {
    const { device, engine, vaccines } = await setUpRejectedVaccines(refusedPath)

    await engine.writer.deleteRecord('vaccines', vaccines[0]!)

    expect(await device.files.listPaths()).toEqual([])
  })

  test('discarding the edit deletes its file', async () => {
    const { device, engine, edits } = await setUpRejectedVaccines(refusedPath)

    await engine.writer.discardEdit(edits[0]!)

    expect(await device.files.listPaths()).toEqual([])
  })

  test('correcting the record to have no file deletes the file', async () => {
    const { device, engine, vaccines } = await setUpRejectedVaccines(refusedPath)

    await engine.writer.updateRecord('vaccines', vaccines[0]!, { sticker_key: null })

    expect(await device.files.listPaths()).toEqual([])
  })

  test('a sticker stays while another refused vaccine has it', async () => {
    const { engine, sticker, vaccines } = await setUpRejectedVaccines(refusedPath, 2)

    await engine.writer.deleteRecord('vaccines', vaccines[0]!)

    expect(await engine.fileCache.hasFile(sticker)).toBe(true)
  })
})

test('Undo brings back a file that the server never received', async () => {
  const { server, engine, sticker, vaccines, edits } = await setUpRejectedVaccines('/files')
  const undo = await engine.writer.deleteRecord('vaccines', vaccines[0]!)

  await undo()
  await engine.writer.retryEdit(edits[0]!)
  await engine.sender.sendAll()

  expect([...server.files.get(sticker.key)!.bytes]).toEqual([...STICKER_BYTES])
})

test("Undo brings back a shared sticker that the other vaccine's discard deleted", async () => {
  const { engine, sticker, vaccines, edits } = await setUpRejectedVaccines('/files', 2)
  const undo = await engine.writer.deleteRecord('vaccines', vaccines[0]!)
  await engine.writer.discardEdit(edits[1]!)

  await undo()

  expect(await engine.fileCache.hasFile(sticker)).toBe(true)
})

test('a sticker stays while an accepted vaccine has it, also after a restart', async () => {
  const { engine, startEngine, sticker, edits } = await setUpRejectedVaccines('/files', 2)
  await engine.writer.retryEdit(edits[0]!)
  await engine.sender.sendAll()
  const restartedEngine = await startEngine()

  await restartedEngine.writer.discardEdit(edits[1]!)

  expect(await restartedEngine.fileCache.hasFile(sticker)).toBe(true)
})

test('deleting a record deletes the file of its refused change', async () => {
  const vaccine = buildVaccine()
  const { server, device, engine } = await setUpEngine({ vaccines: [vaccine] })
  server.refuseRequests('patch', '/vaccines/{id}', 400, VALIDATION_ERROR)
  const sticker = await engine.fileCache.addFile(SAMPLE_HOUSEHOLD_ID, 'jpg', STICKER_BYTES)
  await engine.writer.updateRecord('vaccines', vaccine, { sticker_key: sticker.key }, [sticker])
  await engine.sender.sendAll()

  await engine.writer.deleteRecord('vaccines', vaccine)

  expect(await device.files.listPaths()).toEqual([])
})
