import type { ApiClient } from '@/api/api_client'
import { ApiError } from '@/api/api_error'
import type { RecordType, Row, User } from '@/domain/records'
import type { FileStore } from '@/platform/file_store'
import type { ZipArchiver } from '@/platform/zip_archiver'
import { throwStorageError } from '@/platform/storage_error'

import { getAccountDirectory, getFileReference, type FileReference } from '../cache/file_cache'
import type { SyncEngine } from '../sync_engine'

/** Raise it when the layout in docs/export.md changes incompatibly. */
const FORMAT_VERSION = 1

/** Written as an object so that the compiler rejects a missing record type. */
const EXPORTED_TYPES = Object.keys({
  households: true,
  memberships: true,
  pets: true,
  clinics: true,
  vaccines: true,
  dewormings: true,
  treatments: true,
  doses: true,
  weights: true,
  visits: true,
  feeding_slots: true,
  documents: true,
  expenses: true,
  stamps: true
} satisfies Record<RecordType, true>) as RecordType[]

export type ExportProgress =
  | { step: 'records' }
  | { step: 'files'; completedCount: number; totalCount: number }
  | { step: 'archive'; fraction: number }

export interface ExportResult {
  /** A `FileStore` path. */
  zipPath: string
  recordCount: number
  fileCount: number
  missingFileCount: number
}

interface AccountExportOptions {
  engine: SyncEngine
  api: ApiClient
  files: FileStore
  zipArchiver: ZipArchiver
  user: User
  appVersion: string
  /** Names this export's directory, so that a cancelled export cannot disturb the next one. */
  exportId: string
  onProgress(progress: ExportProgress): void
}

/** Builds one ZIP of the user's account and of every household that they belong to. */
export class AccountExport {
  private readonly exportsDirectory: string
  private readonly directory: string
  private isCancelled = false

  constructor(private readonly options: AccountExportOptions) {
    this.exportsDirectory = `${getAccountDirectory(options.user.id)}/exports`
    this.directory = `${this.exportsDirectory}/${options.exportId}`
  }

  /** Resolves to null when cancelled. Only a finished ZIP is left on the phone. */
  async build(): Promise<ExportResult | null> {
    const { files } = this.options
    await files.deletePath(this.exportsDirectory)
    try {
      return await this.writeArchive()
    } finally {
      await files.deletePath(this.isCancelled ? this.directory : this.getContentPath())
    }
  }

  /** Stops after the current file, and deletes what was written, a finished ZIP included. */
  async discard(): Promise<void> {
    this.isCancelled = true
    await this.options.files.deletePath(this.directory)
  }

  private async writeArchive(): Promise<ExportResult | null> {
    const { engine, zipArchiver, user, appVersion, onProgress } = this.options
    onProgress({ step: 'records' })
    // An edit that cannot be sent is exported as it is on the phone, and listed in the manifest.
    await engine.sender.sendReadyEdits().catch(() => undefined)
    await engine.pullAll()
    const householdIds = engine.replica.cursors.listHouseholdIds()
    const rows = await this.writeRecords(householdIds)

    const references = listFileReferences(rows)
    const missingFileKeys: string[] = []
    for (const [index, file] of references.entries()) {
      if (this.isCancelled) return null
      onProgress({ step: 'files', completedCount: index, totalCount: references.length })
      if (!(await this.writeFile(file))) missingFileKeys.push(file.key)
    }

    await this.writeJson('account.json', user)
    await this.writeJson('manifest.json', {
      format_version: FORMAT_VERSION,
      exported_at: new Date().toISOString(),
      app_version: appVersion,
      household_ids: householdIds,
      unsynced_record_ids: [
        ...new Set(engine.replica.outbox.listEdits().map((edit) => edit.recordId))
      ],
      missing_file_keys: missingFileKeys
    })

    if (this.isCancelled) return null
    const zipPath = `${this.directory}/export.zip`
    await zipArchiver
      .createZip(this.getContentPath(), zipPath, (fraction) =>
        onProgress({ step: 'archive', fraction })
      )
      .catch(throwStorageError)
    if (this.isCancelled) return null
    return {
      zipPath,
      recordCount: rows.length,
      fileCount: references.length - missingFileKeys.length,
      missingFileCount: missingFileKeys.length
    }
  }

  private async writeRecords(householdIds: string[]): Promise<Row[]> {
    const { reader } = this.options.engine.replica
    const rowLists: Row[][] = []
    for (const householdId of householdIds) {
      for (const recordType of EXPORTED_TYPES) {
        const rows = await reader.readRecords(recordType, { householdId })
        const sortedRows = [...rows].sort(
          (first, second) => Date.parse(first.created_at) - Date.parse(second.created_at)
        )
        await this.writeJson(`households/${householdId}/${recordType}.json`, sortedRows)
        rowLists.push(rows)
      }
    }
    return rowLists.flat()
  }

  /** Returns false when the server no longer has `file`. Downloads bypass the offline cache. */
  private async writeFile(file: FileReference): Promise<boolean> {
    const { api, engine, files } = this.options
    const path = `${this.getContentPath()}/households/${file.householdId}/files/${file.key}.${file.extension}`
    const cachedUri = await files.getUri(engine.fileCache.getPath(file))
    try {
      if (cachedUri) await files.copyFromUri(cachedUri, path).catch(throwStorageError)
      else await api.transfer(`/files/${file.key}`, (request) => files.download(path, request))
      return true
    } catch (error) {
      if (error instanceof ApiError && error.status === 404) return false
      throw error
    }
  }

  private async writeJson(name: string, value: unknown): Promise<void> {
    await this.options.files
      .writeText(`${this.getContentPath()}/${name}`, JSON.stringify(value, null, 2))
      .catch(throwStorageError)
  }

  private getContentPath(): string {
    return `${this.directory}/content`
  }
}

/** One sticker photo can belong to several vaccines, so references are made unique by key. */
function listFileReferences(rows: Row[]): FileReference[] {
  const references = rows.flatMap((row) => getFileReference(row) ?? [])
  return [...new Map(references.map((file) => [file.key, file])).values()]
}
