import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { addToDate } from '@/domain/calendar_date'
import { listTodayDoses } from '@/domain/dose_status'
import { useDoses } from '@/sync/hooks/use_doses'
import { useActivePets } from '@/sync/hooks/use_household'

import { Button } from '../../components/button'
import { ProgressBar } from '../../components/progress_bar'
import { SectionHeader } from '../../components/section_header'
import { useToday } from '../../components/use_now'
import { LoadBoundary } from '../../errors/load_boundary'
import { DoseRow } from './dose_row'

const PAGE_ROW_COUNT = 20

interface TodayDosesProps {
  /** Without it, the list covers every active pet of the household. */
  petId?: string
}

/** Renders nothing on a day without doses. */
export function TodayDoses({ petId }: TodayDosesProps): ReactNode {
  const { t } = useTranslation('treatments')
  const today = useToday()
  const activePetIds = new Set(useActivePets().map((pet) => pet.id))
  const doses = useDoses({ petId, fromDate: addToDate(today, -1, 'day'), toDate: today })
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT)

  const entries = listTodayDoses(doses.entries, today).filter(({ dose }) =>
    activePetIds.has(dose.pet_id)
  )
  if (entries.length === 0 && !doses.error) return null

  const count = entries.filter(({ dose }) => !dose.skipped_at).length
  const givenCount = entries.filter(({ dose }) => dose.given_at).length
  const progress = count > 0 ? t('today.progress', { givenCount, count }) : undefined
  const hiddenCount = entries.length - rowCount

  return (
    <>
      <SectionHeader title={t('today.title')} detail={progress} />
      <LoadBoundary state={doses}>
        {progress && <ProgressBar fraction={givenCount / count} label={progress} />}
        {entries.slice(0, rowCount).map((entry) => (
          <DoseRow
            key={entry.dose.id}
            entry={entry}
            heading={petId ? 'medicine' : 'medicine_and_pet'}
            showsDate
          />
        ))}
        {hiddenCount > 0 && (
          <Button
            variant="tinted"
            label={t('today.showMore', { count: hiddenCount })}
            onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
          />
        )}
      </LoadBoundary>
    </>
  )
}
