import { Mutex } from 'async-mutex'

import type { KeyValueStore } from '../key_value_store'

/** In UTF-16 code units. Each takes at most 3 bytes of UTF-8, so a chunk is at most 1.5 MB. */
export const MAXIMUM_CHUNK_LENGTH = 500_000

/** The key of a split value holds this prefix followed by the number of chunks. */
const HEADER_PREFIX = 'chunks:'
const CHUNK_KEY_SEPARATOR = '#chunk/'

type Entry = [key: string, value: string]

/**
 * Splits a large value across several keys of `store`, whose `multiSet` and `multiRemove` must each
 * be one transaction. Any other value is stored as it is, and read with one call.
 */
export class ChunkedStore implements KeyValueStore {
  /** Serializes the writes, and the reads that take more than one call. */
  private readonly mutex = new Mutex()
  /** Includes every stored chunk key. Null until the first write. */
  private chunkKeys: Set<string> | null = null

  constructor(private readonly store: KeyValueStore) {}

  async getAllKeys(): Promise<string[]> {
    const keys = await this.mutex.runExclusive(() => this.store.getAllKeys())
    return keys.filter((key) => !isChunkKey(key))
  }

  async getItem(key: string): Promise<string | null> {
    const value = await this.store.getItem(key)
    return isHeader(value) ? this.readSplitValue(key) : value
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    const entries: [string, string | null][] = []
    for (const [key, value] of await this.store.multiGet(keys)) {
      entries.push([key, isHeader(value) ? await this.readSplitValue(key) : value])
    }
    return entries
  }

  setItem(key: string, value: string): Promise<void> {
    return this.multiSet([[key, value]])
  }

  multiSet(entries: Entry[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const storedEntries = entries.flatMap(splitEntry)
      const newChunkKeys = storedEntries.map(([key]) => key).filter(isChunkKey)
      const oldChunkKeys = await this.listChunkKeys(entries.map(([key]) => key))
      newChunkKeys.forEach((key) => this.chunkKeys?.add(key))
      await this.store.multiSet(storedEntries)
      // No header counts these any more, so an interruption here leaves every value intact.
      await this.removeKeys(oldChunkKeys.filter((key) => !newChunkKeys.includes(key)))
    })
  }

  multiRemove(keys: readonly string[]): Promise<void> {
    return this.mutex.runExclusive(async () =>
      this.removeKeys([...keys, ...(await this.listChunkKeys(keys))])
    )
  }

  /** Returns null when a chunk is missing. */
  private readSplitValue(key: string): Promise<string | null> {
    return this.mutex.runExclusive(async () => {
      // A write may have replaced the header since the caller read it.
      const value = await this.store.getItem(key)
      if (!isHeader(value)) return value
      const chunkCount = Number(value.slice(HEADER_PREFIX.length))
      const keys = Array.from({ length: chunkCount }, (_, index) => getChunkKey(key, index))
      const chunks = (await this.store.multiGet(keys)).map(([, chunk]) => chunk)
      return chunks.every((chunk) => typeof chunk === 'string') ? chunks.join('') : null
    })
  }

  private async listChunkKeys(keys: readonly string[]): Promise<string[]> {
    this.chunkKeys ??= new Set((await this.store.getAllKeys()).filter(isChunkKey))
    return [...this.chunkKeys].filter((chunkKey) =>
      keys.includes(chunkKey.slice(0, chunkKey.lastIndexOf(CHUNK_KEY_SEPARATOR)))
    )
  }

  private async removeKeys(keys: string[]): Promise<void> {
    if (keys.length === 0) return
    await this.store.multiRemove(keys)
    keys.forEach((key) => this.chunkKeys?.delete(key))
  }
}

function isHeader(value: string | null): value is `${typeof HEADER_PREFIX}${string}` {
  return value?.startsWith(HEADER_PREFIX) ?? false
}

function isChunkKey(key: string): boolean {
  return key.includes(CHUNK_KEY_SEPARATOR)
}

function getChunkKey(key: string, index: number): string {
  return `${key}${CHUNK_KEY_SEPARATOR}${index}`
}

/** A value that looks like a header is stored as a chunk too, so that it reads back unchanged. */
function splitEntry([key, value]: Entry): Entry[] {
  if (value.length <= MAXIMUM_CHUNK_LENGTH && !isHeader(value)) return [[key, value]]
  const chunks = splitText(value)
  return [
    [key, `${HEADER_PREFIX}${chunks.length}`],
    ...chunks.map((chunk, index): Entry => [getChunkKey(key, index), chunk])
  ]
}

function splitText(text: string): string[] {
  const chunks: string[] = []
  for (let startIndex = 0; startIndex < text.length;) {
    let endIndex = startIndex + MAXIMUM_CHUNK_LENGTH
    // Half of a surrogate pair has no UTF-8 encoding.
    if (/[\udc00-\udfff]/.test(text.charAt(endIndex))) endIndex -= 1
    chunks.push(text.slice(startIndex, endIndex))
    startIndex = endIndex
  }
  return chunks
}
