import { useState } from 'react'

import { addToDate, toCalendarDate, type CalendarDate } from '@/domain/calendar_date'
import type { Treatment } from '@/domain/records'
import { useAccount } from '@/sync/hooks/use_account'
import { getDoseFilter, useDoses, type DosesResult } from '@/sync/hooks/use_doses'

import { useToday } from '../components/use_now'

const PAGE_DAY_COUNT = 90
/** A treatment that waited in the outbox has doses from up to a week before the server saved it. */
const BACKDATED_DAY_COUNT = 8

interface TreatmentDoses extends DosesResult {
  /** The first loaded day, or null when the whole course is loaded. */
  loadedSince: CalendarDate | null
  loadEarlier(): Promise<void>
}

/** Reads the treatment's latest doses, so that years of history load only on request. */
export function useTreatmentDoses(treatment: Treatment): TreatmentDoses {
  const { reader } = useAccount().engine.replica
  const today = useToday()
  const [pageCount, setPageCount] = useState(1)

  const createdOn = toCalendarDate(new Date(treatment.created_at))
  const firstDate = addToDate(createdOn, -BACKDATED_DAY_COUNT, 'day')
  const stoppedOn = treatment.stopped_at && toCalendarDate(new Date(treatment.stopped_at))
  const [lastDate = today] = [today, treatment.end ?? today, stoppedOn ?? today].sort()
  const range = {
    petId: treatment.pet_id,
    treatmentId: treatment.id,
    fromDate: addToDate(lastDate, -PAGE_DAY_COUNT * pageCount, 'day'),
    toDate: lastDate < today ? addToDate(lastDate, PAGE_DAY_COUNT, 'day') : undefined
  }

  async function loadEarlier(): Promise<void> {
    // Reading the rows first keeps the list on screen, with its scroll position.
    const fromDate = addToDate(range.fromDate, -PAGE_DAY_COUNT, 'day')
    await reader.readRecords('doses', getDoseFilter(treatment.household_id, { ...range, fromDate }))
    setPageCount(pageCount + 1)
  }

  const loadedSince = range.fromDate > firstDate ? range.fromDate : null
  return { ...useDoses(range), loadedSince, loadEarlier }
}
