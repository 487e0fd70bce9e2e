import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { countDaysBetween, type CalendarDate } from '@/domain/calendar_date'
import { useHousehold } from '@/sync/hooks/use_household'
import { useRecords } from '@/sync/hooks/use_records'

import { Note } from '../../components/note'
import { useToday } from '../../components/use_now'

/** The server guarantees doses this far ahead. */
const DOSE_HORIZON_DAY_COUNT = 45

interface DoseHorizonNoteProps {
  date: CalendarDate
}

/** Explains why a distant `date` may show no doses although a treatment covers it. */
export function DoseHorizonNote({ date }: DoseHorizonNoteProps): ReactNode {
  const { t } = useTranslation('agenda')
  const today = useToday()
  const { rows } = useRecords('treatments', { householdId: useHousehold().household.id })
  const hasTreatment = rows.some(
    ({ start, end, stopped_at }) => !stopped_at && start <= date && date <= (end ?? date)
  )
  if (!hasTreatment || countDaysBetween(today, date) <= DOSE_HORIZON_DAY_COUNT) return null
  return <Note text={t('doseHorizon', { count: DOSE_HORIZON_DAY_COUNT })} />
}
