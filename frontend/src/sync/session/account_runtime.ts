import { QueryClient } from '@tanstack/react-query'

import type { ApiClient } from '@/api/api_client'
import type { User } from '@/domain/records'
import type { DeviceServices } from '@/platform/device_services'

import type { CatalogStore } from '../cache/catalog_store'
import { getAccountDirectory } from '../cache/file_cache'
import { ReminderUpdater } from '../reminders/reminder_updater'
import { PreferenceStore } from '../storage/preference_store'
import { ScanDraftStore } from '../storage/scan_draft_store'
import { getAccountPrefix, listKeys } from '../storage/storage_keys'
import { SyncEngine } from '../sync_engine'
import { SyncScheduler } from '../sync_scheduler'
import { createId } from './create_id'

export type RuntimeDevice = Pick<DeviceServices, 'storage' | 'secrets' | 'files' | 'notifications'>

interface AccountRuntimeOptions {
  device: RuntimeDevice
  api: ApiClient
  catalog: CatalogStore
  userId: string
  getAccessToken(): string | undefined
  onUserLoaded(user: User): Promise<void>
}

/** Everything that exists only while one account is signed in. */
export class AccountRuntime {
  readonly engine: SyncEngine
  readonly scheduler: SyncScheduler
  readonly preferences: PreferenceStore
  readonly scanDrafts: ScanDraftStore
  readonly reminders: ReminderUpdater
  /** Connectivity and retries belong to the API client and the scheduler, not to react-query. */
  readonly queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 }
    }
  })

  constructor(private readonly options: AccountRuntimeOptions) {
    const { storage, files, notifications } = options.device
    this.engine = new SyncEngine({ ...options, storage, files, createId })
    this.scheduler = new SyncScheduler({ ...options, engine: this.engine })
    this.preferences = new PreferenceStore(storage, getAccountPrefix(options.userId, 'preferences'))
    const { replica } = this.engine
    this.scanDrafts = new ScanDraftStore({ ...options, storage, files, replica, createId })
    this.reminders = new ReminderUpdater({
      ...options,
      notifications,
      engine: this.engine,
      preferences: this.preferences
    })
  }

  async load(): Promise<void> {
    await Promise.all([this.engine.replica.load(), this.preferences.load()])
  }

  async stop(): Promise<void> {
    this.scheduler.pause()
    this.reminders.stop()
    this.scanDrafts.close()
    await this.engine.stop()
  }

  /** Removes the account's records, outbox, files and reminders from this phone. Call `stop` first. */
  async erase(): Promise<void> {
    const { userId, device } = this.options
    await device.notifications.cancel(await device.notifications.listScheduledIds())
    await device.storage.multiRemove(await listKeys(device.storage, getAccountPrefix(userId)))
    await device.files.deletePath(getAccountDirectory(userId))
    await device.files.deleteTemporaryFiles()
  }
}
