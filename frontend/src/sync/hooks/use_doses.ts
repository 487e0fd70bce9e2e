import { useMemo } from 'react'

import { addToDate, toLocalInstant, type CalendarDate } from '@/domain/calendar_date'
import type { DoseEntry } from '@/domain/dose_status'

import type { RecordFilter } from '../cache/partition'
import { listDoseEntries } from '../doses/dose_entries'
import { useHousehold } from './use_household'
import { useOutboxEdits } from './use_outbox'
import { combineLoadStates, useRecords, type LoadState } from './use_records'

/** Covers the difference between the device's days, a treatment's days and UTC months. */
const MARGIN_DAY_COUNT = 3

export interface DoseRange {
  /** The first and last day to list, on the device's calendar. */
  fromDate: CalendarDate
  toDate?: CalendarDate
  petId?: string
  treatmentId?: string
}

export interface DosesResult extends LoadState {
  /** Earliest first. */
  entries: DoseEntry[]
}

export function getDoseFilter(householdId: string, range: DoseRange): RecordFilter {
  return {
    householdId,
    petId: range.petId,
    fromMonth: addToDate(range.fromDate, -MARGIN_DAY_COUNT, 'day').slice(0, 7),
    toMonth: range.toDate && addToDate(range.toDate, MARGIN_DAY_COUNT, 'day').slice(0, 7)
  }
}

/** Reads the household's doses in `range`, including those of treatments pending sync. */
export function useDoses(range: DoseRange): DosesResult {
  const { fromDate, toDate, petId, treatmentId } = range
  const householdId = useHousehold().household.id
  const treatments = useRecords('treatments', { householdId, petId })
  const doses = useRecords('doses', getDoseFilter(householdId, range))
  const edits = useOutboxEdits()

  const entries = useMemo(() => {
    // Without its rows, an edited treatment's given doses would be projected as pending.
    if (doses.isLoading) return []
    const selected = treatments.rows.filter(({ id }) => id === (treatmentId ?? id))
    const startTime = toLocalInstant(fromDate, '00:00').getTime()
    const endTime = toDate
      ? toLocalInstant(addToDate(toDate, 1, 'day'), '00:00').getTime()
      : Infinity
    return listDoseEntries({ treatments: selected, doses: doses.rows, edits }, new Date()).filter(
      ({ dueTime }) => startTime <= dueTime && dueTime < endTime
    )
  }, [treatments.rows, doses.rows, doses.isLoading, edits, treatmentId, fromDate, toDate])
  return { ...combineLoadStates([treatments, doses]), entries }
}
