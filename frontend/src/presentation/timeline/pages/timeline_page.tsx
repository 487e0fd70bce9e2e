import type { ReactNode } from 'react'

import { usePet } from '@/sync/hooks/use_household'

import type { PageProps } from '../../navigation/screen_definition'
import { MissingRecordPage } from '../../records/pages/missing_record_page'
import { PetTimeline } from '../components/pet_timeline'

export function TimelinePage({ route }: PageProps<'Timeline'>): ReactNode {
  const pet = usePet(route.params.petId)
  return pet ? <PetTimeline pet={pet} /> : <MissingRecordPage />
}
