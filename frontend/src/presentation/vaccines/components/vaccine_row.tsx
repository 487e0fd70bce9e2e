import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { getVaccineDueDate } from '@/domain/due_items'
import type { Pet, Vaccine } from '@/domain/records'
import { getVaccineName } from '@/i18n/record_names'
import { useFormatters } from '@/i18n/use_formatters'
import { useCatalog } from '@/sync/hooks/use_account'

import { Badge } from '../../components/badge'
import { DueRecordRow } from '../../records/components/due_record_row'
import { PetRecordRow } from '../../records/components/pet_record_row'

interface VaccineRowProps {
  pet: Pet
  vaccine: Vaccine
  /** False when a later record of the same group has replaced this one. */
  isCurrent: boolean
}

export function VaccineRow({ pet, vaccine, isCurrent }: VaccineRowProps): ReactNode {
  const { t } = useTranslation(['vaccines', 'records'])
  const { formatDate } = useFormatters()
  const title = getVaccineName(useCatalog(), vaccine)
  const lines = [t('givenOn', { date: formatDate(vaccine.given_on) })]
  const dueOn = getVaccineDueDate(vaccine)
  const rowProps = { recordType: 'vaccines', record: vaccine, title, lines } as const

  if (!isCurrent) return <PetRecordRow {...rowProps} variant="muted" />
  if (vaccine.is_dismissed) {
    return (
      <PetRecordRow {...rowProps} status={{ text: t('records:due.dismissed'), tone: 'neutral' }} />
    )
  }
  if (!dueOn) {
    return <PetRecordRow {...rowProps} status={{ text: t('noDate.row'), tone: 'warning' }} />
  }
  return (
    <DueRecordRow
      pet={pet}
      item={{ recordType: 'vaccines', record: vaccine, dueOn }}
      title={title}
      lines={lines}
      badge={
        <Badge
          tone={vaccine.vet_next ? 'primary' : 'neutral'}
          label={t(vaccine.vet_next ? 'source.vet' : 'source.suggested')}
        />
      }
    />
  )
}
