import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { Deworming, Pet } from '@/domain/records'
import { useFormatters } from '@/i18n/use_formatters'

import { DueRecordRow } from '../../records/components/due_record_row'
import { PetRecordRow } from '../../records/components/pet_record_row'

interface DewormingRowProps {
  pet: Pet
  deworming: Deworming
  /** False when later records of its type have replaced this one. */
  isCurrent: boolean
}

export function DewormingRow({ pet, deworming, isCurrent }: DewormingRowProps): ReactNode {
  const { t } = useTranslation(['dewormings', 'records'])
  const { formatDate } = useFormatters()
  const { product: title, next_on: dueOn } = deworming
  const lines = [
    `${t(`types.${deworming.deworming_type}.name`)} · ${formatDate(deworming.given_on)}`
  ]
  const rowProps = { recordType: 'dewormings', record: deworming, title, lines } as const

  if (!isCurrent) return <PetRecordRow {...rowProps} variant="muted" />
  if (!dueOn) return <PetRecordRow {...rowProps} status={{ text: t('noDate'), tone: 'warning' }} />
  if (deworming.is_dismissed) {
    return (
      <PetRecordRow {...rowProps} status={{ text: t('records:due.dismissed'), tone: 'neutral' }} />
    )
  }
  return (
    <DueRecordRow
      pet={pet}
      item={{ recordType: 'dewormings', record: deworming, dueOn }}
      title={title}
      lines={lines}
    />
  )
}
