import { useMemo } from 'react'

import { listAgendaEvents, type AgendaCategory, type AgendaEvent } from '@/domain/agenda'
import { addToDate, type CalendarDate } from '@/domain/calendar_date'
import { getMonthEnd, getMonthStart } from '@/domain/calendar_grid'
import { useDoses } from '@/sync/hooks/use_doses'
import { useDueItems, useDueRecords } from '@/sync/hooks/use_due_items'
import { useActivePets, useHousehold } from '@/sync/hooks/use_household'
import { combineLoadStates, type LoadState } from '@/sync/hooks/use_records'

/** A month's grid shows up to this many days of each neighbouring month. */
const ADJACENT_DAY_COUNT = 6

/** Null means all. */
export interface AgendaFilter {
  petId: string | null
  category: AgendaCategory | null
}

/** Returns the active pets' events that match `filter`, with doses only around `date`'s month. */
export function useAgendaEvents(
  date: CalendarDate,
  { petId, category }: AgendaFilter
): LoadState & { events: AgendaEvent[] } {
  const pets = useActivePets()
  const dueItems = useDueItems()
  const dueRecords = useDueRecords({ householdId: useHousehold().household.id })
  const doses = useDoses({
    fromDate: addToDate(getMonthStart(date), -ADJACENT_DAY_COUNT, 'day'),
    toDate: addToDate(getMonthEnd(date), ADJACENT_DAY_COUNT, 'day')
  })

  const allEvents = useMemo(
    () =>
      listAgendaEvents({
        dueItems: dueItems.items,
        doses: doses.entries,
        records: dueRecords.records
      }),
    [dueItems.items, doses.entries, dueRecords.records]
  )
  const events = useMemo(() => {
    const petIds = new Set(petId ? [petId] : pets.map((pet) => pet.id))
    return allEvents.filter(
      (event) => petIds.has(event.petId) && (!category || event.category === category)
    )
  }, [allEvents, pets, petId, category])
  return { events, ...combineLoadStates([dueRecords, doses]) }
}
