import { Directory, File, Paths } from 'expo-file-system'
import ReactNativeBlobUtil from 'react-native-blob-util'

import type { FileStore } from '@/platform/file_store'
import { nativeFiles } from '@/platform/native/native_files'

import { createMultipartRequest, type HttpTransport } from '../../../dev/fakes/http_transport'
import { sendNodeRequest } from '../../fakes/node_transport'

jest.mock('react-native-blob-util', () => ({ config: jest.fn() }))

/** Like blob-util, it writes the body of any response, and leaves a partial file on failure. */
function createDownloadTask(path: string, sendDownload: () => ReturnType<HttpTransport>) {
  const destination = new File(`file://${path}`)
  let reportProgress: ((received: number, total: number) => void) | undefined
  let cancel: (() => void) | undefined
  const response = new Promise((resolve, reject) => {
    cancel = () => reject(new Error('canceled'))
    destination.write('partial')
    sendDownload().then(({ status, body }) => {
      destination.write(body)
      reportProgress?.(body.length, body.length)
      resolve({ info: () => ({ status, headers: { 'Content-Length': String(body.length) } }) })
    }, reject)
  })
  return Object.assign(response, {
    cancel,
    progress: (listener: typeof reportProgress) => (reportProgress = listener)
  })
}

/**
 * Returns the production adapter over expo-file-system's in-memory mock, with empty directories.
 * Transfers go through `sendRequest`, which is real HTTP by default.
 */
export function createMockedFileStore(sendRequest: HttpTransport = sendNodeRequest): FileStore {
  for (const directory of [Paths.document, Paths.cache]) {
    new Directory(directory).list().forEach((entry) => entry.delete())
  }

  const configureDownload = ReactNativeBlobUtil.config as jest.Mock
  configureDownload.mockImplementation(({ path }: { path: string }) => ({
    fetch: (method: 'GET', url: string, headers: Record<string, string>) =>
      createDownloadTask(path, () => sendRequest({ method, url, headers }))
  }))

  jest.spyOn(File.prototype, 'upload').mockImplementation(async function (
    this: File,
    url,
    options = {}
  ) {
    const { headers = {}, parameters: fields = {}, mimeType: contentType = '' } = options
    const { status, body } = await sendRequest(
      createMultipartRequest({ url, headers, fields, contentType }, await this.bytes())
    )
    options.onProgress?.({ bytesSent: this.size, totalBytes: this.size })
    return { status, body: Buffer.from(body).toString(), headers: {} }
  })

  return nativeFiles
}
