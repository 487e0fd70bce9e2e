export interface SharedFile {
  /** A `FileStore` path. */
  path: string
  /** The name that the recipient sees, with its extension. It may contain any user text. */
  fileName: string
  contentType: string
}

/** Both methods resolve when the sheet closes, whether or not the user shared anything. */
export interface ShareSheet {
  shareText(text: string): Promise<void>
  shareFile(file: SharedFile): Promise<void>
}
