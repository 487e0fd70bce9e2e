import { File, Paths } from 'expo-file-system'

import type { FileStore } from '@/platform/file_store'
import { StorageError } from '@/platform/storage_error'

import type { HttpTransport } from '../../dev/fakes/http_transport'
import { createHeadlessDevice } from '../fakes/headless_device'
import { createMockedFileStore } from './mocks/file_system'

const REQUEST = { url: 'https://api.test/files/key', headers: { Authorization: 'Bearer token' } }
const sendRequest = jest.fn<ReturnType<HttpTransport>, Parameters<HttpTransport>>()

function respondWith(status: number, text: string): void {
  sendRequest.mockResolvedValue({ status, body: new Uint8Array(Buffer.from(text)) })
}

async function readText(files: FileStore, path: string): Promise<string | null> {
  const uri = await files.getUri(path)
  return uri && Buffer.from(await files.readBytes(uri)).toString()
}

describe.each([
  ['the native file store', () => createMockedFileStore(sendRequest)],
  ['the fake file store', () => createHeadlessDevice({ sendRequest }).files]
])('%s', (_name, createFileStore) => {
  let files: FileStore
  beforeEach(() => {
    files = createFileStore()
  })

  test('creates the parent directories of a written file', async () => {
    await files.writeText('export/pets/luna.json', 'Ñoño 🐶')
    expect(await readText(files, 'export/pets/luna.json')).toBe('Ñoño 🐶')
  })

  test('replaces an existing file', async () => {
    await files.writeText('note.txt', 'first')
    await files.writeText('note.txt', 'second')
    expect(await readText(files, 'note.txt')).toBe('second')
  })

  test('copies a file from its URI', async () => {
    await files.writeText('source.txt', 'content')
    await files.copyFromUri((await files.getUri('source.txt')) ?? '', 'copies/target.txt')
    expect(await readText(files, 'copies/target.txt')).toBe('content')
  })

  test('deletes a directory with its contents', async () => {
    await files.writeText('account/nested/document.pdf', 'content')
    await files.deletePath('account')
    expect(await files.getUri('account/nested/document.pdf')).toBeNull()
  })

  test('accepts deleting a missing path', async () => {
    await expect(files.deletePath('missing')).resolves.toBeUndefined()
  })

  test('stores a download', async () => {
    respondWith(200, '%PDF')
    await files.download('account/document.pdf', REQUEST)
    expect(await readText(files, 'account/document.pdf')).toBe('%PDF')
  })

  test('reports download progress as a fraction', async () => {
    const onProgress = jest.fn()
    respondWith(200, '%PDF')
    await files.download('document.pdf', { ...REQUEST, onProgress })
    expect(onProgress).toHaveBeenLastCalledWith(1)
  })

  test('returns a refused download without storing it', async () => {
    respondWith(401, 'expired')
    expect(await files.download('document.pdf', REQUEST)).toEqual({ status: 401, body: 'expired' })
    expect(await files.getUri('document.pdf')).toBeNull()
  })

  test('stores nothing when a download is interrupted', async () => {
    sendRequest.mockRejectedValue(new Error('Download interrupted.'))
    await expect(files.download('document.pdf', REQUEST)).rejects.toThrow('interrupted')
    expect(await files.getUri('document.pdf')).toBeNull()
  })

  test('uploads the file with its fields and headers', async () => {
    respondWith(201, '{}')
    await files.writeText('photo.jpg', 'JPEG')
    await files.upload('photo.jpg', {
      ...REQUEST,
      contentType: 'image/jpeg',
      fields: { key: 'k1' }
    })
    const request = sendRequest.mock.lastCall?.[0]
    expect(request?.headers).toMatchObject(REQUEST.headers)
    expect(Buffer.from(request?.body ?? []).toString()).toMatch(/"key"\s+k1.*image\/jpeg\s+JPEG/s)
  })
})

describe('native downloads', () => {
  afterEach(() => jest.useRealTimers())

  test('remove the partial file after a failure', async () => {
    sendRequest.mockRejectedValue(new Error('Download interrupted.'))
    await expect(createMockedFileStore(sendRequest).download('a.pdf', REQUEST)).rejects.toThrow()
    expect(Paths.cache.list().filter((entry) => entry instanceof File)).toEqual([])
  })

  test('are cancelled after 60 seconds without data', async () => {
    jest.useFakeTimers()
    sendRequest.mockReturnValue(new Promise(() => undefined))
    const download = createMockedFileStore(sendRequest).download('a.pdf', REQUEST)
    jest.advanceTimersByTime(60_000)
    await expect(download).rejects.toThrow('canceled')
  })
})

describe('a native download onto a full disk', () => {
  let write: jest.SpyInstance
  beforeEach(() => {
    write = jest.spyOn(File.prototype, 'write')
  })
  afterEach(() => write.mockRestore())

  test('fails with a storage error when blob-util reports an interruption', async () => {
    sendRequest.mockImplementation(async () => {
      write.mockImplementation(() => {
        throw new Error('ENOSPC')
      })
      throw new Error('Download interrupted.')
    })

    const download = createMockedFileStore(sendRequest).download('a.pdf', REQUEST)

    await expect(download).rejects.toBeInstanceOf(StorageError)
  })

  test('fails with a storage error when blob-util resolves with a truncated file', async () => {
    sendRequest.mockImplementation(async () => {
      write.mockImplementation(() => undefined)
      return { status: 200, body: new Uint8Array(1000) }
    })
    const files = createMockedFileStore(sendRequest)

    await expect(files.download('a.pdf', REQUEST)).rejects.toBeInstanceOf(StorageError)
    expect(await files.getUri('a.pdf')).toBeNull()
  })
})
