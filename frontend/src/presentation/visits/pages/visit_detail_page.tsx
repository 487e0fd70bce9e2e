import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { DueItem } from '@/domain/due_items'
import { useFormatters } from '@/i18n/use_formatters'
import { useRecordWriter } from '@/sync/hooks/use_account'
import { useCanRecord } from '@/sync/hooks/use_household'

import { Banner } from '../../components/banner'
import { useAction } from '../../errors/use_action'
import { RecordDetail } from '../../records/components/record_detail'
import type { RecordDetailProps } from '../../records/record_views'
import { useClinicName } from '../use_clinic_name'

export function VisitDetailPage({ pet, record }: RecordDetailProps<'visits'>): ReactNode {
  const { t } = useTranslation('visits')
  const { formatDate } = useFormatters()
  const writer = useRecordWriter()
  const canRecord = useCanRecord(pet)
  const clinicName = useClinicName(record)
  const reopen = useAction(() =>
    writer.updateRecord('visits', record, { is_checkup_completed: false })
  )
  const { next_on: dueOn, is_checkup_completed: isCompleted } = record
  const item: DueItem | null =
    dueOn && !isCompleted ? { recordType: 'visits', record, dueOn } : null

  return (
    <RecordDetail
      recordType="visits"
      pet={pet}
      record={record}
      title={record.reason}
      lines={[
        { label: t('fields.date'), value: formatDate(record.on, 'long') },
        { label: t('fields.clinic'), value: clinicName },
        { label: t('fields.notes'), value: record.notes }
      ]}
      due={item && { item, message: t('checkup.detail') }}
    >
      {dueOn && isCompleted && (
        <Banner
          tone="success"
          title={t('checkup.completed')}
          message={t('checkup.wasDue', { date: formatDate(dueOn, 'long') })}
          action={canRecord ? { label: t('checkup.reopen'), onPress: reopen.run } : undefined}
        />
      )}
    </RecordDetail>
  )
}
