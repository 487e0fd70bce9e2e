import type { ReactNode } from 'react'

import type { DueItem } from '@/domain/due_items'
import type { Pet } from '@/domain/records'
import { useCanRecord } from '@/sync/hooks/use_household'

import { useToday } from '../../components/use_now'
import { useDueText } from '../use_due_text'
import { PetRecordRow } from './pet_record_row'
import { RenewButton } from './renew_button'

interface DueRecordRowProps {
  pet: Pet
  item: DueItem
  title: string
  lines?: string[]
  badge?: ReactNode
}

/** A record with an open next date: red when overdue, with a shortcut to log it once it is due. */
export function DueRecordRow({ pet, item, title, lines, badge }: DueRecordRowProps): ReactNode {
  const today = useToday()
  const canRenew = useCanRecord(pet) && item.dueOn <= today
  const dueText = useDueText()(item.dueOn)
  const isOverdue = dueText.isOverdue && pet.active

  return (
    <PetRecordRow
      recordType={item.recordType}
      record={item.record}
      title={title}
      lines={lines}
      badge={badge}
      status={{ text: dueText.absolute, tone: isOverdue ? 'danger' : undefined }}
      variant={isOverdue ? 'overdue' : 'default'}
      trailing={canRenew ? <RenewButton item={item} size="small" /> : undefined}
    />
  )
}
