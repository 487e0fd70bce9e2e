import { createContext, useContext, useMemo } from 'react'

import type { Household, Membership, Pet } from '@/domain/records'

import type { Preference } from '../storage/preference_store'
import { useUser } from './use_account'
import { useAccountPreference } from './use_preference'
import { useRecords } from './use_records'

const SELECTED_HOUSEHOLD_ID: Preference<string | null> = {
  name: 'selected_household_id',
  defaultValue: null
}

export interface HouseholdAccess {
  household: Household
  membership: Membership
  isOwner: boolean
  /** True for owners and recorders. */
  canRecord: boolean
}

export const HouseholdContext = createContext<HouseholdAccess | null>(null)

/** Returns the household that the tabs show. */
export function useHousehold(): HouseholdAccess {
  const access = useContext(HouseholdContext)
  if (!access) throw new Error('useHousehold requires a HouseholdContext provider')
  return access
}

/** Returns every household of the user, in the order in which they joined. */
export function useHouseholds(): HouseholdAccess[] {
  const userId = useUser().id
  const { rows: households } = useRecords('households')
  const { rows: memberships } = useRecords('memberships')
  return useMemo(
    () =>
      memberships
        .filter((membership) => membership.user_id === userId)
        .sort((first, second) => first.joined_at.localeCompare(second.joined_at))
        .flatMap((membership) => {
          const household = households.find(({ id }) => id === membership.household_id)
          const { role } = membership
          const access = { membership, isOwner: role === 'owner', canRecord: role !== 'viewer' }
          return household ? [{ ...access, household }] : []
        }),
    [households, memberships, userId]
  )
}

/** Returns the chosen household, the first one when that is gone, or null when there is none. */
export function useSelectedHousehold(): HouseholdAccess | null {
  const households = useHouseholds()
  const [selectedId] = useAccountPreference(SELECTED_HOUSEHOLD_ID)
  return households.find(({ household }) => household.id === selectedId) ?? households[0] ?? null
}

export function useSelectHousehold(): (householdId: string) => Promise<void> {
  return useAccountPreference(SELECTED_HOUSEHOLD_ID)[1]
}

export function useMembers(): Membership[] {
  return useRecords('memberships', { householdId: useHousehold().household.id }).rows
}

/** Returns the household's pets, archived ones included, oldest record first. */
export function usePets(): Pet[] {
  const { rows } = useRecords('pets', { householdId: useHousehold().household.id })
  return useMemo(
    () => [...rows].sort((first, second) => first.created_at.localeCompare(second.created_at)),
    [rows]
  )
}

export function useActivePets(): Pet[] {
  const pets = usePets()
  return useMemo(() => pets.filter((pet) => pet.active), [pets])
}

export function usePet(petId: string): Pet | undefined {
  return usePets().find((pet) => pet.id === petId)
}

/** Returns whether the user may add to and change the records of `pet`. */
export function useCanRecord(pet: Pet): boolean {
  return useHousehold().canRecord && pet.active
}
