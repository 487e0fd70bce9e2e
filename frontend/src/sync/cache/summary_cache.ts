import { createStore } from 'zustand/vanilla'

import type { PetIdentity } from '@/domain/records'
import type { KeyValueStore } from '@/platform/key_value_store'

import { listKeys, parseStoredJson } from '../storage/storage_keys'

/** The first element of every summary's query key. */
export const SUMMARY_KEY = 'summary'

/** Names a body that the server derives from a household's rows, such as its expense totals. */
export interface SummaryReference {
  householdId: string
  /** The API path, with its leading slash. */
  path: string
  /** Set for a summary of one pet, which is deleted with that pet. */
  petId?: string
}

export interface Summary {
  etag: string
  body: unknown
}

export function getBookReference(pet: PetIdentity): SummaryReference {
  return { householdId: pet.household_id, path: `/pets/${pet.id}/book`, petId: pet.id }
}

export function getSummaryName({ householdId, path }: SummaryReference): string {
  return householdId + path
}

/** The last downloaded copy of each summary, kept for offline use. */
export class SummaryCache {
  /** The summaries that are in memory, by name. Null for one that the phone does not have. */
  readonly summaries = createStore<Record<string, Summary | null | undefined>>(() => ({}))

  constructor(
    private readonly storage: KeyValueStore,
    private readonly keyPrefix: string
  ) {}

  getSummary(reference: SummaryReference): Summary | null | undefined {
    return this.summaries.getState()[getSummaryName(reference)]
  }

  async loadSummary(reference: SummaryReference): Promise<void> {
    if (this.getSummary(reference) !== undefined) return
    const name = getSummaryName(reference)
    const text = await this.storage.getItem(this.keyPrefix + name)
    this.summaries.setState({ [name]: parseStoredJson<Summary>(text) })
  }

  async putSummary(reference: SummaryReference, summary: Summary): Promise<void> {
    const name = getSummaryName(reference)
    this.summaries.setState({ [name]: summary })
    // With full storage the summary is still shown, and the next launch downloads it again.
    await this.storage.setItem(this.keyPrefix + name, JSON.stringify(summary)).catch(() => {})
  }

  async deleteSummary(reference: SummaryReference): Promise<void> {
    const name = getSummaryName(reference)
    this.summaries.setState({ [name]: null })
    await this.storage.multiRemove([this.keyPrefix + name])
  }

  async deleteHousehold(householdId: string): Promise<void> {
    const entries = Object.entries(this.summaries.getState())
    const remainingEntries = entries.filter(([name]) => !name.startsWith(householdId))
    this.summaries.setState(Object.fromEntries(remainingEntries), true)
    await this.storage.multiRemove(await listKeys(this.storage, this.keyPrefix + householdId))
  }
}
