import { addToDate } from '@/domain/calendar_date'
import { getDueDate, type DoseEntry } from '@/domain/dose_status'
import type { Dose, Pet } from '@/domain/records'
import { useDoses } from '@/sync/hooks/use_doses'
import { usePet } from '@/sync/hooks/use_household'
import type { LoadState } from '@/sync/hooks/use_records'

import { useToday } from '../components/use_now'
import type { DoseParams } from './routes'

const RECENT_DAY_COUNT = 31

interface DoseResult extends LoadState {
  pet: Pet | undefined
  /** Undefined while loading, and for a cancelled dose. */
  entry: DoseEntry | undefined
}

export function getDoseParams(dose: Dose): DoseParams {
  return { petId: dose.pet_id, doseId: dose.id, dueOn: getDueDate(dose) }
}

export function useDose({ petId, doseId, dueOn }: DoseParams): DoseResult {
  const today = useToday()
  const { entries, ...loadState } = useDoses({
    petId,
    fromDate: addToDate(dueOn ?? today, -RECENT_DAY_COUNT, 'day'),
    toDate: addToDate(dueOn ?? today, 1, 'day')
  })
  return { ...loadState, pet: usePet(petId), entry: entries.find(({ dose }) => dose.id === doseId) }
}
