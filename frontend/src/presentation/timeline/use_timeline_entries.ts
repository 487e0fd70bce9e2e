import { useMemo } from 'react'

import { listTimelineEntries, sortEntries, type TimelineEntry } from '@/domain/timeline'
import { useDueRecords } from '@/sync/hooks/use_due_items'
import { combineLoadStates, useRecords, type LoadState } from '@/sync/hooks/use_records'

/** Reads every record of the pet except its doses, newest first. */
export function useTimelineEntries(petId: string): LoadState & { entries: TimelineEntry[] } {
  const dueRecords = useDueRecords({ petId })
  const treatments = useRecords('treatments', { petId })
  const weights = useRecords('weights', { petId })
  const feedingSlots = useRecords('feeding_slots', { petId })
  const documents = useRecords('documents', { petId })
  const expenses = useRecords('expenses', { petId })
  const stamps = useRecords('stamps', { petId })

  const entries = useMemo(
    () =>
      sortEntries(
        listTimelineEntries({
          ...dueRecords.records,
          treatments: treatments.rows,
          weights: weights.rows,
          feeding_slots: feedingSlots.rows,
          documents: documents.rows,
          expenses: expenses.rows,
          stamps: stamps.rows
        })
      ),
    [
      dueRecords.records,
      treatments.rows,
      weights.rows,
      feedingSlots.rows,
      documents.rows,
      expenses.rows,
      stamps.rows
    ]
  )
  const states = [dueRecords, treatments, weights, feedingSlots, documents, expenses, stamps]
  return { entries, ...combineLoadStates(states) }
}
