import { useQuery } from '@tanstack/react-query'
import { useStore } from 'zustand'

import type { RecordType, Row } from '@/domain/records'

import type { RecordFilter } from '../cache/partition'
import { useAccount } from './use_account'

export interface LoadState {
  isLoading: boolean
  error: Error | null
  retry(): void
}

export interface RecordsResult<Type extends RecordType> extends LoadState {
  /** In no particular order, and empty while loading. Shared between callers: do not mutate. */
  rows: Row<Type>[]
}

const NO_ROWS: never[] = []

/** Reads records from the phone, never from the network, and follows their changes. */
export function useRecords<Type extends RecordType>(
  recordType: Type,
  filter: RecordFilter = {}
): RecordsResult<Type> {
  const { reader } = useAccount().engine.replica
  const revision = useStore(reader.revisions, () => reader.getRevision(recordType))
  const query = useQuery({
    queryKey: ['records', recordType, filter, revision],
    queryFn: () => reader.readRecords(recordType, filter),
    initialData: () => reader.peekRecords(recordType, filter),
    staleTime: Infinity,
    structuralSharing: false
  })
  return {
    rows: query.data ?? NO_ROWS,
    isLoading: query.isPending,
    error: query.error,
    retry: () => void query.refetch()
  }
}

export function combineLoadStates(states: LoadState[]): LoadState {
  return {
    isLoading: states.some((state) => state.isLoading),
    error: states.find((state) => state.error)?.error ?? null,
    retry: () => states.forEach((state) => state.retry())
  }
}
