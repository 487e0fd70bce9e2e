import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useStore } from 'zustand'

import type { FileReference } from '../cache/file_cache'
import { useAccount } from './use_account'

/** Returns a local URI for `file`. The first use downloads it; later ones work offline. */
export function useFileUri(file: FileReference | null): UseQueryResult<string> {
  const { fileCache } = useAccount().engine
  return useQuery({
    queryKey: ['file', file?.key],
    queryFn: file ? () => fileCache.openFile(file) : skipToken
  })
}

/** Returns the completed fraction of the file's upload or download while one is running. */
export function useFileProgress(fileKey: string): number | undefined {
  return useStore(useAccount().engine.fileCache.progress, (progress) => progress[fileKey])
}

/** Returns whether the phone has `file`, or undefined until that is known. */
export function useIsFileStored(file: FileReference): boolean | undefined {
  const { fileCache } = useAccount().engine
  const isTransferring = useFileProgress(file.key) !== undefined
  return useQuery({
    // The end of a download changes the key, which repeats the check.
    queryKey: ['file_stored', file.key, isTransferring],
    queryFn: () => fileCache.hasFile(file)
  }).data
}
