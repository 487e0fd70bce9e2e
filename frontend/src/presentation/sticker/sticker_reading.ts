import { listVaccineGroups } from '@/domain/vaccine_schedule'
import type { VaccineSticker } from '@/domain/vaccine_sticker'

import {
  selectGroups,
  type VaccineFormContext,
  type VaccineFormValues
} from '../vaccines/vaccine_form_model'

type StickerField = 'groups' | 'product' | 'batch'

export interface StickerReading {
  outcome: 'complete' | 'partial' | 'otherSpecies' | 'nothing' | 'unreadableImage'
  changes: Partial<VaccineFormValues>
  /** What the user still has to enter. */
  missingFields: StickerField[]
}

/** Returns what `sticker` changes in the vaccine form. A field that was not read keeps its value. */
export function createStickerReading(
  { catalog, pet, record }: VaccineFormContext,
  values: VaccineFormValues,
  { product, batch, vaccineGroups }: VaccineSticker
): StickerReading {
  if (!product && !batch) return { outcome: 'nothing', changes: {}, missingFields: [] }

  const changes: Partial<VaccineFormValues> = {
    ...(product && { product }),
    ...(batch && { batch })
  }
  const speciesGroups = listVaccineGroups(catalog, pet.species).map((group) => group.code)
  // A species without a schedule has a name field in place of the groups.
  if (speciesGroups.length === 0) changes.name = values.name || (product ?? '')
  else if (vaccineGroups.some((group) => !speciesGroups.includes(group))) {
    return { outcome: 'otherSpecies', changes, missingFields: [] }
  }
  // Adding groups to a saved vaccine would repeat the records that were saved with it.
  else if (vaccineGroups.length > 0 && !record) {
    Object.assign(changes, selectGroups(values, vaccineGroups))
  }

  const isFilled = { groups: record ?? changes.groups ?? changes.name, product, batch }
  const missingFields = (['groups', 'product', 'batch'] as const).filter((name) => !isFilled[name])
  return { outcome: missingFields.length === 0 ? 'complete' : 'partial', changes, missingFields }
}
