import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useFormatters } from '@/i18n/use_formatters'

import { RecordDetail } from '../../records/components/record_detail'
import type { RecordDetailProps } from '../../records/record_views'

export function ExpenseDetailPage({ pet, record }: RecordDetailProps<'expenses'>): ReactNode {
  const { t } = useTranslation('expenses')
  const { formatCop, formatDate } = useFormatters()

  return (
    <RecordDetail
      recordType="expenses"
      pet={pet}
      record={record}
      title={formatCop(record.amount_cop)}
      lines={[
        { label: t('fields.category'), value: t(`categories.${record.category}`) },
        { label: t('fields.date'), value: formatDate(record.on, 'long') },
        { label: t('fields.note'), value: record.note }
      ]}
    />
  )
}
