import { randomUUID } from 'node:crypto'
import { readFile } from 'node:fs/promises'

import { strFromU8, unzipSync } from 'fflate'
import { PDFDocument } from 'pdf-lib/cjs'

import type { RecordType, Row } from '@/domain/records'

import { RECORD_DEFAULTS } from '../../dev/memory_server/record_defaults'
import { expect, test } from './support/fixtures'
import { SAMPLE_IMAGE_BYTES } from './support/sample_files'
import type { TestHousehold } from './support/test_household'

const RECORD_TYPES = Object.keys(RECORD_DEFAULTS) as RecordType[]

function sortById(rows: Row[]): Row[] {
  return [...rows].sort((first, second) => first.id.localeCompare(second.id))
}

/** Fills `household` with every kind of record and returns the names of its files. */
async function seedRecords(household: TestHousehold): Promise<string[]> {
  const pdf = await PDFDocument.create()
  pdf.addPage()
  const fileKey = await household.uploadFile(await pdf.save(), 'application/pdf')
  const photoKey = await household.uploadFile(SAMPLE_IMAGE_BYTES, 'image/jpeg')
  const stickerKey = await household.uploadFile(SAMPLE_IMAGE_BYTES, 'image/jpeg')

  const pet = await household.createRecord('pets', { name: 'Ñoño "🐶"', photo_key: photoKey })
  await household.createRecord('clinics')
  await household.createRecord('documents', { pet_id: pet.id, file_key: fileKey })
  await household.createRecord('vaccines', { pet_id: pet.id, sticker_key: stickerKey })
  const otherTypes = [
    'dewormings',
    'treatments',
    'weights',
    'visits',
    'feeding_slots',
    'expenses'
  ] as const
  for (const recordType of otherTypes) await household.createRecord(recordType, { pet_id: pet.id })
  const deletedWeight = await household.createRecord('weights', { pet_id: pet.id })
  await household.owner.send('delete', `/weights/${deletedWeight.id}`)
  return [`${fileKey}.pdf`, `${photoKey}.jpg`, `${stickerKey}.jpg`]
}

test("the exported ZIP's records and files equal the server's", async ({
  server,
  openPhone,
  request,
  t
}) => {
  const household = await server.createHousehold()
  const fileNames = await seedRecords(household)
  const viewer = await household.addMember('viewer')
  const { page } = await openPhone(viewer)
  await page.getByRole('tab', { name: t('common:tabs.settings') }).click()
  await page.getByRole('button', { name: t('settings:export.title') }).click()

  const download = page.waitForEvent('download')
  await page.getByRole('button', { name: t('settings:export.start') }).click()

  const zip = unzipSync(await readFile(await (await download).path()))
  const directory = `households/${household.id}`
  expect(Object.keys(zip).sort()).toEqual(
    [
      'account.json',
      'manifest.json',
      ...RECORD_TYPES.map((recordType) => `${directory}/${recordType}.json`),
      ...fileNames.map((fileName) => `${directory}/files/${fileName}`)
    ].sort()
  )
  for (const recordType of RECORD_TYPES) {
    const exportedRows = JSON.parse(strFromU8(zip[`${directory}/${recordType}.json`]!))
    expect(sortById(exportedRows)).toEqual(sortById(await household.listRecords(recordType)))
  }
  const headers = { Authorization: `Bearer ${(await viewer.createSession()).access_token}` }
  for (const fileName of fileNames) {
    const response = await request.get(`${server.url}/files/${fileName.split('.')[0]}`, { headers })
    expect(Buffer.from(zip[`${directory}/files/${fileName}`]!)).toEqual(await response.body())
  }
})

test("deleting a member's account erases it from the phone and keeps the household's records", async ({
  server,
  openPhone,
  t
}) => {
  const household = await server.createHousehold()
  const pet = await household.createRecord('pets')
  const recorder = await household.addMember('recorder')
  const weight = await recorder.send<Row>('post', '/weights', {
    ...RECORD_DEFAULTS.weights,
    id: randomUUID(),
    pet_id: pet.id
  })
  const { page } = await openPhone(recorder)
  await page.getByRole('tab', { name: t('common:tabs.settings') }).click()
  await page.getByRole('button', { name: t('settings:deletion.title') }).click()

  await page.getByRole('button', { name: t('settings:deletion.submit') }).click()
  await page.getByRole('button', { name: t('settings:deletion.confirm') }).click()

  await expect(page.getByRole('button', { name: t('auth:onboarding.skip') })).toBeVisible()
  const storedKeys = await page.evaluate(() => window.previewDevice.storage.getAllKeys())
  expect(storedKeys.filter((key) => key.includes(recorder.id))).toEqual([])
  expect(await household.listRecords('memberships')).toMatchObject([
    { user_id: household.owner.id }
  ])
  expect(await household.listRecords('weights')).toEqual([weight])
})

test('an account deleted on another phone loses its data and reminders here', async ({
  server,
  openPhone
}) => {
  const household = await server.createHousehold()
  const pet = await household.createRecord('pets')
  await household.createRecord('vaccines', { pet_id: pet.id, vet_next: '2027-02-01' })
  const recorder = await household.addMember('recorder')
  const phone = await openPhone(recorder)
  await expect.poll(() => phone.listPendingNotifications()).not.toEqual([])

  await recorder.send('delete', '/me')

  const listStoredKeys = () => phone.page.evaluate(() => window.previewDevice.storage.getAllKeys())
  await expect.poll(listStoredKeys).not.toContainEqual(expect.stringContaining(recorder.id))
  expect(await phone.listPendingNotifications()).toEqual([])
})

test('an owner is led through deleting the household to deleting the account', async ({
  server,
  openPhone,
  t
}) => {
  const { owner } = await server.createHousehold()
  const { page } = await openPhone(owner)
  const pressButton = (name: string) => page.getByRole('button', { name }).last().click()
  await page.getByRole('tab', { name: t('common:tabs.settings') }).click()
  await pressButton(t('settings:deletion.title'))

  await pressButton(t('settings:deletion.transferOrDelete'))
  await pressButton(t('household:deletion.title'))
  await page.getByRole('textbox').fill(t('household:deletion.word'))
  await pressButton(t('household:deletion.confirm'))
  await expect(page.getByText(t('settings:deletion.heading'))).toBeVisible()
  await pressButton(t('settings:deletion.submit'))
  await pressButton(t('settings:deletion.confirm'))

  await expect(page.getByRole('button', { name: t('auth:onboarding.skip') })).toBeVisible()
  expect((await server.createUser({ email: owner.email })).id).not.toBe(owner.id)
})
