import type { RecordType, Row, Schemas } from '@/domain/records'
import type { KeyValueStore } from '@/platform/key_value_store'
import { throwStorageError } from '@/platform/storage_error'

import {
  formatPartition,
  getPartition,
  matchesFilter,
  parsePartition,
  type Partition,
  type RecordFilter
} from './partition'
import { parseStoredJson } from '../storage/storage_keys'

export type RowsByType = Schemas['SyncPage']['changes']

export interface RowChange {
  recordType: RecordType
  previous: Row | undefined
  current: Row
}

/**
 * The server's rows, tombstones included, stored in small partitions and loaded on demand.
 * Callers serialize `putRows` and `deleteHousehold`; reads can run at any time.
 */
export class RecordCache {
  private readonly partitionsByType = new Map<RecordType, Map<string, Partition>>()
  private readonly loadedRows = new Map<string, Row[]>()
  private readonly runningReads = new Map<string, Promise<void>>()

  constructor(
    private readonly storage: KeyValueStore,
    private readonly keyPrefix: string,
    private readonly onCorruptPartition: (householdId: string) => Promise<void>
  ) {}

  indexKeys(storedKeys: readonly string[]): void {
    for (const key of storedKeys) {
      if (key.startsWith(this.keyPrefix)) this.addToIndex(key)
    }
  }

  async loadRows(recordType: RecordType, filter: RecordFilter): Promise<void> {
    await this.loadKeys(this.findKeys(recordType, filter))
  }

  /** Returns the matching rows, or undefined until `loadRows` has read their partitions. */
  peekRows(recordType: RecordType, filter: RecordFilter): Row[] | undefined {
    const keys = this.findKeys(recordType, filter)
    if (keys.some((key) => !this.loadedRows.has(key))) return undefined
    return keys.flatMap((key) => this.loadedRows.get(key) ?? [])
  }

  /** Returns the loaded rows that are stored under the same key as `row`. */
  listPartitionRows(recordType: RecordType, row: Row): Row[] {
    return this.loadedRows.get(this.getKey(recordType, row)) ?? []
  }

  /** Stores the rows that are newer than their cached version, and returns those. */
  async putRows(rowsByType: RowsByType): Promise<RowChange[]> {
    const incomingRows = this.groupByKey(rowsByType)
    await this.loadKeys([...incomingRows.keys()])

    const changes: RowChange[] = []
    const changedPartitions = new Map<string, Row[]>()
    for (const [key, rows] of incomingRows) {
      const { recordType } = this.parseKey(key)
      const rowsById = new Map(this.loadedRows.get(key)?.map((row) => [row.id, row]))
      const changeCount = changes.length
      for (const current of rows) {
        const previous = rowsById.get(current.id)
        if (previous && previous.version >= current.version) continue
        rowsById.set(current.id, current)
        changes.push({ recordType, previous, current })
      }
      if (changes.length > changeCount) changedPartitions.set(key, [...rowsById.values()])
    }
    if (changes.length > 0) await this.storePartitions(changedPartitions)
    return changes
  }

  async deleteHousehold(householdId: string): Promise<void> {
    const keys = [...this.partitionsByType.keys()].flatMap((recordType) =>
      this.findKeys(recordType, { householdId })
    )
    await this.storage.multiRemove(keys)
    for (const key of keys) {
      this.partitionsByType.get(this.parseKey(key).recordType)?.delete(key)
      this.loadedRows.delete(key)
    }
  }

  private async storePartitions(rowsByKey: Map<string, Row[]>): Promise<void> {
    await this.storage
      .multiSet([...rowsByKey].map(([key, rows]) => [key, JSON.stringify(rows)]))
      .catch(throwStorageError)
    for (const [key, rows] of rowsByKey) {
      this.addToIndex(key)
      this.loadedRows.set(key, rows)
    }
  }

  /** Callers that need the same partition at the same time, as Home's cards do, share one read. */
  private async loadKeys(keys: string[]): Promise<void> {
    const unloadedKeys = keys.filter((key) => this.isIndexed(key) && !this.loadedRows.has(key))
    const unreadKeys = unloadedKeys.filter((key) => !this.runningReads.has(key))
    if (unreadKeys.length > 0) {
      const read = this.readPartitions(unreadKeys).finally(() =>
        unreadKeys.forEach((key) => this.runningReads.delete(key))
      )
      for (const key of unreadKeys) this.runningReads.set(key, read)
    }
    await Promise.all(new Set(unloadedKeys.map((key) => this.runningReads.get(key))))
  }

  private async readPartitions(keys: string[]): Promise<void> {
    for (const [key, text] of await this.storage.multiGet(keys)) {
      // A write or a deletion may have replaced the partition while it was being read.
      if (this.loadedRows.has(key) || !this.isIndexed(key)) continue
      const rows = parseStoredJson<Row[]>(text)
      this.loadedRows.set(key, rows ?? [])
      if (!rows) await this.onCorruptPartition(this.parseKey(key).householdId)
    }
  }

  private groupByKey(rowsByType: RowsByType): Map<string, Row[]> {
    const rowsByKey = new Map<string, Row[]>()
    for (const [recordType, rows] of Object.entries(rowsByType) as [RecordType, Row[]][]) {
      for (const row of rows) {
        const key = this.getKey(recordType, row)
        const group = rowsByKey.get(key) ?? []
        group.push(row)
        rowsByKey.set(key, group)
      }
    }
    return rowsByKey
  }

  private findKeys(recordType: RecordType, filter: RecordFilter): string[] {
    const keys: string[] = []
    this.partitionsByType.get(recordType)?.forEach((partition, key) => {
      if (matchesFilter(partition, filter)) keys.push(key)
    })
    return keys
  }

  private addToIndex(key: string): void {
    const partition = this.parseKey(key)
    const partitions = this.partitionsByType.get(partition.recordType) ?? new Map()
    this.partitionsByType.set(partition.recordType, partitions.set(key, partition))
  }

  private isIndexed(key: string): boolean {
    return this.partitionsByType.get(this.parseKey(key).recordType)?.has(key) ?? false
  }

  private getKey(recordType: RecordType, row: Row): string {
    return this.keyPrefix + formatPartition(getPartition(recordType, row))
  }

  private parseKey(key: string): Partition {
    return parsePartition(key.slice(this.keyPrefix.length))
  }
}
