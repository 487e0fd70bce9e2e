import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useHousehold } from '@/sync/hooks/use_household'
import { useOutboxEdits } from '@/sync/hooks/use_outbox'

import { Note } from '../../components/note'

interface OutdatedTotalsNoteProps {
  /** Undefined for the whole household. */
  petId: string | undefined
  isUnconfirmed: boolean
}

/** Says what the totals may lack: the server adds up only the expenses that it has. */
export function OutdatedTotalsNote({ petId, isUnconfirmed }: OutdatedTotalsNoteProps): ReactNode {
  const { t } = useTranslation('expenses')
  const { household } = useHousehold()
  const edits = useOutboxEdits().filter(
    (edit) =>
      edit.recordType === 'expenses' &&
      (petId ? edit.petId === petId : edit.householdId === household.id)
  )
  const count = new Set(edits.map((edit) => edit.recordId)).size

  if (count > 0) return <Note icon={CloudOff} text={t('totals.pendingChanges', { count })} />
  return isUnconfirmed && <Note icon={CloudOff} text={t('totals.unconfirmed')} />
}
