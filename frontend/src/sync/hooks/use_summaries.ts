import { useQuery } from '@tanstack/react-query'
import { useStore } from 'zustand'

import type { Book, MonthlyTotal, Pet } from '@/domain/records'

import {
  getBookReference,
  getSummaryName,
  SUMMARY_KEY,
  type SummaryReference
} from '../cache/summary_cache'
import { useAccount } from './use_account'
import { useHousehold } from './use_household'
import type { LoadState } from './use_records'
import { useIsOffline } from './use_runtime'
import { useSyncPosition } from './use_sync_position'

/** `isLoading` and `error` apply only while the phone has no copy. */
export interface SummaryResult<Body> extends LoadState {
  body: Body | undefined
  /** True when `body` is a stored copy that the server could not confirm. */
  isUnconfirmed: boolean
}

interface SummaryOptions {
  enabled?: boolean
}

export function useExpenseTotals(options?: SummaryOptions): SummaryResult<MonthlyTotal[]> {
  const householdId = useHousehold().household.id
  return useSummary({ householdId, path: `/households/${householdId}/expense-totals` }, options)
}

export function useBook(pet: Pet, options?: SummaryOptions): SummaryResult<Book> {
  return useSummary(getBookReference(pet), options)
}

/** Returns the phone's copy at once, and refreshes it after each pull and reconnection. */
function useSummary<Body>(
  reference: SummaryReference,
  options?: SummaryOptions
): SummaryResult<Body> {
  const { replica, summaryDownloader } = useAccount().engine
  const name = getSummaryName(reference)
  const summary = useStore(replica.summaries.summaries, (summaries) => summaries[name])
  const { cursor } = useSyncPosition()
  const isOffline = useIsOffline()
  const { error, refetch } = useQuery({
    ...options,
    queryKey: [SUMMARY_KEY, name, cursor, isOffline],
    queryFn: () => summaryDownloader.refreshSummary(reference).then(() => null)
  })
  return {
    body: summary?.body as Body | undefined,
    isUnconfirmed: Boolean(summary && error),
    isLoading: !summary && !error,
    error: summary ? null : error,
    retry: () => void refetch()
  }
}
