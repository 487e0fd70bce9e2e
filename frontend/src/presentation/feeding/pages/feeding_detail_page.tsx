import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useFormatters } from '@/i18n/use_formatters'

import { RecordDetail } from '../../records/components/record_detail'
import type { RecordDetailProps } from '../../records/record_views'

export function FeedingDetailPage({ pet, record }: RecordDetailProps<'feeding_slots'>): ReactNode {
  const { t } = useTranslation('feeding')
  const { formatTime } = useFormatters()
  return (
    <RecordDetail
      recordType="feeding_slots"
      pet={pet}
      record={record}
      title={record.food}
      lines={[
        { label: t('everyDay'), value: formatTime(record.time) },
        { label: t('fields.amount'), value: record.amount }
      ]}
    />
  )
}
