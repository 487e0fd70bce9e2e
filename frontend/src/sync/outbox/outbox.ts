import { createStore } from 'zustand/vanilla'

import type { KeyValueStore } from '@/platform/key_value_store'
import { throwStorageError } from '@/platform/storage_error'

import type { OutboxEdit } from './outbox_edit'
import { parseStoredJson } from '../storage/storage_keys'

/** The edits that the server has not accepted yet, one storage key each, in send order. */
export class Outbox {
  readonly edits = createStore<OutboxEdit[]>(() => [])
  private nextSequence = 0

  constructor(
    private readonly storage: KeyValueStore,
    private readonly keyPrefix: string
  ) {}

  async load(storedKeys: readonly string[]): Promise<void> {
    const keys = storedKeys.filter((key) => key.startsWith(this.keyPrefix))
    const entries = await this.storage.multiGet(keys)
    this.nextSequence = Math.max(-1, ...keys.map((key) => Number(key.split('/').pop()))) + 1
    this.publish(entries.flatMap(([, text]) => parseStoredJson<OutboxEdit>(text) ?? []))
  }

  listEdits(): OutboxEdit[] {
    return this.edits.getState()
  }

  hasUpload(fileKey: string): boolean {
    return this.listEdits().some((edit) => edit.uploads.some(({ key }) => key === fileKey))
  }

  /** Stores the edits in one write, so that either all of them or none are queued. */
  async append(
    edits: Omit<OutboxEdit, 'sequence'>[],
    supersededEdits: OutboxEdit[] = []
  ): Promise<void> {
    const sequencedEdits = edits.map((edit) => ({ ...edit, sequence: this.nextSequence++ }))
    await this.put(sequencedEdits, supersededEdits)
  }

  /**
   * Stores each edit at its `sequence`, replacing the edit that is there. The same write blanks
   * `supersededEdits`, so that a restart finds either the old edits or the new ones.
   */
  async put(edits: OutboxEdit[], supersededEdits: OutboxEdit[] = []): Promise<void> {
    if (edits.length === 0) return
    await this.storage
      .multiSet([
        ...edits.map((edit): [string, string] => [this.getKey(edit), JSON.stringify(edit)]),
        ...supersededEdits.map((edit): [string, string] => [this.getKey(edit), 'null'])
      ])
      .catch(throwStorageError)
    this.publish([...this.listOtherEdits([...edits, ...supersededEdits]), ...edits])
    await this.remove(supersededEdits)
  }

  async remove(edits: OutboxEdit[]): Promise<void> {
    if (edits.length === 0) return
    await this.storage.multiRemove(edits.map((edit) => this.getKey(edit)))
    this.publish(this.listOtherEdits(edits))
  }

  private listOtherEdits(edits: OutboxEdit[]): OutboxEdit[] {
    const sequences = new Set(edits.map((edit) => edit.sequence))
    return this.listEdits().filter((edit) => !sequences.has(edit.sequence))
  }

  private publish(edits: OutboxEdit[]): void {
    this.edits.setState(
      edits.sort((first, second) => first.sequence - second.sequence),
      true
    )
  }

  private getKey(edit: OutboxEdit): string {
    return `${this.keyPrefix}${edit.sequence}`
  }
}
