import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { listCurrentDewormings, type DueItem } from '@/domain/due_items'
import { useFormatters } from '@/i18n/use_formatters'

import { Banner } from '../../components/banner'
import { Note } from '../../components/note'
import { RecordDetail } from '../../records/components/record_detail'
import type { RecordDetailProps } from '../../records/record_views'
import { useEditRecord } from '../../records/use_edit_record'
import { followsSuggestion } from '../deworming_form_model'

export function DewormingDetailPage({
  pet,
  record,
  records
}: RecordDetailProps<'dewormings'>): ReactNode {
  const { t } = useTranslation('dewormings')
  const { formatDate } = useFormatters()
  const openForm = useEditRecord('dewormings', pet, record)
  const isCurrent = listCurrentDewormings(records).includes(record)
  const item: DueItem | null =
    isCurrent && record.next_on ? { recordType: 'dewormings', record, dueOn: record.next_on } : null

  return (
    <RecordDetail
      recordType="dewormings"
      pet={pet}
      record={record}
      title={record.product}
      lines={[
        { label: t('fields.type'), value: t(`types.${record.deworming_type}.name`) },
        { label: t('fields.date'), value: formatDate(record.given_on, 'long') },
        { label: t('fields.batch'), value: record.batch }
      ]}
      due={
        item && {
          item,
          message: t(followsSuggestion(pet, record) ? 'next.suggested' : 'next.chosen')
        }
      }
    >
      {isCurrent && !item && (
        <Banner
          tone="warning"
          title={t('noDate')}
          message={t('next.missing')}
          action={openForm && { label: t('addDate'), onPress: openForm }}
        />
      )}
      {!isCurrent && <Note text={t('superseded')} />}
    </RecordDetail>
  )
}
