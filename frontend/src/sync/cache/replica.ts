import { Mutex } from 'async-mutex'

import type { PetIdentity, RecordType, Row, Schemas } from '@/domain/records'
import type { KeyValueStore } from '@/platform/key_value_store'

import { CursorStore, INITIAL_POSITION } from './cursor_store'
import { getFileReference, type FileCache } from './file_cache'
import { Outbox } from '../outbox/outbox'
import { RecordCache, type RowChange, type RowsByType } from './record_cache'
import { RecordReader } from './record_reader'
import {
  getBookReference,
  SummaryCache,
  type Summary,
  type SummaryReference
} from './summary_cache'
import { getAccountPrefix, getScanDraftKey, listKeys } from '../storage/storage_keys'

const PET_RECORD_TYPES_WITH_FILES = ['vaccines', 'documents'] as const

/** One account's data on this phone. Every change to the cached rows goes through it. */
export class Replica {
  /** Serializes cache writes and reminder rebuilds. */
  readonly mutex = new Mutex()
  readonly cursors: CursorStore
  readonly cache: RecordCache
  readonly outbox: Outbox
  readonly reader: RecordReader
  readonly summaries: SummaryCache
  private isClosed = false

  constructor(
    private readonly storage: KeyValueStore,
    private readonly fileCache: FileCache,
    private readonly userId: string
  ) {
    this.cursors = new CursorStore(storage, getAccountPrefix(userId, 'cursors/'))
    this.cache = new RecordCache(storage, getAccountPrefix(userId, 'rows/'), (householdId) =>
      this.cursors.updatePosition(householdId, { cursor: null, isComplete: false })
    )
    this.outbox = new Outbox(storage, getAccountPrefix(userId, 'outbox/'))
    this.reader = new RecordReader(this.cache, this.outbox, userId)
    this.summaries = new SummaryCache(storage, getAccountPrefix(userId, 'summaries/'))
    this.outbox.edits.subscribe((edits, previousEdits) => {
      const changedEdits = [
        ...edits.filter((edit) => !previousEdits.includes(edit)),
        ...previousEdits.filter((edit) => !edits.includes(edit))
      ]
      this.reader.markChanged(changedEdits.map((edit) => edit.recordType))
    })
  }

  async load(): Promise<void> {
    const storedKeys = await this.storage.getAllKeys()
    this.cache.indexKeys(storedKeys)
    await Promise.all([this.cursors.load(storedKeys), this.outbox.load(storedKeys)])
    await this.reader.loadHouseholdTypes()
  }

  /** Waits for the running write and ignores later ones. */
  async close(): Promise<void> {
    this.isClosed = true
    await this.mutex.waitForUnlock()
  }

  /** Returns whether the cached row of `petId` is a tombstone. Queued edits do not count. */
  isPetDeleted(petId: string): boolean {
    return Boolean(this.cache.peekRows('pets', {})?.find(({ id }) => id === petId)?.deleted_at)
  }

  /** Stores a row that the server returned outside a pull. */
  storeRow<Type extends RecordType>(recordType: Type, row: Row<Type>): Promise<void> {
    return this.write(async () => {
      if (this.cursors.getPosition(row.household_id)) await this.putRows({ [recordType]: [row] })
    })
  }

  storeSummary(reference: SummaryReference, summary: Summary): Promise<void> {
    return this.write(async () => {
      if (!this.cursors.getPosition(reference.householdId)) return
      if (reference.petId && this.isPetDeleted(reference.petId)) return
      await this.summaries.putSummary(reference, summary)
    })
  }

  /** Stores a page that was requested with the cursor `since`. Rows are stored before the cursor. */
  storePage(householdId: string, since: string | null, page: Schemas['SyncPage']): Promise<void> {
    return this.write(async () => {
      const position = this.cursors.getPosition(householdId)
      if (position?.cursor !== since) return
      if (page.reset_reason) {
        const wasRestored = position.wasRestored || page.reset_reason === 'restored'
        // The old cursor outlasts the old rows, so an interrupted reset is requested again.
        await this.cursors.updatePosition(householdId, { isComplete: false, wasRestored })
        await this.deleteRows(householdId)
        await this.cursors.updatePosition(householdId, { cursor: null })
      }
      const positionBeforeRows = this.cursors.getPosition(householdId)
      await this.putRows(page.changes)
      // Loading a corrupt partition resets the cursor, and that reset must stand.
      if (this.cursors.getPosition(householdId)?.cursor !== positionBeforeRows?.cursor) return
      const isComplete = Boolean(positionBeforeRows?.isComplete) || !page.has_more
      if (page.cursor === since && isComplete === position.isComplete) return
      await this.cursors.updatePosition(householdId, { cursor: page.cursor, isComplete })
    })
  }

  /** Starts tracking the new households in `householdIds` and erases those missing from it. */
  setHouseholds(householdIds: string[]): Promise<void> {
    return this.write(async () => {
      const knownIds = this.cursors.listHouseholdIds()
      for (const householdId of knownIds.filter((id) => !householdIds.includes(id))) {
        await this.cursors.updatePosition(householdId, INITIAL_POSITION)
        await this.deleteRows(householdId)
        await this.summaries.deleteHousehold(householdId)
        const draftPrefix = getAccountPrefix(this.userId, 'scan_drafts/') + householdId
        await this.storage.multiRemove(await listKeys(this.storage, draftPrefix))
        await this.fileCache.deleteHousehold(householdId)
        await this.cursors.deletePosition(householdId)
      }
      for (const householdId of householdIds.filter((id) => !knownIds.includes(id))) {
        await this.cursors.updatePosition(householdId, INITIAL_POSITION)
      }
    })
  }

  private write(action: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(() => (this.isClosed ? undefined : action()))
  }

  private async putRows(rowsByType: RowsByType): Promise<void> {
    const changes = await this.cache.putRows(rowsByType)
    this.reader.markChanged([...new Set(changes.map((change) => change.recordType))])
    await this.deleteReplacedFiles(changes)
    // A page that is sent again after an interruption has no `changes`, but must still erase.
    for (const pet of rowsByType.pets ?? []) {
      if (pet.deleted_at && this.isPetDeleted(pet.id)) await this.erasePetData(pet)
    }
  }

  /** The pet's rows stay for Undo, after which its files and book are downloaded again. */
  private async erasePetData(pet: PetIdentity): Promise<void> {
    const filter = { householdId: pet.household_id, petId: pet.id }
    const rows: Row[] = []
    for (const recordType of PET_RECORD_TYPES_WITH_FILES) {
      await this.cache.loadRows(recordType, filter)
      rows.push(...(this.cache.peekRows(recordType, filter) ?? []))
    }
    const files = rows
      .flatMap((row) => getFileReference(row) ?? [])
      .filter((file) => !this.outbox.hasUpload(file.key))
    await this.summaries.deleteSummary(getBookReference(pet))
    await this.storage.multiRemove([getScanDraftKey(this.userId, pet)])
    await this.fileCache.deletePetFiles(pet, files)
  }

  private async deleteRows(householdId: string): Promise<void> {
    await this.cache.deleteHousehold(householdId)
    this.reader.markChanged(['all'])
  }

  private async deleteReplacedFiles(changes: RowChange[]): Promise<void> {
    for (const { recordType, previous } of changes) {
      const file = previous && getFileReference(previous)
      if (!file || this.outbox.hasUpload(file.key)) continue
      // Vaccines that were saved together share one sticker, and one partition.
      const isInUse = this.cache
        .listPartitionRows(recordType, previous)
        .some((row) => !row.deleted_at && getFileReference(row)?.key === file.key)
      if (!isInUse) await this.fileCache.deleteFile(file)
    }
  }
}
