import type { components } from '@/api/schema'

export type Schemas = components['schemas']

type SyncChanges = Required<Schemas['SyncPage']['changes']>

export type RecordType = keyof SyncChanges
export type Row<Type extends RecordType = RecordType> = SyncChanges[Type][number]

/** The types whose rows belong to one pet. */
export type PetRecordType = Exclude<RecordType, 'households' | 'memberships' | 'pets' | 'clinics'>

type ServerManagedField =
  'id' | 'household_id' | 'version' | 'created_at' | 'created_by' | 'deleted_at'

/** A row without the fields that every record type shares. */
export type RecordFields<Type extends RecordType> = Omit<Row<Type>, ServerManagedField>

export type Book = Schemas['Book']
export type MonthlyTotal = Schemas['MonthlyTotal']

export type Household = Row<'households'>
export type Membership = Row<'memberships'>
export type Pet = Row<'pets'>
export type Clinic = Row<'clinics'>
export type Vaccine = Row<'vaccines'>
export type Deworming = Row<'dewormings'>
export type Treatment = Row<'treatments'>
export type Dose = Row<'doses'>
export type Weight = Row<'weights'>
export type Visit = Row<'visits'>
export type FeedingSlot = Row<'feeding_slots'>
export type PetDocument = Row<'documents'>
export type Expense = Row<'expenses'>
export type Stamp = Row<'stamps'>

export type Catalog = Schemas['Catalog']
export type User = Schemas['User']
export type Role = Membership['role']
export type Species = Pet['species']

export type PetIdentity = Pick<Pet, 'id' | 'household_id'>

export function getPetId(row: Row): string | null {
  return 'pet_id' in row ? row.pet_id : null
}
