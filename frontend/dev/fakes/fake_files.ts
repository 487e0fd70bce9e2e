import { strFromU8, strToU8, zipSync } from 'fflate'

import type { FileStore } from '@/platform/file_store'
import { throwStorageError } from '@/platform/storage_error'
import type { ZipArchiver } from '@/platform/zip_archiver'

import { createMultipartRequest, type HttpTransport } from './http_transport'
import { getValue, type Table } from './table'

/** Converts between stored bytes and the URIs that the environment's views can load. */
export interface UriCodec {
  createUri(path: string, bytes: Uint8Array): string
  readUri(uri: string): Promise<Uint8Array>
}

export interface FakeFiles extends FileStore, ZipArchiver {
  listPaths(): Promise<string[]>
  /** Rejects when `path` does not exist. */
  readPath(path: string): Promise<Uint8Array>
}

export function createFakeFiles(
  table: Table<Uint8Array>,
  uriCodec: UriCodec,
  sendRequest: HttpTransport
): FakeFiles {
  async function readPath(path: string): Promise<Uint8Array> {
    const bytes = await getValue(table, path)
    if (!bytes) throw new Error(`No file exists at path "${path}"`)
    return bytes
  }

  function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    return table.setEntries([[path, bytes]])
  }

  /** Returns the paths under `directoryPath` at any depth, relative to it. */
  async function listDescendants(directoryPath: string): Promise<string[]> {
    const prefix = `${directoryPath}/`
    const paths = await table.listKeys()
    return paths.filter((path) => path.startsWith(prefix)).map((path) => path.slice(prefix.length))
  }

  return {
    readPath,
    writeBytes,
    listPaths: () => table.listKeys(),
    readBytes: uriCodec.readUri,
    writeText: (path, text) => writeBytes(path, strToU8(text)),
    copyFromUri: async (sourceUri, path) => writeBytes(path, await uriCodec.readUri(sourceUri)),

    async getUri(path) {
      const bytes = await getValue(table, path)
      return bytes && uriCodec.createUri(path, bytes)
    },

    async deletePath(path) {
      const descendants = await listDescendants(path)
      await table.deleteKeys([path, ...descendants.map((name) => `${path}/${name}`)])
    },

    // The fake camera, pickers and share sheet write no files.
    deleteTemporaryFiles: () => Promise.resolve(),
    deleteSharedCopy: () => Promise.resolve(),

    async upload(path, request) {
      const { status, body } = await sendRequest(
        createMultipartRequest(request, await readPath(path))
      )
      request.onProgress?.(1)
      return { status, body: strFromU8(body) }
    },

    async download(path, { url, headers, onProgress }) {
      const { status, body } = await sendRequest({ method: 'GET', url, headers })
      if (status !== 200) return { status, body: strFromU8(body) }
      await writeBytes(path, body).catch(throwStorageError)
      onProgress?.(1)
      return { status, body: '' }
    },

    async createZip(directoryPath, zipPath, onProgress) {
      const names = await listDescendants(directoryPath)
      const entries: Record<string, Uint8Array> = {}
      for (const [index, name] of names.entries()) {
        entries[name] = await readPath(`${directoryPath}/${name}`)
        onProgress(index / names.length)
      }
      await writeBytes(zipPath, zipSync(entries))
      onProgress(1)
    }
  }
}
