import type { PetIdentity } from '@/domain/records'
import type { KeyValueStore } from '@/platform/key_value_store'

/** Part of every key. A release that changes a stored format raises it and migrates old keys. */
const FORMAT_VERSION = 'v1'

export const CATALOG_KEY = `${FORMAT_VERSION}/catalog`
export const DEVICE_PREFERENCES_KEY = `${FORMAT_VERSION}/preferences`

export type AccountSection =
  'rows/' | 'cursors/' | 'outbox/' | 'summaries/' | 'scan_drafts/' | 'preferences'

export function getAccountPrefix(userId: string, section: AccountSection | '' = ''): string {
  return `${FORMAT_VERSION}/accounts/${userId}/${section}`
}

export function getScanDraftKey(userId: string, pet: PetIdentity): string {
  return `${getAccountPrefix(userId, 'scan_drafts/')}${pet.household_id}/${pet.id}`
}

export async function listKeys(storage: KeyValueStore, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix))
}

/** Returns null for missing or corrupt `text`. */
export function parseStoredJson<Value>(text: string | null): Value | null {
  try {
    return JSON.parse(text ?? 'null') as Value | null
  } catch {
    return null
  }
}
