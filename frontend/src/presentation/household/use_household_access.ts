import { useHouseholds, type HouseholdAccess } from '@/sync/hooks/use_household'

/** Returns one of the user's households, selected or not, or undefined once it is gone. */
export function useHouseholdAccess(householdId: string | undefined): HouseholdAccess | undefined {
  return useHouseholds().find(({ household }) => household.id === householdId)
}
