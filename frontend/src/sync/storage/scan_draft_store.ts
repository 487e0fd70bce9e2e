import type { PetDocument, PetIdentity } from '@/domain/records'
import type { FileStore } from '@/platform/file_store'
import type { KeyValueStore } from '@/platform/key_value_store'
import { throwStorageError } from '@/platform/storage_error'

import { getScanDraftDirectory } from '../cache/file_cache'
import type { Replica } from '../cache/replica'
import { getScanDraftKey, parseStoredJson } from './storage_keys'

/** A document that is being scanned. Each page is a JPEG. */
export interface ScanDraft {
  title: string
  type: PetDocument['type'] | null
  pages: { uri: string; byteCount: number }[]
}

interface StoredScanDraft extends Omit<ScanDraft, 'pages'> {
  pages: { path: string; byteCount: number }[]
}

interface ScanDraftStoreOptions {
  storage: KeyValueStore
  files: FileStore
  replica: Replica
  userId: string
  createId(): string
}

/** Keeps one unsaved scan per pet, so that it survives the end of the app's process. */
export class ScanDraftStore {
  /** By pet id, the stored copy of each page URI, so that a page is copied once. */
  private readonly pagePaths = new Map<string, Map<string, string>>()
  private isClosed = false

  constructor(private readonly options: ScanDraftStoreOptions) {}

  /** Returns the pet's draft with the pages whose files exist, or null when there are none. */
  readDraft(pet: PetIdentity): Promise<ScanDraft | null> {
    const { storage, files, replica } = this.options
    return replica.mutex.runExclusive(async () => {
      const stored = parseStoredJson<StoredScanDraft>(await storage.getItem(this.getKey(pet)))
      const pages: ScanDraft['pages'] = []
      for (const { path, byteCount } of stored?.pages ?? []) {
        const uri = await files.getUri(path)
        if (!uri) continue
        this.getPagePaths(pet).set(uri, path)
        pages.push({ uri, byteCount })
      }
      return stored && pages.length > 0 ? { ...stored, pages } : null
    })
  }

  /** A removed page's file stays until `deleteDraft`, since a rotated page may start from it. */
  saveDraft(pet: PetIdentity, { title, type, pages }: ScanDraft): Promise<void> {
    return this.write(pet, async () => {
      const stored: StoredScanDraft = { title, type, pages: [] }
      for (const { uri, byteCount } of pages) {
        stored.pages.push({ path: await this.copyPageOnce(pet, uri), byteCount })
      }
      await this.options.storage.setItem(this.getKey(pet), JSON.stringify(stored))
    }).catch(throwStorageError)
  }

  deleteDraft(pet: PetIdentity): Promise<void> {
    return this.write(pet, async () => {
      this.pagePaths.delete(pet.id)
      await this.options.storage.multiRemove([this.getKey(pet)])
      await this.options.files.deletePath(this.getDirectory(pet))
    })
  }

  /** Ignores later writes, when the account's data may have been erased. */
  close(): void {
    this.isClosed = true
  }

  /** The replica erases a lost household or a deleted pet under the same mutex, so no write follows. */
  private write(pet: PetIdentity, action: () => Promise<void>): Promise<void> {
    const { replica } = this.options
    return replica.mutex.runExclusive(async () => {
      if (this.isClosed || !replica.cursors.getPosition(pet.household_id)) return
      if (!replica.isPetDeleted(pet.id)) await action()
    })
  }

  private async copyPageOnce(pet: PetIdentity, uri: string): Promise<string> {
    const pagePaths = this.getPagePaths(pet)
    const storedPath = pagePaths.get(uri)
    if (storedPath) return storedPath
    const path = `${this.getDirectory(pet)}/${this.options.createId()}.jpg`
    await this.options.files.copyFromUri(uri, path)
    pagePaths.set(uri, path)
    return path
  }

  private getPagePaths(pet: PetIdentity): Map<string, string> {
    const pagePaths = this.pagePaths.get(pet.id) ?? new Map<string, string>()
    this.pagePaths.set(pet.id, pagePaths)
    return pagePaths
  }

  private getKey(pet: PetIdentity): string {
    return getScanDraftKey(this.options.userId, pet)
  }

  private getDirectory(pet: PetIdentity): string {
    return getScanDraftDirectory(this.options.userId, pet)
  }
}
