import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Share } from 'react-native'

import type { ShareSheet } from '../share_sheet'
import { getDocumentFile, nativeFiles, SHARE_DIRECTORY_NAME } from './native_files'

/** File names are limited to 255 bytes, and a character takes up to 4. */
const MAXIMUM_BASE_NAME_LENGTH = 60

function sanitizeFileName(fileName: string): string {
  const extension = /\.[a-z\d]{1,5}$/i.exec(fileName)?.[0] ?? ''
  const baseName = fileName
    .slice(0, fileName.length - extension.length)
    .replace(/[\x00-\x20/\\:*?"<>|%#^[\]{}`]+/g, ' ')
    .replace(/^[. ]+/, '')
  const shortName = [...baseName].slice(0, MAXIMUM_BASE_NAME_LENGTH).join('').trim()
  return (shortName || 'AlPelo') + extension
}

export const nativeShareSheet: ShareSheet = {
  async shareText(text) {
    await Share.share({ message: text })
  },

  async shareFile({ path, fileName, contentType }) {
    // The receiving app can read the copy after the sheet closes, so it stays until the next share.
    await nativeFiles.deleteSharedCopy()
    const directory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME)
    directory.create()
    const copy = new File(directory, sanitizeFileName(fileName))
    await getDocumentFile(path).copy(copy)
    await shareAsync(copy.uri, { mimeType: contentType })
  }
}
