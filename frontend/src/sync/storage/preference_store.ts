import { createStore } from 'zustand/vanilla'

import type { KeyValueStore } from '@/platform/key_value_store'
import { throwStorageError } from '@/platform/storage_error'

import { parseStoredJson } from './storage_keys'

/** A small JSON value that stays on this phone. Define each one once, at module scope. */
export interface Preference<Value> {
  name: string
  defaultValue: Value
}

export class PreferenceStore {
  readonly values = createStore<Record<string, unknown>>(() => ({}))

  constructor(
    private readonly storage: KeyValueStore,
    private readonly storageKey: string
  ) {}

  async load(): Promise<void> {
    const text = await this.storage.getItem(this.storageKey)
    this.values.setState(parseStoredJson<Record<string, unknown>>(text) ?? {})
  }

  getValue<Value>(preference: Preference<Value>): Value {
    return (this.values.getState()[preference.name] as Value) ?? preference.defaultValue
  }

  async setValue<Value>(preference: Preference<Value>, value: Value): Promise<void> {
    this.values.setState({ [preference.name]: value })
    const text = JSON.stringify(this.values.getState())
    await this.storage.setItem(this.storageKey, text).catch(throwStorageError)
  }
}
