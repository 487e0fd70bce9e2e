/** A write to the phone's storage failed, which in practice means that the storage is full. */
export class StorageError extends Error {
  constructor(cause: unknown) {
    super('Writing to the device storage failed', { cause })
    this.name = 'StorageError'
  }
}

export function throwStorageError(cause: unknown): never {
  throw new StorageError(cause)
}
