import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { getMonthEnd } from '@/domain/calendar_grid'
import { countByStatus, getDueDate, isRecorded } from '@/domain/dose_status'
import { useFormatters } from '@/i18n/use_formatters'
import { useSyncNow } from '@/sync/hooks/use_account'
import { useDoses } from '@/sync/hooks/use_doses'
import { usePet } from '@/sync/hooks/use_household'

import { EmptyState } from '../../components/empty_state'
import { Page } from '../../components/page'
import { PageList } from '../../components/page_list'
import { SectionHeader } from '../../components/section_header'
import { useNow, useToday } from '../../components/use_now'
import { LoadBoundary } from '../../errors/load_boundary'
import type { PageProps } from '../../navigation/screen_definition'
import { MissingRecordPage } from '../../records/pages/missing_record_page'
import { DoseRow } from '../../treatments/components/dose_row'

/** One month of a pet's doses across its treatments, newest first and up to today. */
export function MonthDosesPage({ route }: PageProps<'MonthDoses'>): ReactNode {
  const { petId, monthStart } = route.params
  const { t } = useTranslation('timeline')
  const { formatDate } = useFormatters()
  const now = useNow()
  const today = useToday()
  const syncNow = useSyncNow()
  const pet = usePet(petId)
  const doses = useDoses({ petId, fromDate: monthStart, toDate: getMonthEnd(monthStart) })
  const entries = doses.entries
    .filter(({ dose }) => isRecorded(dose) || getDueDate(dose) <= today)
    .reverse()
  if (!pet) return <MissingRecordPage />

  return (
    <Page title={t('doses.title', { month: formatDate(monthStart, 'monthYear') })} body="fixed">
      <PageList
        items={entries}
        renderItem={(entry) => <DoseRow entry={entry} heading="medicine" showsDate />}
        getKey={({ dose }) => dose.id}
        onRefresh={syncNow}
        header={
          entries.length > 0 && (
            <SectionHeader
              title={pet.name}
              detail={t('doses.summary', {
                given: countByStatus(entries, now).given,
                count: entries.length
              })}
            />
          )
        }
        empty={
          <LoadBoundary state={doses}>
            <EmptyState illustration="treatments" title={t('doses.empty')} />
          </LoadBoundary>
        }
      />
    </Page>
  )
}
