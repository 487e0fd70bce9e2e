import { useStore } from 'zustand'

import { INITIAL_POSITION, type SyncPosition } from '../cache/cursor_store'
import { useAccount } from './use_account'
import { useHousehold } from './use_household'

export function useSyncPosition(): SyncPosition {
  const { positions } = useAccount().engine.replica.cursors
  const householdId = useHousehold().household.id
  return useStore(positions, (state) => state[householdId] ?? INITIAL_POSITION)
}
