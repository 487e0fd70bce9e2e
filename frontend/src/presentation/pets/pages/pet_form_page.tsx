import { useState, type ReactElement } from 'react'

import { useHousehold, usePets } from '@/sync/hooks/use_household'

import type { PageProps } from '../../navigation/screen_definition'
import { MissingRecordPage } from '../../records/pages/missing_record_page'
import { EditPetForm } from '../components/edit_pet_form'
import { NewPetForm } from '../components/new_pet_form'
import { InactivePetPage } from './inactive_pet_page'

export function PetFormPage({ route }: PageProps<'PetForm'>): ReactElement {
  const petId = route.params?.petId
  const { isOwner } = useHousehold()
  const pets = usePets()
  // The form keeps the row that it opened with, so a save sends only what this user changed.
  const [pet] = useState(() => pets.find(({ id }) => id === petId))

  if (!isOwner || (petId && !pet)) return <MissingRecordPage />
  if (!pet) return <NewPetForm />
  return pet.active ? <EditPetForm pet={pet} /> : <InactivePetPage pet={pet} />
}
