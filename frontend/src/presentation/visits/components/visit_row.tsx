import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { Visit } from '@/domain/records'
import { useFormatters } from '@/i18n/use_formatters'

import { PetRecordRow } from '../../records/components/pet_record_row'
import { useClinicName } from '../use_clinic_name'

interface VisitRowProps {
  visit: Visit
}

export function VisitRow({ visit }: VisitRowProps): ReactNode {
  const { t } = useTranslation('visits')
  const { formatDate } = useFormatters()
  const clinicName = useClinicName(visit)

  return (
    <PetRecordRow
      recordType="visits"
      record={visit}
      title={visit.reason}
      lines={[formatDate(visit.on), clinicName]}
      status={
        visit.is_checkup_completed ? { text: t('checkup.completed'), tone: 'success' } : undefined
      }
    />
  )
}
