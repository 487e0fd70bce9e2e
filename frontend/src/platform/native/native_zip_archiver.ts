import { subscribe, zip } from 'react-native-zip-archive'

import type { ZipArchiver } from '../zip_archiver'
import {
  getDocumentDirectory,
  moveToDocuments,
  toSystemPath,
  withTemporaryFile
} from './native_files'

export const nativeZipArchiver: ZipArchiver = {
  createZip: (directoryPath, zipPath, onProgress) =>
    withTemporaryFile(async (temporaryFile) => {
      const subscription = subscribe(({ progress }) => onProgress(progress))
      try {
        await zip(toSystemPath(getDocumentDirectory(directoryPath)), toSystemPath(temporaryFile))
      } finally {
        subscription.remove()
      }
      await moveToDocuments(temporaryFile, zipPath)
    })
}
