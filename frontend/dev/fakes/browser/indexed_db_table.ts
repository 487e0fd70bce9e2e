import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval'

import type { Table } from '../table'

export function createIndexedDbTable<Value>(name: string): Table<Value> {
  const store = createStore(`alpelo-${name}`, name)
  return {
    listKeys: () => keys<string>(store),
    getValues: (requestedKeys) => getMany<Value | undefined>([...requestedKeys], store),
    setEntries: (entries) => setMany(entries, store),
    deleteKeys: (deletedKeys) => delMany([...deletedKeys], store)
  }
}
