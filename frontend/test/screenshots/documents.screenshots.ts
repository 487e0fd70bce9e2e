import type { Page } from '@playwright/test'

import { createPdf } from '@/domain/document_file'

import {
  chooseFiles,
  createPdfFile,
  createSheetPhoto,
  encryptPdf
} from '../e2e/support/document_samples'
import { expect, test } from './support/fixtures'

const LONG_TITLE = 'Ecografía abdominal y perfil prequirúrgico completo de control'
const HEADINGS = ['Hemograma', 'Química', 'Orina', 'Ecografía', 'Fórmula']

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).last()
const createPhotos = (page: Page) =>
  Promise.all(HEADINGS.map((heading) => createSheetPhoto(page, { heading })))

test('adding a document', async ({ server, openPhone, capture, t }) => {
  const household = await server.createHousehold()
  await household.createRecord('pets')
  const phone = await openPhone(household.owner)
  const { page } = phone
  const importPdf = (content: string) =>
    chooseFiles(getButton(page, t('documents:sources.pdf.title')), [
      createPdfFile('Resultados_laboratorio_0458812.pdf', Buffer.from(content))
    ])
  async function captureAt(text: string | RegExp, name: string, isFullHeight = false) {
    await expect(page.getByText(text).last()).toBeVisible()
    await capture(page, name, { isFullHeight })
  }

  await page.getByTestId('pet-card').click()
  await page.getByRole('tab', { name: t('records:types.documents.tab') }).click()
  await captureAt(t('documents:list.emptyTitle'), 'list_empty', true)
  await getButton(page, t('records:types.documents.add')).click()
  await captureAt(t('documents:sources.pdf.title'), 'form_empty')
  await importPdf('%PDF-1.7')
  await captureAt(t('documents:errors.truncated'), 'form_truncated_pdf')

  await chooseFiles(getButton(page, t('documents:sources.photos.title')), await createPhotos(page))
  await captureAt(t('documents:form.pagesHint'), 'form_pages', true)
  await getButton(page, t('documents:form.scanMore')).click()
  await expect(getButton(page, t('camera:takePhoto'))).toBeEnabled()
  await capture(page, 'camera')
  await getButton(page, t('documents:form.finishScan', { count: HEADINGS.length })).click()
  await getButton(page, t('documents:pageNumber', { pageNumber: 2 })).click()
  await captureAt(t('documents:editor.rotate'), 'page_editor')
  await getButton(page, t('common:actions.done')).click()
  await getButton(page, t('common:actions.close')).click()
  await getButton(page, t('common:actions.discard')).click()

  await getButton(page, t('records:types.documents.add')).click()
  await importPdf('%PDF-1.7 no objects %%EOF')
  await page.getByRole('radio', { name: t('documents:types.lab') }).click()
  await captureAt(/0458812\.pdf/, 'form_pdf', true)
  await phone.goOffline()
  await getButton(page, t('records:types.documents.save')).click()
  await captureAt(t('sync:badge.pending'), 'list_pending')
  await phone.goOnline()
  await getButton(page, t('sync:badge.rejected')).click()
  await captureAt(t('documents:viewer.unreadableTitle'), 'viewer_refused')
  await getButton(page, t('sync:review')).click()
  await getButton(page, t('sync:outbox.fix')).click()
  await captureAt(t('documents:form.replaceFile'), 'form_refused', true)
})

test('continuing a scan', async ({ server, openPhone, capture, t }) => {
  const household = await server.createHousehold()
  await household.createRecord('pets')
  const phone = await openPhone(household.owner)
  const { page } = phone
  async function openForm() {
    await page.getByTestId('pet-card').click()
    await page.getByRole('tab', { name: t('records:types.documents.tab') }).click()
    await getButton(page, t('records:types.documents.add')).click()
  }

  await openForm()
  await page.getByLabel(t('documents:form.title')).fill(LONG_TITLE)
  await chooseFiles(getButton(page, t('documents:sources.photos.title')), await createPhotos(page))
  await expect(page.getByText(t('documents:form.pagesHint'))).toBeVisible()
  await capture(page, 'draft_before_restart')
  await phone.restart()

  await openForm()
  await expect(page.getByText(t('documents:draft.title'))).toBeVisible()
  await capture(page, 'draft_offer')
  await getButton(page, t('common:actions.discard')).click()
  await expect(page.getByText(t('documents:draft.discardTitle'))).toBeVisible()
  await capture(page, 'draft_discard')
  await getButton(page, t('common:actions.cancel')).click()
  await getButton(page, t('documents:draft.continue')).click()
  await expect(page.getByText(t('documents:form.pagesHint'))).toBeVisible()
  await capture(page, 'draft_continued')
})

test('reading documents', async ({ server, openPhone, capture, t }) => {
  const household = await server.createHousehold()
  const pet = await household.createRecord('pets')
  const phone = await openPhone(household.owner)
  const { page } = phone
  const pdf = await createPdf(
    (await createPhotos(page)).map(({ buffer }) => new Uint8Array(buffer))
  )
  const documents = [
    ['Historia del criadero', 'record', pdf],
    ['Póliza', 'other', pdf],
    ['Gotas óticas', 'prescription', pdf],
    ['Cuadro hemático', 'lab', encryptPdf(pdf, '1020304050')],
    [LONG_TITLE, 'lab', pdf]
  ] as const
  for (const [title, type, bytes] of documents) {
    const file_key = await household.uploadFile(bytes, 'application/pdf')
    await household.createRecord('documents', { pet_id: pet.id, title, type, file_key })
  }
  const goBack = () => getButton(page, t('common:actions.back')).click()

  await page.getByTestId('pet-card').click()
  await page.getByRole('tab', { name: t('records:types.documents.tab') }).click()
  const requestGate = new EventTarget()
  await page.route(
    '**/api/files/*',
    (route) => requestGate.addEventListener('open', () => void route.continue()),
    { times: 1 }
  )
  await getButton(page, LONG_TITLE).click()
  await expect(page.getByRole('progressbar').last()).toBeVisible()
  await capture(page, 'viewer_downloading')
  requestGate.dispatchEvent(new Event('open'))
  await expect(page.getByTestId('pdf-page')).toHaveCount(HEADINGS.length)
  await capture(page, 'viewer')
  await getButton(page, t('common:actions.moreOptions')).click()
  await expect(getButton(page, t('documents:viewer.delete'))).toBeInViewport()
  await capture(page, 'viewer_menu')
  await getButton(page, t('common:actions.close')).click()
  await goBack()

  await getButton(page, 'Cuadro hemático').click()
  await page.getByLabel(t('documents:password.label'), { exact: true }).fill('1234')
  await capture(page, 'viewer_password')
  await getButton(page, t('documents:password.open')).click()
  await expect(page.getByText(t('documents:password.wrong'))).toBeVisible()
  await capture(page, 'viewer_wrong_password')
  await goBack()
  await capture(page, 'list')

  await getButton(page, t('records:types.documents.add')).click()
  await expect(getButton(page, t('documents:limit.action'))).toBeVisible()
  await capture(page, 'limit')
  await getButton(page, t('common:actions.close')).click()

  await phone.goOffline()
  await getButton(page, 'Gotas óticas').click()
  await expect(page.getByText(t('documents:viewer.notDownloaded'))).toBeVisible()
  await capture(page, 'viewer_offline')
})

test('scanning a sticker', async ({ server, openPhone, capture, t }) => {
  const household = await server.createHousehold()
  await household.createRecord('pets')
  const phone = await openPhone(household.owner, { script: { cameraPermission: 'denied' } })
  const { page } = phone

  await page.getByTestId('pet-card').click()
  await getButton(page, t('records:types.vaccines.add')).click()
  await capture(page, 'sticker_form')
  await getButton(page, t('sticker:scan')).click()
  await expect(page.getByText(t('camera:denied.title'))).toBeVisible()
  await capture(page, 'camera_denied')
  await getButton(page, t('common:actions.close')).click()

  await phone.setScript({ cameraPermission: 'granted', recognizedText: '' })
  await getButton(page, t('sticker:scan')).click()
  await expect(getButton(page, t('camera:takePhoto'))).toBeEnabled()
  await capture(page, 'sticker_camera')
  await getButton(page, t('camera:takePhoto')).click()
  await expect(page.getByText(t('sticker:outcomes.nothing.title'))).toBeVisible()
  await capture(page, 'sticker_unread')

  await phone.setScript({ recognizedText: 'Nobivac Rabia\nLote A207C14' })
  const photo = await createSheetPhoto(page, { heading: 'Nobivac Rabia', height: 500 })
  await getButton(page, t('sticker:scanAgain')).click()
  await chooseFiles(getButton(page, t('camera:gallery')), [photo])
  await expect(page.getByText(t('sticker:outcomes.complete.title'))).toBeVisible()
  await capture(page, 'sticker_read')
  await getButton(page, t('records:types.vaccines.save')).click()
  await getButton(page, t('vaccines:source.suggested')).click()
  await expect(getButton(page, t('sticker:openPhoto'))).toBeEnabled()
  await capture(page, 'sticker_detail', { isFullHeight: true })
})
