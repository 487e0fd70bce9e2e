import type { Pet, Row } from '@/domain/records'
import { useCanRecord } from '@/sync/hooks/use_household'

import { useAppNavigation } from '../navigation/use_app_navigation'
import type { LoggedType } from './record_kinds'

/** Returns the handler that opens the record's form, or undefined when the record is read-only. */
export function useEditRecord(
  recordType: LoggedType,
  pet: Pet,
  record: Row
): (() => void) | undefined {
  const navigation = useAppNavigation()
  if (!useCanRecord(pet)) return undefined
  return () => navigation.navigate('RecordForm', { recordType, petId: pet.id, recordId: record.id })
}
