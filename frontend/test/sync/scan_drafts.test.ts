import { AppRuntime } from '@/sync/session/app_runtime'
import type { ScanDraft } from '@/sync/storage/scan_draft_store'

import { buildPet, buildUser } from '../support/row_builders'
import { setUpEngine } from './engine_fixture'

jest.mock('expo-crypto', () => ({ getRandomBytes: jest.requireActual('node:crypto').randomBytes }))

function buildDraft(...pageContents: string[]): ScanDraft {
  const pages = pageContents.map((content) => ({
    uri: `data:image/jpeg;base64,${btoa(content)}`,
    byteCount: content.length
  }))
  return { title: 'X ray', type: 'lab', pages }
}

/** Signs in, and stores a draft with the pages "first" and "second". */
async function setUpDraft() {
  const { server, device, pet } = await setUpEngine()

  async function launchApp() {
    const runtime = new AppRuntime(device, { apiUrl: server.url, appVersion: '1.0.0' })
    await runtime.signIn(server.accounts.createSession(buildUser()))
    const { engine, scanDrafts } = runtime.state.getState().account!
    return { runtime, engine, scanDrafts }
  }

  async function readPageContents(draft: ScanDraft | null) {
    const pageBytes = await Promise.all(draft!.pages.map(({ uri }) => device.files.readBytes(uri)))
    return pageBytes.map((bytes) => Buffer.from(bytes).toString())
  }

  async function listDraftData() {
    const names = [...(await device.storage.getAllKeys()), ...(await device.files.listPaths())]
    return names.filter((name) => name.includes('scan_drafts'))
  }

  const app = await launchApp()
  await app.scanDrafts.saveDraft(pet, buildDraft('first', 'second'))
  return { ...app, server, device, pet, launchApp, readPageContents, listDraftData }
}

test('a draft has its title, type and latest page order after a restart', async () => {
  const { scanDrafts, pet, launchApp, readPageContents } = await setUpDraft()
  await scanDrafts.saveDraft(pet, buildDraft('third', 'first'))

  const draft = await (await launchApp()).scanDrafts.readDraft(pet)

  expect(draft).toMatchObject({ title: 'X ray', type: 'lab' })
  expect(await readPageContents(draft)).toEqual(['third', 'first'])
})

test('saving a continued draft copies no page again', async () => {
  const { device, pet, launchApp } = await setUpDraft()
  const { scanDrafts } = await launchApp()
  const draft = await scanDrafts.readDraft(pet)

  await scanDrafts.saveDraft(pet, { ...draft!, title: 'Ultrasound' })

  expect(await device.files.listPaths()).toHaveLength(2)
})

test('another pet has no draft', async () => {
  const { scanDrafts } = await setUpDraft()

  expect(await scanDrafts.readDraft(buildPet({ id: 'other-pet' }))).toBeNull()
})

test('a page whose file is missing is left out', async () => {
  const { device, scanDrafts, pet, readPageContents } = await setUpDraft()
  await device.files.deletePath((await device.files.listPaths())[0]!)

  expect(await readPageContents(await scanDrafts.readDraft(pet))).toEqual(['second'])
})

test('deleting a draft during a write leaves nothing', async () => {
  const { scanDrafts, pet, listDraftData } = await setUpDraft()

  await Promise.all([scanDrafts.saveDraft(pet, buildDraft('third')), scanDrafts.deleteDraft(pet)])

  expect(await listDraftData()).toEqual([])
})

test('signing out erases the draft, and a later write stores nothing', async () => {
  const { runtime, scanDrafts, pet, listDraftData } = await setUpDraft()

  await runtime.signOut()
  await scanDrafts.saveDraft(pet, buildDraft('third'))

  expect(await listDraftData()).toEqual([])
})

test('deleting the pet erases the draft, and a later write stores nothing', async () => {
  const { engine, scanDrafts, pet, listDraftData } = await setUpDraft()
  await engine.writer.deleteRecord('pets', pet)

  await engine.sender.sendAll()
  await scanDrafts.saveDraft(pet, buildDraft('third'))

  expect(await listDraftData()).toEqual([])
})

test('losing the household erases the draft, and a later write stores nothing', async () => {
  const { engine, scanDrafts, pet, listDraftData } = await setUpDraft()

  await engine.replica.setHouseholds([])
  await scanDrafts.saveDraft(pet, buildDraft('third'))

  expect(await listDraftData()).toEqual([])
})
