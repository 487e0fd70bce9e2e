import type { Page } from '@playwright/test'

import { BYTES_PER_MEGABYTE, createPdf } from '@/domain/document_file'

import {
  addExifOrientation6,
  chooseFiles,
  createPdfFile,
  createSheetPhoto,
  encryptPdf,
  readSharedFile
} from './support/document_samples'
import { test as base, expect } from './support/fixtures'
import type { Phone } from './support/phone'
import { SAMPLE_IMAGE_BYTES } from './support/sample_files'
import type { TestHousehold } from './support/test_household'

const PET_NAME = 'Ñoño 🐶'

const test = base.extend<{ home: { household: TestHousehold; petId: string; phone: Phone } }>({
  home: async ({ server, openPhone }, use) => {
    const household = await server.createHousehold()
    const pet = await household.createRecord('pets', { name: PET_NAME, allergies: ['ivermectin'] })
    await use({ household, petId: pet.id, phone: await openPhone(household.owner) })
  }
})

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).last()
const createSamplePdf = () => createPdf([new Uint8Array(SAMPLE_IMAGE_BYTES)])

async function openDocumentsTab(page: Page) {
  await page.getByTestId('pet-card').click()
  await page.getByRole('tab', { name: 'Documents' }).click()
}

async function openForm(page: Page) {
  await openDocumentsTab(page)
  await getButton(page, 'Add document').click()
}

async function saveDocument(page: Page, title: string) {
  await page.getByRole('textbox', { name: 'Title' }).fill(title)
  await page.getByRole('radio', { name: 'Lab result' }).click()
  await getButton(page, 'Save document').click()
}

/** Describes each rendered page by its shape and by the corner that has a pure colour. */
function describePages(page: Page): Promise<string[]> {
  return page.getByTestId('pdf-page').evaluateAll((canvases: HTMLCanvasElement[]) =>
    canvases.map((canvas) => {
      const { width, height } = canvas
      const corners = Object.entries({ left: 10, right: width - 10 }).flatMap(([side, x]) => {
        const [red = 0, green = 0, blue = 0] = canvas
          .getContext('2d')!
          .getImageData(x, 10, 1, 1).data
        if (green > 60 || Math.abs(red - blue) < 200) return []
        return `${red > blue ? 'red' : 'blue'} top ${side}`
      })
      return [width > height ? 'landscape' : 'portrait', ...corners].join(', ')
    })
  )
}

test('acceptance 11: in airplane mode, an opened pet shows its record, photo and document', async ({
  home: { household, petId, phone }
}) => {
  const { page } = phone
  const photo_key = await household.uploadFile(SAMPLE_IMAGE_BYTES, 'image/jpeg')
  const file_key = await household.uploadFile(await createSamplePdf(), 'application/pdf')
  await household.owner.send('patch', `/pets/${petId}`, { photo_key })
  await household.createRecord('vaccines', { pet_id: petId, name: 'Giardia', schedule_code: null })
  await household.createRecord('documents', { pet_id: petId, title: 'Blood count', file_key })
  await openDocumentsTab(page)
  await expect(page.getByTestId('pet-photo').last()).toBeVisible()
  await getButton(page, 'Blood count').click()
  await expect(page.getByTestId('pdf-page')).toBeVisible()

  await phone.goOffline()
  await phone.restart()

  await page.getByTestId('pet-card').click()
  await expect(page.getByText('ivermectin').last()).toBeVisible()
  await expect(getButton(page, /^Giardia/)).toBeVisible()
  await expect(page.getByTestId('pet-photo').last()).toBeVisible()
  await page.getByRole('tab', { name: 'Documents' }).click()
  await getButton(page, 'Blood count').click()
  await expect(page.getByTestId('pdf-page')).toBeVisible()
})

test('pages scanned offline survive a restart and reach the server as one PDF', async ({
  home: { household, phone }
}) => {
  const { page } = phone
  await openForm(page)
  await phone.goOffline()
  await getButton(page, 'Scan document').click()
  for (const pageCount of [1, 2, 3]) {
    await getButton(page, 'Take photo').click()
    await expect(getButton(page, `Done (${pageCount})`)).toBeVisible()
  }
  await getButton(page, 'Done (3)').click()
  await saveDocument(page, 'History')
  await expect(getButton(page, 'History')).toContainText(/pending sync/i)

  await phone.restart()
  await phone.goOnline()

  await expect
    .poll(() => household.listRecords('documents'))
    .toMatchObject([{ title: 'History', type: 'lab', pages: 3 }])
})

test('the PDF has the pages as they were rotated, moved, deleted and retaken', async ({
  home: { phone }
}) => {
  const { page } = phone
  const colors = ['red', 'blue', 'red', 'blue']
  const photos = await Promise.all(
    colors.map((cornerColor) => createSheetPhoto(page, { heading: cornerColor, cornerColor }))
  )
  await openForm(page)
  await chooseFiles(getButton(page, 'Choose photos'), photos)

  await getButton(page, 'Page 1').click()
  await getButton(page, 'Rotate').click()
  await getButton(page, 'Move later').click()
  await getButton(page, 'Page 3').click()
  await getButton(page, 'Delete').click()
  await getButton(page, 'Delete page').click()
  await getButton(page, 'Retake').click()
  await getButton(page, 'Take photo').click()
  await getButton(page, 'Done').click()
  await saveDocument(page, 'History')
  await getButton(page, 'History').click()

  await expect
    .poll(() => describePages(page))
    .toEqual(['portrait, blue top left', 'landscape, red top right', 'landscape'])
})

test('a photo with EXIF orientation 6 becomes an upright page', async ({ home: { phone } }) => {
  const { page } = phone
  const sheet = { heading: 'Sideways', cornerColor: 'red', width: 1200, height: 900 }
  const photo = addExifOrientation6(await createSheetPhoto(page, sheet))
  await openForm(page)

  await chooseFiles(getButton(page, 'Choose photos'), [photo])
  await expect(getButton(page, 'Page 1')).toBeVisible()
  await saveDocument(page, 'History')
  await getButton(page, 'History').click()

  await expect.poll(() => describePages(page)).toEqual(['portrait, red top right'])
})

test('20 noisy photos fit in 10 MB', async ({ home: { household, phone } }) => {
  test.slow()
  const { page } = phone
  const sheet = { heading: 'Noise', width: 1800, height: 2400 }
  const dimPhoto = await createSheetPhoto(page, { ...sheet, noiseAmplitude: 30 })
  const staticPhoto = await createSheetPhoto(page, { ...sheet, noiseAmplitude: 255 })
  expect(dimPhoto.buffer.length).toBeGreaterThan(BYTES_PER_MEGABYTE)
  await openForm(page)

  await chooseFiles(getButton(page, 'Choose photos'), [staticPhoto, ...Array(19).fill(dimPhoto)])
  await expect(getButton(page, 'Page 20')).toBeVisible({ timeout: 240_000 })
  await saveDocument(page, 'History')

  await expect.poll(() => household.listRecords('documents')).toMatchObject([{ pages: 20 }])
  const [document] = await household.listRecords('documents')
  expect(document?.bytes).toBeLessThanOrEqual(10 * BYTES_PER_MEGABYTE)
})

test('a protected PDF is accepted and opens with its password', async ({
  home: { household, phone }
}) => {
  const { page } = phone
  const file = createPdfFile('Lab.pdf', encryptPdf(await createSamplePdf(), '1020304050'))
  await openForm(page)
  await chooseFiles(getButton(page, 'Import a PDF'), [file])
  await expect(page.getByText('Lab.pdf')).toBeVisible()
  await saveDocument(page, 'Blood count')
  await expect.poll(() => household.listRecords('documents')).toMatchObject([{ pages: null }])

  await getButton(page, 'Blood count').click()
  await page.getByLabel('Password', { exact: true }).fill('1020304050')
  await getButton(page, 'Open').click()

  await expect(page.getByTestId('pdf-page')).toBeVisible()
})

test(`a scan for a pet named ${PET_NAME} is shared as a PDF under that name`, async ({
  home: { phone }
}) => {
  const { page } = phone
  await openForm(page)
  await chooseFiles(getButton(page, 'Choose photos'), [
    await createSheetPhoto(page, { heading: 'Sheet' })
  ])
  await expect(getButton(page, 'Page 1')).toBeVisible()
  await saveDocument(page, 'Fórmula 💊')
  await getButton(page, 'Fórmula 💊').click()
  await expect(page.getByTestId('pdf-page')).toBeVisible()

  const { name, bytes } = await readSharedFile(getButton(page, 'Share'))

  expect(name).toBe(`Fórmula 💊 - ${PET_NAME}.pdf`)
  expect(bytes.subarray(0, 5).toString()).toBe('%PDF-')
})

test('a scanned sticker saves one vaccine per group, each with the batch and the photo', async ({
  home: { household, phone }
}) => {
  const { page } = phone
  await phone.setScript({ recognizedText: 'Nobivac RL\nReg. ICA 1234-DB\nLOTE\nA512B01' })
  await page.getByTestId('pet-card').click()
  await getButton(page, 'Log vaccine').click()

  await getButton(page, 'Scan sticker').click()
  await getButton(page, 'Take photo').click()
  await page.getByRole('radio', { name: /booster/i }).click()
  await getButton(page, 'Save vaccine').click()

  const sticker = { product: 'Nobivac RL', batch: 'A512B01', sticker_key: expect.any(String) }
  await expect
    .poll(() => household.listRecords('vaccines'))
    .toMatchObject([
      { ...sticker, schedule_code: 'rabies' },
      { ...sticker, schedule_code: 'dog_leptospirosis' }
    ])
  await getButton(page, /^Rabies/).click()
  await expect(getButton(page, 'View the sticker photo').locator('img')).toBeVisible()
})
