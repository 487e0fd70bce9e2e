import { randomUUID } from 'node:crypto'

import { expect } from '@playwright/test'

import { ApiClient } from '@/api/api_client'
import { isNetworkError } from '@/api/api_error'
import type { Schemas } from '@/domain/records'
import type { KeyValueStore } from '@/platform/key_value_store'
import type { OutboxEdit } from '@/sync/outbox/outbox_edit'
import type { UndoAction } from '@/sync/outbox/record_writer'
import { SyncEngine } from '@/sync/sync_engine'

import { createHeadlessDevice } from '../../fakes/headless_device'
import type { LossyProxy } from './lossy_proxy'
import type { ReferenceModel } from './reference_model'

/** The app's sync engine on a fake device. Its storage outlasts restarts and crashes. */
export class SimulatedPhone {
  readonly api: ApiClient
  engine!: SyncEngine
  /** The Undo of the latest deletion, while its snackbar would be showing. */
  undoDeletion: UndoAction | null = null
  crashCount = 0
  private readonly device = createHeadlessDevice()
  private remainingWriteCount = Infinity

  constructor(
    readonly session: Schemas['SessionTokens'],
    readonly proxy: LossyProxy,
    private readonly model: ReferenceModel
  ) {
    this.api = new ApiClient({
      apiUrl: proxy.url,
      appVersion: '1.0.0',
      getLanguage: () => 'en',
      getTokens: () => session,
      onTokensRefreshed: async () => undefined,
      onSessionExpired: async () => undefined,
      onAccountDeleted: async () => undefined,
      onReachabilityChange: () => undefined,
      onAppOutdated: () => undefined
    })
  }

  listEdits(): OutboxEdit[] {
    return this.engine.replica.outbox.listEdits()
  }

  async restart(): Promise<void> {
    this.remainingWriteCount = Infinity
    this.undoDeletion = null
    this.engine = new SyncEngine({
      api: this.api,
      storage: this.createCrashingStorage(),
      files: this.device.files,
      userId: this.session.user.id,
      createId: randomUUID,
      onUserLoaded: async () => undefined
    })
    await this.engine.replica.load()
  }

  /**
   * Sends and pulls at once, as the scheduler does, and checks that only accepted edits left the
   * outbox. The app crashes and restarts if it tries more than `writeLimit` storage writes.
   */
  async sync(writeLimit = Infinity): Promise<void> {
    const queuedKeys = this.listEdits().map((edit) => edit.idempotencyKey)
    this.remainingWriteCount = writeLimit
    const { engine } = this
    const results = await Promise.allSettled([
      engine.sender.sendReadyEdits(),
      engine.sender.uploadFiles(),
      engine.pullAll()
    ])
    if (this.remainingWriteCount < 0) {
      this.crashCount++
      await this.restart()
    } else {
      this.remainingWriteCount = Infinity
      for (const result of results) {
        if (result.status === 'rejected' && !isNetworkError(result.reason)) throw result.reason
      }
    }

    const remainingKeys = this.listEdits().map((edit) => edit.idempotencyKey)
    const lostKeys = queuedKeys.filter(
      (key) => !remainingKeys.includes(key) && !this.model.acceptedKeys.has(key)
    )
    expect(lostKeys, 'edits that left the outbox without being accepted').toEqual([])
  }

  private createCrashingStorage(): KeyValueStore {
    const { storage } = this.device
    const countWrite = async (write: () => Promise<void>) => {
      if (--this.remainingWriteCount < 0) throw new Error('The app was killed')
      await write()
    }
    return {
      ...storage,
      setItem: (key, value) => countWrite(() => storage.setItem(key, value)),
      multiSet: (entries) => countWrite(() => storage.multiSet(entries)),
      multiRemove: (keys) => countWrite(() => storage.multiRemove(keys))
    }
  }
}
