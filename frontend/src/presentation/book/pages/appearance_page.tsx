import type { ReactNode } from 'react'

import { usePet } from '@/sync/hooks/use_household'

import type { PageProps } from '../../navigation/screen_definition'
import { MissingRecordPage } from '../../records/pages/missing_record_page'
import { AppearancePicker } from '../components/appearance_picker'

export function AppearancePage({ route }: PageProps<'BookAppearance'>): ReactNode {
  const pet = usePet(route.params.petId)
  return pet ? <AppearancePicker pet={pet} /> : <MissingRecordPage />
}
