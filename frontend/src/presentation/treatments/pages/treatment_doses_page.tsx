import type { ReactNode } from 'react'

import { useRecords } from '@/sync/hooks/use_records'

import type { PageProps } from '../../navigation/screen_definition'
import { MissingRecordPage } from '../../records/pages/missing_record_page'
import { TreatmentDoseList } from '../components/treatment_dose_list'

export function TreatmentDosesPage({ route }: PageProps<'TreatmentDoses'>): ReactNode {
  const { petId, treatmentId } = route.params
  const treatments = useRecords('treatments', { petId })
  const treatment = treatments.rows.find(({ id }) => id === treatmentId)
  if (!treatment) return <MissingRecordPage state={treatments} />
  return <TreatmentDoseList treatment={treatment} />
}
