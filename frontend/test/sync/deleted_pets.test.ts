import { getDocumentFile } from '@/sync/cache/file_cache'
import { getBookReference } from '@/sync/cache/summary_cache'
import { downloadReport } from '@/sync/reports/download_report'

import {
  buildDocument,
  buildPet,
  buildVaccine,
  SAMPLE_HOUSEHOLD_ID,
  SAMPLE_PET_ID,
  SAMPLE_USER_ID
} from '../support/row_builders'
import { createVaccine, setUpEngine } from './engine_fixture'

const otherPet = buildPet()
const document = buildDocument({ file_key: 'document' })
const otherDocument = buildDocument({ pet_id: otherPet.id, file_key: 'other-document' })
const sticker = { householdId: SAMPLE_HOUSEHOLD_ID, key: 'sticker', extension: 'jpg' } as const

/** Downloads a document, a sticker and the book of the pet, and a document of another pet. */
async function setUpDownloads() {
  const fixture = await setUpEngine({
    pets: [otherPet],
    documents: [document, otherDocument],
    vaccines: [buildVaccine({ sticker_key: sticker.key })]
  })
  const { server, engine, pet } = fixture
  const files = [getDocumentFile(document), getDocumentFile(otherDocument), sticker]
  for (const file of files) {
    server.files.set(file.key, { contentType: 'application/pdf', bytes: Buffer.from(file.key) })
    await engine.fileCache.openFile(file)
  }
  await engine.summaryDownloader.refreshSummary(getBookReference(pet))

  const deletePetOnServer = () =>
    server.records.updateRow('pets', SAMPLE_PET_ID, { deleted_at: '2027-01-14T15:00:00Z' })
  const listFileKeys = async () => {
    const isStored = await Promise.all(files.map((file) => engine.fileCache.hasFile(file)))
    return files.filter((_, index) => isStored[index]).map((file) => file.key)
  }
  const listSummaryKeys = async () =>
    (await fixture.device.storage.getAllKeys()).filter((key) => key.includes('/summaries/'))
  return { ...fixture, deletePetOnServer, listFileKeys, listSummaryKeys }
}

test("a pet's tombstone deletes only its files, also when its rows are not in memory", async () => {
  const { startEngine, deletePetOnServer, listFileKeys } = await setUpDownloads()
  deletePetOnServer()

  await (await startEngine()).pullAll()

  expect(await listFileKeys()).toEqual(['other-document'])
})

test("a pet's tombstone deletes its book, and a late download stores nothing", async () => {
  const { engine, pet, deletePetOnServer, listSummaryKeys } = await setUpDownloads()
  expect(await listSummaryKeys()).toHaveLength(1)
  deletePetOnServer()

  await engine.pullAll()
  await engine.replica.storeSummary(getBookReference(pet), { etag: '"7"', body: {} })

  expect(await listSummaryKeys()).toEqual([])
})

test("a pet's tombstone deletes its generated PDF", async () => {
  const { api, device, engine, deletePetOnServer } = await setUpDownloads()
  const { path } = await downloadReport({
    api,
    files: device.files,
    userId: SAMPLE_USER_ID,
    householdId: SAMPLE_HOUSEHOLD_ID,
    request: { pet_id: SAMPLE_PET_ID, kind: 'record', scope: 'full' },
    signal: new AbortController().signal,
    onStep: jest.fn()
  })
  deletePetOnServer()

  await engine.pullAll()

  expect(await device.files.getUri(path)).toBeNull()
})

test('a file with a queued upload stays', async () => {
  const { engine, deletePetOnServer, listFileKeys } = await setUpDownloads()
  await createVaccine(engine, { sticker_key: sticker.key }, [sticker])
  deletePetOnServer()

  await engine.pullAll()

  expect(await listFileKeys()).toEqual(['other-document', 'sticker'])
})

test('the next pull finishes an interrupted deletion', async () => {
  const { engine, device, deletePetOnServer, listFileKeys } = await setUpDownloads()
  deletePetOnServer()
  jest.spyOn(device.files, 'deletePath').mockRejectedValueOnce(new Error('interrupted'))
  await expect(engine.pullAll()).rejects.toThrow('interrupted')

  await engine.pullAll()

  expect(await listFileKeys()).toEqual(['other-document'])
})

test('after Undo, a document and the book are downloaded again', async () => {
  const { engine, pet, listFileKeys, listSummaryKeys } = await setUpDownloads()
  const undoDeletion = await engine.writer.deleteRecord('pets', pet)
  await engine.sender.sendAll()
  await undoDeletion()
  await engine.sender.sendAll()

  await engine.fileCache.openFile(getDocumentFile(document))
  await engine.summaryDownloader.refreshSummary(getBookReference(pet))

  expect(await listFileKeys()).toEqual(['document', 'other-document'])
  expect(await listSummaryKeys()).toHaveLength(1)
})
