import type { KeyValueStore } from '@/platform/key_value_store'
import { ChunkedStore, MAXIMUM_CHUNK_LENGTH } from '@/platform/native/chunked_store'

import { createFakeStorage } from '../../dev/fakes/fake_storage'
import { createMemoryTable } from '../../dev/fakes/table'

const CURSOR_WINDOW_BYTES = 2 * 1024 * 1024
const LARGE_VALUE = 'abc'.repeat(1_000_000)

/** Like AsyncStorage on Android, it stores UTF-8 and accepts a value that it cannot read back. */
function createAndroidStorage(): KeyValueStore {
  const table = createMemoryTable<string>()
  return createFakeStorage({
    ...table,
    setEntries: (entries) =>
      table.setEntries(entries.map(([key, value]) => [key, Buffer.from(value).toString()])),
    async getValues(keys) {
      const values = await table.getValues(keys)
      if (values.some((value) => Buffer.byteLength(value ?? '') > CURSOR_WINDOW_BYTES)) {
        throw new Error('Row too big to fit into CursorWindow')
      }
      return values
    }
  })
}

let storage: KeyValueStore
let store: ChunkedStore

beforeEach(() => {
  storage = createAndroidStorage()
  store = new ChunkedStore(storage)
})

// Large values are compared with ===, because Jest's diff of two of them takes minutes.
test.each([
  ['3 MB of ASCII', LARGE_VALUE],
  ['fewer than 2 million characters but 3 MB of UTF-8', '€'.repeat(1_000_000)],
  ['a surrogate pair at the chunk limit', `${'a'.repeat(MAXIMUM_CHUNK_LENGTH - 1)}🐶b`],
  ['the text of a header', 'chunks:2']
])('a value with %s reads back after a restart', async (_name, value) => {
  await store.setItem('key', value)

  expect((await new ChunkedStore(storage).getItem('key')) === value).toBe(true)
})

test('multiGet returns large, small and missing values in the order of their keys', async () => {
  await store.multiSet([
    ['small', '[]'],
    ['large', LARGE_VALUE]
  ])

  const entries = await store.multiGet(['large', 'missing', 'small'])

  expect(entries.map(([key, value]) => [key, value?.length])).toEqual([
    ['large', LARGE_VALUE.length],
    ['missing', undefined],
    ['small', 2]
  ])
})

test('a small value is stored as it is', async () => {
  await store.setItem('key', '[]')

  expect(await storage.multiGet(await storage.getAllKeys())).toEqual([['key', '[]']])
})

test('an unsplit value is read with one call', async () => {
  await storage.setItem('key', '[]')
  const spies = (['getAllKeys', 'getItem', 'multiGet'] as const).map((name) =>
    jest.spyOn(storage, name)
  )

  expect(await store.multiGet(['key'])).toEqual([['key', '[]']])
  expect(spies.flatMap((spy) => spy.mock.calls)).toHaveLength(1)
})

test('getAllKeys lists no chunk', async () => {
  await store.setItem('key', LARGE_VALUE)

  expect(await store.getAllKeys()).toEqual(['key'])
})

test('removing a large value after a restart removes its chunks', async () => {
  await store.setItem('key', LARGE_VALUE)

  await new ChunkedStore(storage).multiRemove(['key'])

  expect(await storage.getAllKeys()).toEqual([])
})

test('replacing a large value with a small one removes its chunks', async () => {
  await store.setItem('key', LARGE_VALUE)

  await store.setItem('key', '[]')

  expect(await storage.getAllKeys()).toEqual(['key'])
})

test('a failed write keeps the old value', async () => {
  await store.setItem('key', LARGE_VALUE)
  jest.spyOn(storage, 'multiSet').mockRejectedValueOnce(new Error('SQLITE_FULL'))

  await expect(store.setItem('key', '[]')).rejects.toThrow('SQLITE_FULL')

  expect((await store.getItem('key')) === LARGE_VALUE).toBe(true)
})

test('the last of two concurrent writes is stored whole', async () => {
  await store.setItem('key', LARGE_VALUE)

  await Promise.all([store.setItem('key', '[]'), store.setItem('key', LARGE_VALUE)])

  expect((await store.getItem('key')) === LARGE_VALUE).toBe(true)
})

test('a read during a write returns a whole value', async () => {
  const longerValue = 'x'.repeat(4_000_000)
  await store.setItem('key', LARGE_VALUE)

  const [value] = await Promise.all([store.getItem('key'), store.setItem('key', longerValue)])

  expect(value === LARGE_VALUE || value === longerValue).toBe(true)
})

test('a value with a missing chunk reads as missing', async () => {
  await store.setItem('key', LARGE_VALUE)

  await storage.multiRemove(['key#chunk/1'])

  expect(await store.getItem('key')).toBeNull()
})
