import { createContext, useContext } from 'react'
import { useStore } from 'zustand'

import type { Catalog, User } from '@/domain/records'

import { SUMMARY_KEY } from '../cache/summary_cache'
import type { RecordWriter } from '../outbox/record_writer'
import type { AccountRuntime } from '../session/account_runtime'
import { useRuntime } from './use_runtime'

export const AccountContext = createContext<{ account: AccountRuntime; user: User } | null>(null)

function useAccountContext(): { account: AccountRuntime; user: User } {
  const context = useContext(AccountContext)
  if (!context) throw new Error('Account hooks require a signed-in AccountContext provider')
  return context
}

export function useAccount(): AccountRuntime {
  return useAccountContext().account
}

export function useUser(): User {
  return useAccountContext().user
}

export function useRecordWriter(): RecordWriter {
  return useAccount().engine.writer
}

/** The navigator shows no household screen before the catalog has been downloaded once. */
export function useCatalog(): Catalog {
  const catalog = useStore(useRuntime().catalog.state, (state) => state.catalog)
  if (!catalog) throw new Error('useCatalog was called before the catalog was loaded')
  return catalog
}

/** Returns the handler for pull to refresh. */
export function useSyncNow(): () => Promise<void> {
  const { scheduler, queryClient } = useAccount()
  return async () => {
    await scheduler.syncNow()
    await queryClient.invalidateQueries({ queryKey: [SUMMARY_KEY] })
  }
}
