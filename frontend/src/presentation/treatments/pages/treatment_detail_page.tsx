import CircleStop from 'lucide-react-native/icons/circle-stop'
import Repeat from 'lucide-react-native/icons/repeat'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { toCalendarDate } from '@/domain/calendar_date'
import { getDueDate, listTodayDoses } from '@/domain/dose_status'
import { isCurrent } from '@/domain/treatment_course'
import { useFormatters } from '@/i18n/use_formatters'
import { useRecordWriter } from '@/sync/hooks/use_account'
import { useCanRecord } from '@/sync/hooks/use_household'

import { Button } from '../../components/button'
import { SectionHeader } from '../../components/section_header'
import { useConfirm } from '../../components/use_confirm'
import { useNow } from '../../components/use_now'
import { LoadBoundary } from '../../errors/load_boundary'
import { useAction } from '../../errors/use_action'
import { useAppNavigation } from '../../navigation/use_app_navigation'
import { RecordDetail } from '../../records/components/record_detail'
import type { RecordDetailProps } from '../../records/record_views'
import { CourseCard } from '../components/course_card'
import { DoseRow } from '../components/dose_row'
import { PendingTreatmentBanner } from '../components/pending_treatment_banner'
import { useTreatmentDoses } from '../use_treatment_doses'
import { useTreatmentText } from '../use_treatment_text'

export function TreatmentDetailPage({ pet, record }: RecordDetailProps<'treatments'>): ReactNode {
  const { t } = useTranslation('treatments')
  const { formatDate } = useFormatters()
  const { describeSchedule } = useTreatmentText()
  const navigation = useAppNavigation()
  const writer = useRecordWriter()
  const confirm = useConfirm()
  const canRecord = useCanRecord(pet)
  const now = useNow()
  const { entries, loadedSince, ...loadState } = useTreatmentDoses(record)

  const stop = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('stop.title', { medicine: record.medicine }),
      message: t('stop.message'),
      confirmLabel: t('stop.confirm'),
      isDestructive: true
    })
    if (!isConfirmed) return
    await writer.updateRecord('treatments', record, { stopped_at: new Date().toISOString() })
  })

  const today = toCalendarDate(now)
  const todayEntries = listTodayDoses(entries, today)
  const nextEntries = entries.filter(({ dose }) => getDueDate(dose) > today).slice(0, 1)
  const start = formatDate(record.start)
  const dates = record.end
    ? t('schedule.dateRange', { start, end: formatDate(record.end) })
    : t('schedule.openEnded', { start })
  const route = { petId: pet.id, treatmentId: record.id }
  const repeatRoute = {
    recordType: 'treatments',
    petId: pet.id,
    renewedRecordId: record.id
  } as const

  return (
    <RecordDetail
      recordType="treatments"
      pet={pet}
      record={record}
      title={record.medicine}
      canDelete={!loadState.isLoading && !entries.some(({ dose }) => dose.given_at)}
      lines={[
        { label: t('fields.dose'), value: record.dose },
        { label: t('fields.route'), value: t(`routes.${record.route}`) },
        { label: t('fields.schedule'), value: `${describeSchedule(record)}\n${dates}` },
        { label: t('fields.instructions'), value: record.instructions }
      ]}
    >
      <PendingTreatmentBanner treatmentId={record.id} />
      <LoadBoundary state={loadState}>
        <CourseCard treatment={record} entries={entries} countedSince={loadedSince} />
        <SectionHeader
          title={t('list.title')}
          action={{
            label: t('list.seeAll'),
            onPress: () => navigation.navigate('TreatmentDoses', route)
          }}
        />
        {[todayEntries, nextEntries, entries.slice(-1)]
          .find((candidates) => candidates.length > 0)
          ?.map((entry) => (
            <DoseRow key={entry.dose.id} entry={entry} heading="time" showsDate />
          ))}
      </LoadBoundary>
      {canRecord &&
        (isCurrent(record, now) ? (
          <Button
            variant="dangerOutline"
            icon={CircleStop}
            label={t('stop.action')}
            onPress={stop.run}
          />
        ) : (
          <Button
            variant="outline"
            icon={Repeat}
            label={t('repeat')}
            onPress={() => navigation.navigate('RecordForm', repeatRoute)}
          />
        ))}
    </RecordDetail>
  )
}
