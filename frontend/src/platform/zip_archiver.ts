export interface ZipArchiver {
  /**
   * Compresses the contents of `directoryPath` into `zipPath`, replacing an existing archive. Both
   * are `FileStore` paths. `onProgress` receives the completed fraction, from 0 to 1.
   */
  createZip(
    directoryPath: string,
    zipPath: string,
    onProgress: (fraction: number) => void
  ): Promise<void>
}
