import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { sortWeights } from '@/domain/weight'
import { useFormatters } from '@/i18n/use_formatters'

import { RecordDetail } from '../../records/components/record_detail'
import type { RecordDetailProps } from '../../records/record_views'
import { BodyConditionCard } from '../components/body_condition_card'
import { useChangeText } from '../use_change_text'
import { formatWeight } from '../weight_text'

export function WeightDetailPage({
  pet,
  record,
  records
}: RecordDetailProps<'weights'>): ReactNode {
  const { t } = useTranslation('weights')
  const formatters = useFormatters()
  const sortedWeights = sortWeights(records)
  const previous = sortedWeights[sortedWeights.indexOf(record) - 1]
  const changeText = useChangeText(pet.species, record, previous)

  return (
    <RecordDetail
      recordType="weights"
      pet={pet}
      record={record}
      title={formatWeight(formatters, pet.species, record.kg)}
      lines={[
        { label: t('fields.date'), value: formatters.formatDate(record.on, 'long') },
        { label: t('fields.change'), value: changeText }
      ]}
    >
      <BodyConditionCard species={pet.species} weight={record} />
    </RecordDetail>
  )
}
