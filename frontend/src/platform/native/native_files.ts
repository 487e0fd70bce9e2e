import { randomUUID } from 'expo-crypto'
import { Directory, File, Paths, UploadType } from 'expo-file-system'
import ReactNativeBlobUtil, { type ReactNativeBlobUtilResponseInfo } from 'react-native-blob-util'

import type { FileStore, TransferRequest } from '../file_store'
import { StorageError, throwStorageError } from '../storage_error'

const DOWNLOAD_IDLE_TIMEOUT_MS = 60_000
const FREE_SPACE_CHECK_BYTES = 256 * 1024

export const SHARE_DIRECTORY_NAME = 'shared'

/** Subdirectories of the cache directory. Each Expo module uses the same name on both systems. */
const TEMPORARY_DIRECTORY_NAMES = [
  SHARE_DIRECTORY_NAME,
  'Camera',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker'
]

export function getDocumentFile(path: string): File {
  return new File(Paths.document, path)
}

export function getDocumentDirectory(path: string): Directory {
  return new Directory(Paths.document, path)
}

/** Converts a `file://` URI to the plain path that non-Expo libraries take. */
export function toSystemPath({ uri }: File | Directory): string {
  return decodeURIComponent(uri.replace('file://', ''))
}

/** Runs `operation` with an unused location in the cache directory, and cleans it up. */
export async function withTemporaryFile<Result>(
  operation: (temporaryFile: File) => Promise<Result>
): Promise<Result> {
  const fileName = randomUUID()
  try {
    return await operation(new File(Paths.cache, fileName))
  } finally {
    // `move` changes a File's own URI, so the clean-up needs a second instance.
    const remainder = new File(Paths.cache, fileName)
    if (remainder.exists) remainder.delete()
  }
}

/** Files reach their path only by a move, so an interrupted write leaves no partial file. */
export async function moveToDocuments(temporaryFile: File, path: string): Promise<void> {
  const destination = getDocumentFile(path)
  destination.parentDirectory.create({ intermediates: true, idempotent: true })
  await temporaryFile.move(destination, { overwrite: true })
}

function writeContent(path: string, content: string | Uint8Array): Promise<void> {
  return withTemporaryFile((temporaryFile) => {
    temporaryFile.write(content)
    return moveToDocuments(temporaryFile, path)
  })
}

/** Uses blob-util because expo-file-system's download hides the status and body of a refusal. */
async function fetchToFile(
  destination: File,
  request: TransferRequest
): Promise<ReactNativeBlobUtilResponseInfo> {
  const task = ReactNativeBlobUtil.config({ path: toSystemPath(destination) }).fetch(
    'GET',
    request.url,
    // Without compression, Content-Length is the size of the file.
    { ...request.headers, 'Accept-Encoding': 'identity' }
  )
  // blob-util sets no read timeout on Android, where a stalled download would never end.
  const startIdleTimer = (): ReturnType<typeof setTimeout> =>
    setTimeout(() => task.cancel(), DOWNLOAD_IDLE_TIMEOUT_MS)
  let idleTimer = startIdleTimer()
  task.progress((receivedByteCount, totalByteCount) => {
    clearTimeout(idleTimer)
    idleTimer = startIdleTimer()
    if (totalByteCount > 0) request.onProgress?.(receivedByteCount / totalByteCount)
  })
  try {
    return (await task).info()
  } finally {
    clearTimeout(idleTimer)
  }
}

/** Writes a file, since Android's free space figure includes blocks that an app cannot use. */
function checkFreeSpace(): Promise<void> {
  const content = new Uint8Array(FREE_SPACE_CHECK_BYTES)
  return withTemporaryFile(async (file) => file.write(content)).catch(throwStorageError)
}

/**
 * Returns the response's status. blob-util discards write errors: on Android it rejects as for a
 * lost connection, and on iOS, or for Android's last block, it resolves with a truncated file.
 */
async function downloadToFile(destination: File, request: TransferRequest): Promise<number> {
  const { status, headers } = await fetchToFile(destination, request).catch(
    async (error: unknown) => {
      await checkFreeSpace()
      throw error
    }
  )
  const [, contentLength] =
    Object.entries(headers).find(([name]) => name.toLowerCase() === 'content-length') ?? []
  if (destination.size < Number(contentLength ?? 0)) {
    throw new StorageError(`File size=${destination.size} is below Content-Length=${contentLength}`)
  }
  return status
}

function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name)
  if (directory.exists) directory.delete()
}

export const nativeFiles: FileStore = {
  async getUri(path) {
    const file = getDocumentFile(path)
    return file.exists ? file.uri : null
  },

  readBytes: async (uri) => new File(uri).bytes(),
  writeBytes: writeContent,
  writeText: writeContent,

  copyFromUri: (sourceUri, path) =>
    withTemporaryFile(async (temporaryFile) => {
      await new File(sourceUri).copy(temporaryFile)
      await moveToDocuments(temporaryFile, path)
    }),

  async deletePath(path) {
    const entries = [getDocumentFile(path), getDocumentDirectory(path)]
    entries.find((entry) => entry.exists)?.delete()
  },

  async deleteTemporaryFiles() {
    TEMPORARY_DIRECTORY_NAMES.forEach(deleteCacheDirectory)
  },

  async deleteSharedCopy() {
    deleteCacheDirectory(SHARE_DIRECTORY_NAME)
  },

  async upload(path, { url, headers, fields, contentType, onProgress }) {
    const { status, body } = await getDocumentFile(path).upload(url, {
      headers,
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: contentType,
      parameters: fields,
      // An iOS background session waits for connectivity instead of failing.
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) => {
        if (totalBytes > 0) onProgress?.(bytesSent / totalBytes)
      }
    })
    return { status, body }
  },

  download: (path, request) =>
    withTemporaryFile(async (temporaryFile) => {
      const status = await downloadToFile(temporaryFile, request)
      if (status !== 200) {
        return { status, body: temporaryFile.exists ? await temporaryFile.text() : '' }
      }
      await moveToDocuments(temporaryFile, path).catch(throwStorageError)
      return { status, body: '' }
    })
}
