import type { UriCodec } from '../fake_files'

/** Like a file URI, a path's object URL stays the same until the path's content changes. */
export function createObjectUrlCodec(): UriCodec {
  const entries = new Map<string, { bytes: Uint8Array; uri: string }>()
  return {
    createUri(path, bytes) {
      const entry = entries.get(path)
      if (entry && indexedDB.cmp(entry.bytes, bytes) === 0) return entry.uri
      const uri = URL.createObjectURL(new Blob([new Uint8Array(bytes)]))
      entries.set(path, { bytes, uri })
      return uri
    },
    readUri: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer())
  }
}
