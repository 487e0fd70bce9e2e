import { useMemo } from 'react'

import { listDueItems, type DueItem, type DueRecords } from '@/domain/due_items'

import type { RecordFilter } from '../cache/partition'
import { useCatalog } from './use_account'
import { useActivePets, useHousehold } from './use_household'
import { combineLoadStates, useRecords, type LoadState } from './use_records'

/** Reads the record types that have a next date. */
export function useDueRecords(filter: RecordFilter): LoadState & { records: DueRecords } {
  const vaccines = useRecords('vaccines', filter)
  const dewormings = useRecords('dewormings', filter)
  const visits = useRecords('visits', filter)
  const records = useMemo(
    () => ({ vaccines: vaccines.rows, dewormings: dewormings.rows, visits: visits.rows }),
    [vaccines.rows, dewormings.rows, visits.rows]
  )
  return { records, ...combineLoadStates([vaccines, dewormings, visits]) }
}

/** Returns the open due dates of the household's active pets, earliest first. */
export function useDueItems(): LoadState & { items: DueItem[] } {
  const catalog = useCatalog()
  const pets = useActivePets()
  const { records, ...loadState } = useDueRecords({ householdId: useHousehold().household.id })
  const items = useMemo(() => {
    const petIds = new Set(pets.map((pet) => pet.id))
    return listDueItems(catalog, records).filter((item) => petIds.has(item.record.pet_id))
  }, [catalog, pets, records])
  return { items, ...loadState }
}
