import type { KeyValueStore } from '@/platform/key_value_store'
import type { SecretStore } from '@/platform/secret_store'

import { getValue, type Table } from './table'

export function createFakeStorage(table: Table<string>): KeyValueStore {
  return {
    getAllKeys: () => table.listKeys(),
    getItem: (key) => getValue(table, key),
    setItem: (key, value) => table.setEntries([[key, value]]),
    async multiGet(keys) {
      const values = await table.getValues(keys)
      return keys.map((key, index) => [key, values[index] ?? null])
    },
    multiSet: (entries) => table.setEntries(entries),
    multiRemove: (keys) => table.deleteKeys(keys)
  }
}

/** expo-secure-store refuses other keys, so the stand-in does too. */
function validateSecretKey(key: string): string {
  if (!/^[\w.-]+$/.test(key)) {
    throw new Error(`Secret key "${key}" may contain only letters, digits, ".", "-" and "_"`)
  }
  return key
}

export function createFakeSecrets(table: Table<string>): SecretStore {
  return {
    getSecret: async (key) => getValue(table, validateSecretKey(key)),
    setSecret: async (key, value) => table.setEntries([[validateSecretKey(key), value]]),
    deleteSecret: async (key) => table.deleteKeys([validateSecretKey(key)])
  }
}
