import { screen, waitFor } from '@testing-library/react-native'

import type { PetDocument } from '@/domain/records'

import { sendNodeRequest } from '../fakes/node_transport'
import { SAMPLE_IMAGE } from '../fakes/sample_image'
import { createMockedFileStore } from '../platform/mocks/file_system'
import { renderApp } from '../support/render_app'
import { buildDocument, buildPet, SAMPLE_PET_ID } from '../support/row_builders'

type App = Awaited<ReturnType<typeof renderApp>>
type AppOptions = Parameters<typeof renderApp>[0]

const PDF_TEXT = '%PDF-1.7 blood count %%EOF'
const BLOOD_COUNT = buildDocument({ title: 'Blood count', type: 'lab' })
const PRESCRIPTION = buildDocument({
  title: 'Ear drops',
  type: 'prescription',
  file_key: '00000000-0000-4000-8000-0000000000aa'
})

async function press({ user }: App, name: string | RegExp, role = 'button') {
  await user.press(await screen.findByRole(role, { name }))
}

async function openDocumentsTab(app: App) {
  await app.user.press(await screen.findByTestId('pet-card'))
  await press(app, 'Documents', 'tab')
}

async function renderDocuments(documents: PetDocument[], options: AppOptions = {}) {
  const app = await renderApp({
    ...options,
    rows: { pets: [buildPet({ id: SAMPLE_PET_ID })], documents }
  })
  for (const { file_key } of documents) {
    app.server.files.set(file_key, { contentType: 'application/pdf', bytes: Buffer.from(PDF_TEXT) })
  }
  await openDocumentsTab(app)
  return app
}

async function renderForm(options: AppOptions = {}) {
  const app = await renderDocuments([], options)
  await press(app, 'Add document')
  return app
}

async function importPdf(app: App, content: string, byteCount = content.length) {
  const uri = `data:application/pdf;base64,${btoa(content)}`
  app.device.script.pickedPdf = { status: 'picked', value: { uri, name: 'X_ray.pdf', byteCount } }
  await press(app, /Import a PDF/)
}

async function saveAsLabResult(app: App) {
  await press(app, 'Lab result', 'radio')
  await press(app, 'Save document')
}

const listDocuments = ({ server }: App) => server.records.listRows('documents')

describe('reading', () => {
  test('acceptance 11: an opened document opens in airplane mode through the production file adapter', async () => {
    const sendRequest = jest.fn(sendNodeRequest)
    const files = createMockedFileStore(sendRequest)
    const app = await renderDocuments([BLOOD_COUNT], {
      prepare: ({ device }) => Object.assign(device, { files })
    })
    await press(app, /Blood count/)
    await screen.findByTestId('pdf-view')

    app.goOffline()
    sendRequest.mockRejectedValue(new Error('Airplane mode'))
    await app.restart()
    await openDocumentsTab(app)
    await press(app, /Blood count/)

    const uri: string = (await screen.findByTestId('pdf-view')).props.children
    expect(uri).toMatch(/^file:/)
    expect(Buffer.from(await files.readBytes(uri)).toString()).toBe(PDF_TEXT)
  })

  test('a document is marked as on the phone once it has been opened', async () => {
    const app = await renderDocuments([BLOOD_COUNT])
    await screen.findByText('Not downloaded')

    await press(app, /Blood count/)
    await screen.findByTestId('pdf-view')
    await press(app, 'Back')

    expect(await screen.findByText('On this phone')).toBeOnTheScreen()
  })

  test('a document that was never opened says that it needs a connection', async () => {
    const app = await renderDocuments([BLOOD_COUNT])
    app.goOffline()

    await press(app, /Blood count/)

    expect(await screen.findByText(/not on the phone yet/)).toBeOnTheScreen()
  })

  test('the filter shows one type', async () => {
    const app = await renderDocuments([BLOOD_COUNT, PRESCRIPTION])

    await press(app, 'Prescription', 'radio')

    expect(screen.getByText('Ear drops')).toBeOnTheScreen()
    expect(screen.queryByText('Blood count')).toBeNull()
  })

  test('a protected PDF opens after a wrong password and then the right one', async () => {
    const pdf = { pageCount: 2, password: '1020' }
    const app = await renderDocuments([BLOOD_COUNT], { script: { pdf } })
    await press(app, /Blood count/)

    await app.user.type(await screen.findByLabelText('Password'), '10')
    await press(app, 'Open')
    await screen.findByText(/not the password/)
    await app.user.type(screen.getByLabelText('Password'), '20')
    await press(app, 'Open')

    expect(await screen.findByText('Page 1 of 2')).toBeOnTheScreen()
  })

  test('a viewer can share a document but not change it', async () => {
    const app = await renderDocuments([BLOOD_COUNT], { role: 'viewer' })
    await press(app, /Blood count/)

    await press(app, 'Share')

    await waitFor(() =>
      expect(app.device.calls.sharedFiles).toMatchObject([{ fileName: 'Blood count - Toby.pdf' }])
    )
    expect(screen.queryByRole('button', { name: 'More options' })).toBeNull()
  })
})

describe('changing', () => {
  test('renaming sends only the title', async () => {
    const app = await renderDocuments([BLOOD_COUNT])
    await press(app, /Blood count/)
    await press(app, 'More options')
    await press(app, /Rename/)

    await app.user.type(await screen.findByLabelText('Title'), ' 2')
    await press(app, 'Save document')

    await waitFor(() =>
      expect(app.server.listRequestBodies('patch', '/documents/{id}')).toEqual([
        { title: 'Blood count 2' }
      ])
    )
  })

  test('Undo restores a deleted document', async () => {
    const app = await renderDocuments([BLOOD_COUNT])
    await press(app, /Blood count/)
    await press(app, 'More options')
    await press(app, 'Delete document')
    await screen.findByText('No documents yet')

    await press(app, 'Undo')

    expect(await screen.findByText('Blood count')).toBeOnTheScreen()
  })
})

describe('adding', () => {
  test("the plan's limit is shown before anything can be scanned", async () => {
    const app = await renderDocuments(Array.from({ length: 5 }, () => buildDocument()))

    await press(app, 'Add document')

    expect(await screen.findByText('Toby has reached the document limit')).toBeOnTheScreen()
    expect(screen.queryByText('Scan document')).toBeNull()
  })

  test('a document needs a page or a file', async () => {
    const app = await renderForm()

    await saveAsLabResult(app)

    expect(await screen.findByText(/Scan at least one page/)).toBeOnTheScreen()
  })

  test('closing the form with a scanned page asks first', async () => {
    const app = await renderForm()
    await press(app, /Scan document/)
    await press(app, 'Take photo')
    await press(app, 'Done (1)')

    await press(app, 'Close')

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen()
  })

  test('photos past the page limit are left out with the reason', async () => {
    const value = Array.from({ length: 101 }, () => SAMPLE_IMAGE)
    const app = await renderForm({ script: { pickedImages: { status: 'picked', value } } })

    await press(app, /Choose photos/)

    expect(await screen.findByText(/at most 100 pages/)).toBeOnTheScreen()
    expect(screen.getByText(/^100 pages/)).toBeOnTheScreen()
  })

  test("photos past the plan's file size are left out with the reason", async () => {
    const value = Array.from({ length: 21 }, () => SAMPLE_IMAGE)
    const app = await renderForm({ script: { pickedImages: { status: 'picked', value } } })
    jest.spyOn(app.device.files, 'readBytes').mockResolvedValue(new Uint8Array(500_000))

    await press(app, /Choose photos/)
    await press(app, /Not now/)

    expect(await screen.findByText(/No more pages fit in the 10 MB/)).toBeOnTheScreen()
    expect(screen.getByText(/^20 pages/)).toBeOnTheScreen()
  })

  test('an unreadable photo is reported and the others are kept', async () => {
    const value = [{ ...SAMPLE_IMAGE, uri: 'missing.jpg' }, SAMPLE_IMAGE]
    const app = await renderForm({ script: { pickedImages: { status: 'picked', value } } })

    await press(app, /Choose photos/)

    expect(await screen.findByText(/could not open one photo/)).toBeOnTheScreen()
    expect(screen.getByText(/^1 page/)).toBeOnTheScreen()
  })

  test.each([
    [/is empty/, '', 0],
    [/is not a PDF/, 'Session expired', 15],
    [/is incomplete/, '%PDF-1.7 blood', 14],
    [/is 26\sMB, and the plan allows up to 10 MB/, PDF_TEXT, 26 * 1024 * 1024]
  ])('an unusable PDF gets the cause %s offline', async (message, content, byteCount) => {
    const app = await renderForm()
    app.goOffline()

    await importPdf(app, content, byteCount)

    expect(await screen.findByText(message)).toBeOnTheScreen()
  })

  test('a PDF that only a larger plan allows opens the upgrade prompt', async () => {
    const app = await renderForm()

    await importPdf(app, PDF_TEXT, 12 * 1024 * 1024)

    expect(await screen.findByText(/The Premium plan allows 25 MB per file/)).toBeOnTheScreen()
  })

  test('an upload shows its progress', async () => {
    const app = await renderForm()
    jest.spyOn(app.device.files, 'upload').mockImplementation((_, { onProgress }) => {
      onProgress?.(0.4)
      return new Promise(() => undefined)
    })

    await importPdf(app, PDF_TEXT)
    await saveAsLabResult(app)

    expect(await screen.findByText('Uploading… 40%')).toBeOnTheScreen()
  })
})

describe('an unsaved scan', () => {
  const OFFER_TEXT = 'You have an unsaved scan'

  async function readDraftText({ device }: App): Promise<string | null> {
    const key = (await device.storage.getAllKeys()).find((name) => name.includes('scan_drafts'))
    return key ? device.storage.getItem(key) : null
  }

  async function scanPage() {
    const app = await renderForm()
    await press(app, /Choose photos/)
    await app.user.paste(screen.getByLabelText('Title'), 'X ray')
    await waitFor(async () => expect(await readDraftText(app)).toContain('X ray'))
    return app
  }

  async function reopenAfterRestart() {
    const app = await scanPage()
    await app.restart()
    await openDocumentsTab(app)
    await press(app, 'Add document')
    await screen.findByText(OFFER_TEXT)
    return app
  }

  test('is continued and saved after a restart, which erases it', async () => {
    const app = await reopenAfterRestart()

    await press(app, 'Continue')
    await saveAsLabResult(app)

    await waitFor(() => expect(listDocuments(app)).toMatchObject([{ title: 'X ray' }]))
    expect(await readDraftText(app)).toBeNull()
  })

  test('can be discarded after a restart', async () => {
    const app = await reopenAfterRestart()

    await press(app, 'Discard')
    await screen.findByText('Discard the scan?')
    await app.user.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1)!)

    await screen.findByText('Scan document')
    await waitFor(async () => expect(await app.device.files.listPaths()).toEqual([]))
  })

  test('is offered again when the form closes without an answer', async () => {
    const app = await reopenAfterRestart()

    await press(app, 'Close')
    await press(app, 'Add document')

    expect(await screen.findByText(OFFER_TEXT)).toBeOnTheScreen()
  })

  test("is erased with the form's discarded changes", async () => {
    const app = await scanPage()

    await press(app, 'Close')
    await press(app, 'Discard')

    await waitFor(async () => expect(await readDraftText(app)).toBeNull())
  })

  test('is kept when a required update closes the form', async () => {
    const app = await scanPage()
    app.server.refuseRequests('get', '/sync', 426, { code: 'app_outdated', message: 'Update.' })

    app.server.records.updateRow('pets', SAMPLE_PET_ID, { name: 'Tobías' })
    await screen.findByText('Update AlPelo')

    expect(await readDraftText(app)).toContain('X ray')
  })

  test('says so when the storage has no room for it', async () => {
    const app = await renderForm()
    jest.spyOn(app.device.files, 'copyFromUri').mockRejectedValue(new Error('ENOSPC'))

    await press(app, /Choose photos/)

    expect(await screen.findByText(/you may lose pages/)).toBeOnTheScreen()
  })
})

describe('a refused upload', () => {
  async function openRefusedUpload() {
    const app = await renderForm()
    const refusal = { code: 'file_damaged', message: 'The file is damaged.' }
    const allowUploads = app.server.refuseRequests('post', '/files', 400, refusal)
    await importPdf(app, PDF_TEXT)
    await saveAsLabResult(app)
    await press(app, /X ray/)
    await screen.findByText(refusal.message)
    await press(app, app.t('sync:review'))
    allowUploads()
    return app
  }

  test('is fixed with another file', async () => {
    const app = await openRefusedUpload()

    await press(app, app.t('sync:outbox.fix'))
    await importPdf(app, '%PDF-1.7 another %%EOF')
    await press(app, 'Save document')

    await waitFor(() => expect(listDocuments(app)).toMatchObject([{ title: 'X ray' }]))
    const file = app.server.files.get(listDocuments(app)[0]!.file_key)
    expect(Buffer.from(file!.bytes).toString()).toContain('another')
  })

  test('can be discarded', async () => {
    const app = await openRefusedUpload()

    await press(app, 'Discard')
    await app.user.press((await screen.findAllByRole('button', { name: 'Discard' })).at(-1)!)
    await waitFor(() => expect(screen.queryByText('The file is damaged.')).toBeNull())
    await app.restart()
    await openDocumentsTab(app)

    expect(await screen.findByText('No documents yet')).toBeOnTheScreen()
  })
})
