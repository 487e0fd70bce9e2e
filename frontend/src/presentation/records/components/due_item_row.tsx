import type { ReactNode } from 'react'

import type { DueItem } from '@/domain/due_items'
import { getDueItemName } from '@/i18n/record_names'
import { useCatalog } from '@/sync/hooks/use_account'
import { usePet } from '@/sync/hooks/use_household'

import { DueRecordRow } from './due_record_row'

interface DueItemRowProps {
  item: DueItem
}

/** A due date in a list that covers several pets. */
export function DueItemRow({ item }: DueItemRowProps): ReactNode {
  const name = getDueItemName(useCatalog(), item)
  const pet = usePet(item.record.pet_id)
  return pet && <DueRecordRow pet={pet} item={item} title={`${name} · ${pet.name}`} />
}
