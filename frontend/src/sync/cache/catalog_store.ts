import { createStore } from 'zustand/vanilla'

import type { ApiClient } from '@/api/api_client'
import type { Catalog } from '@/domain/records'
import type { KeyValueStore } from '@/platform/key_value_store'
import { throwStorageError } from '@/platform/storage_error'

import { createCoalescedTask } from '../coalesced_task'
import { CATALOG_KEY, parseStoredJson } from '../storage/storage_keys'

interface StoredCatalog {
  catalog: Catalog | null
  etag: string | null
}

/** The server's vaccine schedule, plans and stamps, kept for offline use. */
export class CatalogStore {
  readonly state = createStore<StoredCatalog>(() => ({ catalog: null, etag: null }))
  readonly refresh = createCoalescedTask(() => this.download())

  constructor(
    private readonly api: ApiClient,
    private readonly storage: KeyValueStore
  ) {}

  async load(): Promise<void> {
    const stored = parseStoredJson<StoredCatalog>(await this.storage.getItem(CATALOG_KEY))
    if (stored) this.state.setState(stored)
  }

  private async download(): Promise<void> {
    const { etag } = this.state.getState()
    const headers = etag ? { 'If-None-Match': etag } : {}
    const response = await this.api.send({ method: 'get', url: '/catalog', headers })
    if (response.status === 304) return
    const stored = {
      catalog: response.data as Catalog,
      etag: (response.headers.etag as string | undefined) ?? null
    }
    this.state.setState(stored)
    await this.storage.setItem(CATALOG_KEY, JSON.stringify(stored)).catch(throwStorageError)
  }
}
