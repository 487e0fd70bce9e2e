import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { Species, Weight } from '@/domain/records'
import { useFormatters } from '@/i18n/use_formatters'

import { PetRecordRow } from '../../records/components/pet_record_row'
import { formatWeight, formatWeightChange } from '../weight_text'

interface WeightRowProps {
  species: Species
  weight: Weight
  previous: Weight | undefined
}

export function WeightRow({ species, weight, previous }: WeightRowProps): ReactNode {
  const { t } = useTranslation('weights')
  const formatters = useFormatters()
  const details = [
    formatters.formatDate(weight.on),
    previous && formatWeightChange(formatters, species, weight, previous)
  ]

  return (
    <PetRecordRow
      recordType="weights"
      record={weight}
      title={formatWeight(formatters, species, weight.kg)}
      lines={[
        details.filter(Boolean).join(' · '),
        weight.bcs ? t('condition.short', { score: weight.bcs }) : ''
      ]}
    />
  )
}
