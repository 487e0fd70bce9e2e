export interface TransferRequest {
  url: string
  headers: Record<string, string>
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void
}

export interface UploadRequest extends TransferRequest {
  contentType: string
  /** Multipart fields sent beside the `file` part. */
  fields: Record<string, string>
}

export interface TransferResponse {
  status: number
  /** The response text; empty for a successful download. */
  body: string
}

/**
 * The app's persistent files. Every `path` is relative to the document directory, because the
 * absolute container path changes between iOS app updates. Writes create parent directories.
 */
export interface FileStore {
  /** Returns a URI that image and PDF views can load, or null when `path` does not exist. */
  getUri(path: string): Promise<string | null>
  /** Reads a URI returned by `getUri`, a picker, the camera or the image editor. */
  readBytes(uri: string): Promise<Uint8Array>
  writeBytes(path: string, bytes: Uint8Array): Promise<void>
  writeText(path: string, text: string): Promise<void>
  copyFromUri(sourceUri: string, path: string): Promise<void>
  /** Deletes a file or a directory with its contents; does nothing when `path` does not exist. */
  deletePath(path: string): Promise<void>
  /** Deletes the copies that the camera, the pickers, the image editor and sharing leave. */
  deleteTemporaryFiles(): Promise<void>
  /** Deletes only the copy that sharing leaves, which no open form can be using. */
  deleteSharedCopy(): Promise<void>
  /** Sends a multipart POST. Rejects only when no HTTP response arrives. */
  upload(path: string, request: UploadRequest): Promise<TransferResponse>
  /**
   * Creates `path` only for a complete 200 response. Rejects with `StorageError` when the response
   * cannot be written, and with another error when it does not arrive.
   */
  download(path: string, request: TransferRequest): Promise<TransferResponse>
}
