import { object } from 'yup'

import type { Pet, RecordFields, Species } from '@/domain/records'

import {
  createChoiceRule,
  createNameRule,
  createOptionalNameRule,
  createOptionalPastDateRule,
  createTagListRule
} from '../components/form/form_rules'

export type PetDetails = Omit<RecordFields<'pets'>, 'active' | 'is_deactivated_by_plan'>

export interface PetFormValues extends Omit<PetDetails, 'species'> {
  species: Species | null
  /** A photo chosen in this form. It replaces `photo_key` on save. */
  newPhotoUri: string | null
}

export const PET_SCHEMA = object({
  name: createNameRule(),
  species: createChoiceRule(),
  birth_date: createOptionalPastDateRule(),
  breed: createOptionalNameRule(),
  color: createOptionalNameRule(),
  microchip_number: createOptionalNameRule(),
  allergies: createTagListRule(),
  conditions: createTagListRule()
})

export function createPetFormValues(pet: Pet | undefined): PetFormValues {
  return {
    name: pet?.name ?? '',
    species: pet?.species ?? null,
    sex: pet?.sex ?? 'unknown',
    birth_date: pet?.birth_date ?? null,
    is_birth_date_estimated: pet?.is_birth_date_estimated ?? false,
    rescued: pet?.rescued ?? false,
    allergies: pet?.allergies ?? [],
    conditions: pet?.conditions ?? [],
    is_neutered: pet?.is_neutered ?? false,
    breed: pet?.breed ?? '',
    color: pet?.color ?? '',
    microchip_number: pet?.microchip_number ?? '',
    photo_key: pet?.photo_key ?? null,
    newPhotoUri: null
  }
}
