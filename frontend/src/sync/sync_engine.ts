import { createStore } from 'zustand/vanilla'

import type { ApiClient } from '@/api/api_client'
import { ApiError } from '@/api/api_error'
import type { RecordType, Row, User } from '@/domain/records'
import type { FileStore } from '@/platform/file_store'
import type { KeyValueStore } from '@/platform/key_value_store'

import { createCoalescedTask } from './coalesced_task'
import { FileCache } from './cache/file_cache'
import { OutboxSender } from './outbox/outbox_sender'
import { RecordWriter } from './outbox/record_writer'
import { Replica } from './cache/replica'
import { SummaryDownloader } from './summary_downloader'

export interface SyncEngineOptions {
  api: ApiClient
  storage: KeyValueStore
  files: FileStore
  userId: string
  createId(): string
  onUserLoaded(user: User): Promise<void>
}

export interface PullStatus {
  /** False until the server has listed the account's households since launch. */
  hasLoadedAccount: boolean
  runningPullCount: number
  /** Rows received since launch, shown as the progress of a first sync. */
  receivedRowCount: number
}

/** Exchanges one account's data with the server. `SyncScheduler` decides when. */
export class SyncEngine {
  readonly status = createStore<PullStatus>(() => ({
    hasLoadedAccount: false,
    runningPullCount: 0,
    receivedRowCount: 0
  }))
  readonly fileCache: FileCache
  readonly replica: Replica
  readonly writer: RecordWriter
  readonly sender: OutboxSender
  readonly summaryDownloader: SummaryDownloader
  /** Reads the user and their household list, and erases households that they have left. */
  readonly refreshAccount = createCoalescedTask(() => this.loadAccount())
  private readonly pullTasks = new Map<string, () => Promise<void>>()
  private isStopped = false

  constructor(private readonly options: SyncEngineOptions) {
    this.fileCache = new FileCache(options)
    this.replica = new Replica(options.storage, this.fileCache, options.userId)
    const { outbox, cache } = this.replica
    this.writer = new RecordWriter({ ...options, outbox, cache, fileCache: this.fileCache })
    this.sender = new OutboxSender({
      api: options.api,
      outbox,
      fileCache: this.fileCache,
      onAccepted: (recordType, row) => this.storeAcceptedRow(recordType, row)
    })
    this.summaryDownloader = new SummaryDownloader(options.api, this.replica)
  }

  /** Refreshes the household list and pulls every household. */
  async pullAll(): Promise<void> {
    await this.refreshAccount()
    await Promise.all(this.replica.cursors.listHouseholdIds().map((id) => this.pullHousehold(id)))
  }

  /** Resolves once the phone has every change that the server had at the time of the call. */
  pullHousehold(householdId: string): Promise<void> {
    const pull =
      this.pullTasks.get(householdId) ?? createCoalescedTask(() => this.pullPages(householdId))
    this.pullTasks.set(householdId, pull)
    return pull()
  }

  async stop(): Promise<void> {
    this.isStopped = true
    this.sender.stop()
    this.fileCache.close()
    await this.replica.close()
  }

  private async storeAcceptedRow(recordType: RecordType, row: Row): Promise<void> {
    await this.replica.storeRow(recordType, row)
    // The phone projects a queued treatment's doses, so the edit stays until the real ones arrive.
    if (recordType === 'treatments') await this.pullHousehold(row.household_id)
  }

  private async loadAccount(): Promise<void> {
    const account = await this.options.api.request('get', '/me')
    if (this.isStopped) return
    await this.options.onUserLoaded(account.user)
    await this.replica.setHouseholds(account.household_ids)
    this.status.setState({ hasLoadedAccount: true })
  }

  private async pullPages(householdId: string): Promise<void> {
    if (!this.replica.cursors.getPosition(householdId)) await this.refreshAccount()
    this.status.setState((status) => ({ runningPullCount: status.runningPullCount + 1 }))
    try {
      let hasMore = true
      while (hasMore && !this.isStopped) hasMore = await this.pullPage(householdId)
    } catch (error) {
      const isAccessLost = error instanceof ApiError && error.status === 404 && error.body !== null
      if (!isAccessLost) throw error
      await this.refreshAccount()
    } finally {
      this.status.setState((status) => ({ runningPullCount: status.runningPullCount - 1 }))
    }
  }

  /** Returns whether another page is needed. */
  private async pullPage(householdId: string): Promise<boolean> {
    const since = this.replica.cursors.getPosition(householdId)?.cursor
    if (since === undefined) return false
    const page = await this.options.api.request('get', '/sync', {
      query: { household_id: householdId, since: since ?? undefined }
    })
    await this.replica.storePage(householdId, since, page)
    const rowCount = Object.values(page.changes).flat().length
    this.status.setState((status) => ({ receivedRowCount: status.receivedRowCount + rowCount }))
    return page.has_more || this.replica.cursors.getPosition(householdId)?.cursor !== page.cursor
  }
}
