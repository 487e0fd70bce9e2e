import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

import type { RecordType } from '@/domain/records'
import { AppRuntime } from '@/sync/session/app_runtime'

import { createHeadlessDevice } from '../fakes/headless_device'

jest.mock('expo-crypto', () => ({ getRandomBytes: jest.requireActual('node:crypto').randomBytes }))

const RELEASES_DIRECTORY = path.join(__dirname, '../../../test_vectors/stored_formats')

interface StoredPhone {
  household_id: string
  /** The stored values, each parsed from its JSON text. */
  storage: Record<string, unknown>
  secrets: Record<string, unknown>
  file_paths: string[]
  visible_ids: Record<RecordType, string[]>
  queued_requests: { method: string; url: string; body: unknown; idempotency_key: string }[]
}

describe.each(readdirSync(RELEASES_DIRECTORY))('a phone that ran release %s', (release) => {
  const phone: StoredPhone = JSON.parse(
    readFileSync(path.join(RELEASES_DIRECTORY, release, 'phone.json'), 'utf8')
  )

  /** Launches today's app on the release's storage, without a server. */
  async function launchApp() {
    const device = createHeadlessDevice()
    for (const [key, value] of Object.entries(phone.storage)) {
      await device.storage.setItem(key, JSON.stringify(value))
    }
    for (const [key, value] of Object.entries(phone.secrets)) {
      await device.secrets.setSecret(key, JSON.stringify(value))
    }
    for (const filePath of phone.file_paths) await device.files.writeText(filePath, 'content')
    const runtime = new AppRuntime(device, { apiUrl: '', appVersion: '1.0.0' })
    const send = jest.spyOn(runtime.api, 'send').mockResolvedValue({ data: {} } as never)
    const transfer = jest.spyOn(runtime.api, 'transfer').mockResolvedValue()
    await runtime.load()
    return { engine: runtime.state.getState().account!.engine, send, transfer }
  }

  test('shows the same records, queued ones included', async () => {
    const { engine } = await launchApp()

    for (const [recordType, expectedIds] of Object.entries(phone.visible_ids)) {
      const rows = await engine.replica.reader.readRecords(recordType as RecordType)
      expect(rows.map((row) => row.id).sort()).toEqual(expectedIds)
    }
  })

  test('needs no first sync', async () => {
    const { engine } = await launchApp()

    expect(engine.replica.cursors.getPosition(phone.household_id)?.isComplete).toBe(true)
  })

  test('sends its queued edits with their idempotency keys', async () => {
    const { engine, send } = await launchApp()

    await engine.sender.sendReadyEdits()

    const requests = send.mock.calls.map(([{ method, url, data, headers }]) => ({
      method,
      url,
      body: data ?? null,
      idempotency_key: headers?.['Idempotency-Key']
    }))
    expect(requests).toEqual(phone.queued_requests)
  })

  test('uploads its queued file', async () => {
    const { engine, transfer } = await launchApp()

    await engine.sender.uploadFiles()

    expect(transfer).toHaveBeenCalledWith('/files', expect.any(Function))
  })

  test('keeps its refused edit for the user', async () => {
    const { engine } = await launchApp()

    await engine.sender.sendAll()

    expect(engine.replica.outbox.listEdits()).toMatchObject([{ rejection: expect.any(Object) }])
  })
})
