import { StorageError } from '@/platform/storage_error'

import { defineRoute } from '../../dev/memory_server/route'
import { buildVaccine, SAMPLE_HOUSEHOLD_ID } from '../support/row_builders'
import { createVaccine, setUpEngine, VALIDATION_ERROR } from './engine_fixture'

const IMAGE_BYTES = new Uint8Array([1])

test('a restart in the middle of a reset leaves no row of the lost history', async () => {
  const { server, device, engine, startEngine } = await setUpEngine({ vaccines: [buildVaccine()] })
  const { vaccines: _lostRows, ...changes } = server.records.listChanges(SAMPLE_HOUSEHOLD_ID, 0)
  server.addRoute(
    defineRoute('get', '/sync', ({ query }) => ({
      cursor: 'restored',
      has_more: false,
      reset_reason: query.since && query.since !== 'restored' ? ('restored' as const) : null,
      changes
    }))
  )
  jest.spyOn(device.storage, 'multiRemove').mockRejectedValueOnce(new Error('Killed'))
  await expect(engine.pullAll()).rejects.toThrow('Killed')

  const restartedEngine = await startEngine()
  await restartedEngine.pullAll()

  expect(await restartedEngine.replica.reader.readRecords('vaccines')).toEqual([])
})

test('an edit accepted while the storage is full leaves the outbox once there is space', async () => {
  const { device, engine } = await setUpEngine()
  const id = await createVaccine(engine)
  jest.spyOn(device.storage, 'multiSet').mockRejectedValueOnce(new Error('SQLITE_FULL'))
  await expect(engine.sender.sendAll()).rejects.toBeInstanceOf(StorageError)

  await engine.sender.sendAll()

  expect(engine.replica.outbox.listEdits()).toEqual([])
  expect(await engine.replica.reader.readRecords('vaccines')).toMatchObject([{ id }])
})

test('a file that does not fit in the storage fails with a storage error', async () => {
  const { device, engine } = await setUpEngine()
  jest.spyOn(device.files, 'writeBytes').mockRejectedValue(new Error('ENOSPC'))

  const addition = engine.fileCache.addFile(SAMPLE_HOUSEHOLD_ID, 'pdf', IMAGE_BYTES)

  await expect(addition).rejects.toBeInstanceOf(StorageError)
})

test('an edit stays queued when a maintenance page answers it with status 200', async () => {
  const { server, engine } = await setUpEngine()
  server.addRoute({ method: 'post', path: '/vaccines', handle: () => '<h1>Maintenance</h1>' })
  await createVaccine(engine)

  await expect(engine.sender.sendAll()).rejects.toMatchObject({ body: null })

  expect(engine.replica.outbox.listEdits()).toMatchObject([{ rejection: null }])
})

test('a refusal that arrives after sign-out does not store its edit again', async () => {
  const { device, engine } = await setUpEngine()
  const sticker = await engine.fileCache.addFile(SAMPLE_HOUSEHOLD_ID, 'jpg', IMAGE_BYTES)
  await createVaccine(engine, { sticker_key: sticker.key }, [sticker])
  jest.spyOn(device.files, 'upload').mockImplementation(async () => {
    await engine.stop()
    await device.storage.multiRemove(await device.storage.getAllKeys())
    return { status: 400, body: JSON.stringify(VALIDATION_ERROR) }
  })

  await engine.sender.sendAll()

  expect(await device.storage.getAllKeys()).toEqual([])
})

test('a download that ends after sign-out leaves no file', async () => {
  const { device, engine } = await setUpEngine()
  jest.spyOn(device.files, 'download').mockImplementation(async (path) => {
    await engine.stop()
    await device.files.writeBytes(path, IMAGE_BYTES)
    return { status: 200, body: '' }
  })
  const file = { householdId: SAMPLE_HOUSEHOLD_ID, key: 'photo', extension: 'jpg' as const }

  await expect(engine.fileCache.openFile(file)).rejects.toThrow()

  expect(await device.files.listPaths()).toEqual([])
})
