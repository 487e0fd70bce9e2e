import type { RecordType, Row } from '@/domain/records'

import { SAMPLE_HOUSEHOLD_ID, SAMPLE_USER_ID } from '../../dev/memory_server/record_defaults'
import { buildRow } from '../../dev/memory_server/record_store'

export { buildUser } from '../../dev/memory_server/account_store'
export { loadCatalog } from '../../dev/memory_server/catalog'
export {
  SAMPLE_HOUSEHOLD_ID,
  SAMPLE_PET_ID,
  SAMPLE_USER_ID
} from '../../dev/memory_server/record_defaults'

let latestCreationMs = Date.parse('2025-01-10T13:00:00Z')

/** A built row has a new id, and a `created_at` later than that of every row built before it. */
function createBuilder<Type extends RecordType>(recordType: Type, defaults?: Partial<Row<Type>>) {
  return (fields?: Partial<Row<Type>>): Row<Type> => {
    latestCreationMs += 1000
    const creation = {
      created_at: new Date(latestCreationMs).toISOString(),
      created_by: SAMPLE_USER_ID
    }
    return buildRow(recordType, { ...creation, ...defaults, ...fields } as Partial<Row<Type>>)
  }
}

export const buildHousehold = createBuilder('households', { id: SAMPLE_HOUSEHOLD_ID })
export const buildMembership = createBuilder('memberships')
export const buildPet = createBuilder('pets')
export const buildClinic = createBuilder('clinics')
export const buildVaccine = createBuilder('vaccines')
export const buildDeworming = createBuilder('dewormings')
export const buildTreatment = createBuilder('treatments')
export const buildDose = createBuilder('doses')
export const buildWeight = createBuilder('weights')
export const buildVisit = createBuilder('visits')
export const buildFeedingSlot = createBuilder('feeding_slots')
export const buildDocument = createBuilder('documents')
export const buildExpense = createBuilder('expenses')
export const buildStamp = createBuilder('stamps', { source: 'auto' })
