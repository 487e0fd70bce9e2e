import { useMemo, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { CalendarDate } from '@/domain/calendar_date'
import { getDueDate, type DoseEntry } from '@/domain/dose_status'
import type { Treatment } from '@/domain/records'
import { isCurrent } from '@/domain/treatment_course'
import { useFormatters } from '@/i18n/use_formatters'
import { useSyncNow } from '@/sync/hooks/use_account'

import { AppText } from '../../components/app_text'
import { Button } from '../../components/button'
import { EmptyState } from '../../components/empty_state'
import { Page } from '../../components/page'
import { PageList } from '../../components/page_list'
import { SegmentedControl } from '../../components/segmented_control'
import { useToday } from '../../components/use_now'
import { LoadBoundary } from '../../errors/load_boundary'
import { useAction } from '../../errors/use_action'
import { useTreatmentDoses } from '../use_treatment_doses'
import { DoseRow } from './dose_row'

const PERIODS = ['upcoming', 'history'] as const

type Period = (typeof PERIODS)[number]
/** A date heads the doses of its day. */
type ListItem = CalendarDate | DoseEntry

interface TreatmentDoseListProps {
  treatment: Treatment
}

/** Both periods start at today, and run away from it. */
function listItems(entries: DoseEntry[], period: Period, today: CalendarDate): ListItem[] {
  const ordered =
    period === 'upcoming'
      ? entries.filter(({ dose }) => getDueDate(dose) >= today)
      : entries.filter(({ dose }) => getDueDate(dose) <= today).reverse()
  const dates = ordered.map(({ dose }) => getDueDate(dose))
  return ordered.flatMap((entry, index) =>
    dates[index] === dates[index - 1] ? [entry] : [getDueDate(entry.dose), entry]
  )
}

export function TreatmentDoseList({ treatment }: TreatmentDoseListProps): ReactNode {
  const { t } = useTranslation('treatments')
  const { formatDateNearToday } = useFormatters()
  const today = useToday()
  const syncNow = useSyncNow()
  const { entries, loadedSince, loadEarlier, ...loadState } = useTreatmentDoses(treatment)
  const earlierDoses = useAction(loadEarlier)
  const [period, setPeriod] = useState<Period>(() =>
    isCurrent(treatment, new Date()) ? 'upcoming' : 'history'
  )
  const items = useMemo(() => listItems(entries, period, today), [entries, period, today])

  return (
    <Page title={treatment.medicine} body="fixed">
      <PageList
        items={items}
        onRefresh={syncNow}
        getKey={(item) => (typeof item === 'string' ? item : item.dose.id)}
        getItemType={(item) => typeof item}
        renderItem={(item) =>
          typeof item === 'string' ? (
            <AppText variant="bodyBold" role="heading">
              {formatDateNearToday(item, today)}
            </AppText>
          ) : (
            <DoseRow entry={item} heading="time" />
          )
        }
        header={
          <SegmentedControl
            label={t('list.title')}
            options={PERIODS.map((value) => ({ value, label: t(`list.${value}`) }))}
            value={period}
            onChange={setPeriod}
          />
        }
        footer={
          period === 'history' &&
          loadedSince && (
            <Button
              variant="tinted"
              label={t('list.loadEarlier')}
              isLoading={earlierDoses.isRunning}
              onPress={earlierDoses.run}
            />
          )
        }
        empty={
          <LoadBoundary state={loadState}>
            <EmptyState illustration="treatments" title={t(`list.empty.${period}`)} />
          </LoadBoundary>
        }
      />
    </Page>
  )
}
