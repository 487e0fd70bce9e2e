import { createStore } from 'zustand/vanilla'

import type { ApiClient } from '@/api/api_client'
import type { PetDocument, PetIdentity, Row } from '@/domain/records'
import type { FileStore } from '@/platform/file_store'
import { throwStorageError } from '@/platform/storage_error'

const CONTENT_TYPES = { jpg: 'image/jpeg', pdf: 'application/pdf' }

export interface FileReference {
  householdId: string
  key: string
  extension: keyof typeof CONTENT_TYPES
}

interface FileCacheOptions {
  files: FileStore
  api: ApiClient
  userId: string
  createId(): string
}

export function getAccountDirectory(userId: string): string {
  return `accounts/${userId}`
}

export function getHouseholdDirectory(userId: string, householdId: string): string {
  return `${getAccountDirectory(userId)}/${householdId}`
}

export function getScanDraftDirectory(userId: string, pet: PetIdentity): string {
  return `${getHouseholdDirectory(userId, pet.household_id)}/scan_drafts/${pet.id}`
}

/** Holds the household's latest generated PDF, in a subdirectory named after its pet's id. */
export function getReportDirectory(userId: string, householdId: string): string {
  return `${getHouseholdDirectory(userId, householdId)}/reports`
}

export function getDocumentFile(document: PetDocument): FileReference {
  return { householdId: document.household_id, key: document.file_key, extension: 'pdf' }
}

/** Returns the photo, sticker or document that `row` refers to. */
export function getFileReference(row: Row): FileReference | null {
  const householdId = row.household_id
  if ('file_key' in row) return getDocumentFile(row)
  const key = 'photo_key' in row ? row.photo_key : 'sticker_key' in row ? row.sticker_key : null
  return key ? { householdId, key, extension: 'jpg' } : null
}

/** The phone's copies of photos and documents: downloaded ones, and new ones awaiting upload. */
export class FileCache {
  /** The completed fraction of each running upload or download, by file key. */
  readonly progress = createStore<Record<string, number | undefined>>(() => ({}))
  private readonly downloads = new Map<string, Promise<void>>()
  private isClosed = false

  constructor(private readonly options: FileCacheOptions) {}

  /** Keeps a new file, given as a URI or as bytes. Pass the result to `RecordWriter`. */
  async addFile(
    householdId: string,
    extension: FileReference['extension'],
    source: string | Uint8Array
  ): Promise<FileReference> {
    const file = { householdId, key: this.options.createId(), extension }
    const { files } = this.options
    const path = this.getPath(file)
    const write =
      typeof source === 'string' ? files.copyFromUri(source, path) : files.writeBytes(path, source)
    await write.catch(throwStorageError)
    return file
  }

  /** Returns a local URI for `file`, downloading it unless the phone has it. */
  async openFile(file: FileReference): Promise<string> {
    const { files } = this.options
    const path = this.getPath(file)
    if (!(await files.getUri(path))) await this.downloadOnce(file)
    const uri = await files.getUri(path)
    if (!uri) throw new Error(`Downloaded file is missing: path=${path}`)
    return uri
  }

  async uploadFile(file: FileReference): Promise<void> {
    const { api, files } = this.options
    await this.trackProgress(file, (onProgress) =>
      api.transfer('/files', (request) =>
        files.upload(this.getPath(file), {
          ...request,
          onProgress,
          contentType: CONTENT_TYPES[file.extension],
          fields: { household_id: file.householdId, key: file.key }
        })
      )
    )
  }

  async deleteFile(file: FileReference): Promise<void> {
    await this.options.files.deletePath(this.getPath(file))
  }

  /** Reads `references` into memory, and returns a function that writes back the deleted ones. */
  async backUpFiles(references: FileReference[]): Promise<() => Promise<void>> {
    const { files } = this.options
    const bytesByPath = new Map<string, Uint8Array>()
    for (const path of new Set(references.map((file) => this.getPath(file)))) {
      const uri = await files.getUri(path)
      if (uri) bytesByPath.set(path, await files.readBytes(uri))
    }
    return async () => {
      for (const [path, bytes] of bytesByPath) {
        if (this.isClosed || (await files.getUri(path))) continue
        await files.writeBytes(path, bytes).catch(throwStorageError)
      }
    }
  }

  /** Deletes `references`, the pet's scan draft pages and report, and the copy that sharing left. */
  async deletePetFiles(pet: PetIdentity, references: FileReference[]): Promise<void> {
    const { files, userId } = this.options
    for (const file of references) await this.deleteFile(file)
    await files.deletePath(getScanDraftDirectory(userId, pet))
    await files.deletePath(`${getReportDirectory(userId, pet.household_id)}/${pet.id}`)
    await files.deleteSharedCopy()
  }

  async deleteHousehold(householdId: string): Promise<void> {
    await this.options.files.deletePath(this.getDirectory(householdId))
    await this.options.files.deleteSharedCopy()
  }

  async hasFile(file: FileReference): Promise<boolean> {
    return (await this.options.files.getUri(this.getPath(file))) !== null
  }

  /** Discards the downloads that end later, when the account's files may have been erased. */
  close(): void {
    this.isClosed = true
  }

  getPath(file: FileReference): string {
    return `${this.getDirectory(file.householdId)}/${file.key}.${file.extension}`
  }

  private getDirectory(householdId: string): string {
    return getHouseholdDirectory(this.options.userId, householdId)
  }

  private downloadOnce(file: FileReference): Promise<void> {
    const download =
      this.downloads.get(file.key) ??
      this.downloadFile(file).finally(() => this.downloads.delete(file.key))
    this.downloads.set(file.key, download)
    return download
  }

  private async downloadFile(file: FileReference): Promise<void> {
    const { api, files } = this.options
    await this.trackProgress(file, (onProgress) =>
      api.transfer(`/files/${file.key}`, (request) =>
        files.download(this.getPath(file), { ...request, onProgress })
      )
    )
    if (this.isClosed) await this.deleteFile(file)
  }

  private async trackProgress(
    file: FileReference,
    runTransfer: (onProgress: (fraction: number) => void) => Promise<void>
  ): Promise<void> {
    this.progress.setState({ [file.key]: 0 })
    try {
      await runTransfer((fraction) => this.progress.setState({ [file.key]: fraction }))
    } finally {
      this.progress.setState({ [file.key]: undefined })
    }
  }
}
