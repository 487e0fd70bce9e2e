import { useState, type ReactElement } from 'react'

import { useHousehold } from '@/sync/hooks/use_household'

import type { PageProps } from '../../navigation/screen_definition'
import { MissingRecordPage } from '../../records/pages/missing_record_page'
import { ClinicForm } from '../components/clinic_form'
import { useClinics } from '../use_clinics'

export function ClinicFormPage({ route }: PageProps<'ClinicForm'>): ReactElement {
  const clinicId = route.params?.clinicId
  const { isOwner } = useHousehold()
  const { clinics } = useClinics()
  // The form keeps the row that it opened with, so a save sends only what this user changed.
  const [clinic] = useState(() => clinics.find(({ id }) => id === clinicId))

  if (!isOwner || (clinicId && !clinic)) return <MissingRecordPage />
  return <ClinicForm clinic={clinic} />
}
