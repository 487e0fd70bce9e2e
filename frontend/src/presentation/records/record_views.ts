import type { ComponentType } from 'react'

import type { Pet, Row } from '@/domain/records'

import type { LoggedType } from './record_kinds'

export interface RecordTabProps {
  pet: Pet
}

export interface RecordFormProps<Type extends LoggedType> {
  pet: Pet
  /** The record being edited, as it was when the form opened. Absent for a new record. */
  record?: Row<Type>
  /** The due record that the new record follows. */
  renewedRecord?: Row<Type>
  /** The pet's other records of this type. */
  history: Row<Type>[]
  /** Vaccines only: the group to preselect. */
  vaccineGroup?: string
}

export interface RecordDetailProps<Type extends LoggedType> {
  pet: Pet
  record: Row<Type>
  /** All of the pet's records of this type, `record` included. */
  records: Row<Type>[]
}

/** What a record type supplies to the shared pet record, form and detail screens. */
export interface RecordViews<Type extends LoggedType> {
  Tab: ComponentType<RecordTabProps>
  Form: ComponentType<RecordFormProps<Type>>
  Detail: ComponentType<RecordDetailProps<Type>>
}
