import { createStore } from 'zustand/vanilla'

import type { KeyValueStore } from '@/platform/key_value_store'
import { throwStorageError } from '@/platform/storage_error'

import { parseStoredJson } from '../storage/storage_keys'

export interface SyncPosition {
  cursor: string | null
  /** False until a pull has reached its last page, and again after a reset. */
  isComplete: boolean
  /** True from a server restore until the user dismisses the warning. */
  wasRestored: boolean
}

export const INITIAL_POSITION: SyncPosition = {
  cursor: null,
  isComplete: false,
  wasRestored: false
}

/** The sync position of each of the account's households, by household id. */
export class CursorStore {
  readonly positions = createStore<Record<string, SyncPosition>>(() => ({}))

  constructor(
    private readonly storage: KeyValueStore,
    private readonly keyPrefix: string
  ) {}

  async load(storedKeys: readonly string[]): Promise<void> {
    const keys = storedKeys.filter((key) => key.startsWith(this.keyPrefix))
    for (const [key, text] of await this.storage.multiGet(keys)) {
      const position = parseStoredJson<SyncPosition>(text) ?? INITIAL_POSITION
      this.positions.setState({ [key.slice(this.keyPrefix.length)]: position })
    }
  }

  listHouseholdIds(): string[] {
    return Object.keys(this.positions.getState())
  }

  getPosition(householdId: string): SyncPosition | undefined {
    return this.positions.getState()[householdId]
  }

  async updatePosition(householdId: string, changes: Partial<SyncPosition>): Promise<void> {
    const position = { ...INITIAL_POSITION, ...this.getPosition(householdId), ...changes }
    this.positions.setState({ [householdId]: position })
    await this.storage
      .setItem(this.keyPrefix + householdId, JSON.stringify(position))
      .catch(throwStorageError)
  }

  async deletePosition(householdId: string): Promise<void> {
    await this.storage.multiRemove([this.keyPrefix + householdId])
    const { [householdId]: _deleted, ...remaining } = this.positions.getState()
    this.positions.setState(remaining, true)
  }
}
