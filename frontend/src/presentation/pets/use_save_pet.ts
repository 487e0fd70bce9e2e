import type { Pet, Species } from '@/domain/records'
import { useAccount } from '@/sync/hooks/use_account'
import { useHousehold } from '@/sync/hooks/use_household'

import type { PetDetails, PetFormValues } from './pet_form_values'

/** Returns a function that queues `pet`'s changes, or a new pet, and resolves to the pet's id. */
export function useSavePet(pet: Pet | undefined): (values: PetFormValues) => Promise<string> {
  const { writer, fileCache } = useAccount().engine
  const householdId = useHousehold().household.id

  return async ({ newPhotoUri, ...values }) => {
    const photo = newPhotoUri ? await fileCache.addFile(householdId, 'jpg', newPhotoUri) : null
    const uploads = photo ? [photo] : []
    const details: PetDetails = {
      ...values,
      // PET_SCHEMA has refused a null species.
      species: values.species as Species,
      is_birth_date_estimated: values.birth_date !== null && values.is_birth_date_estimated,
      photo_key: photo?.key ?? values.photo_key
    }
    if (!pet) {
      const fields = { ...details, active: true, is_deactivated_by_plan: false }
      return writer.createRecord('pets', householdId, fields, uploads)
    }
    await writer.updateRecord('pets', pet, details, uploads)
    return pet.id
  }
}
