import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useHousehold } from '@/sync/hooks/use_household'
import { usePendingRecordCount } from '@/sync/hooks/use_outbox'

import { Note } from '../../components/note'

interface OutdatedTotalsNoteProps {
  /** Undefined for the whole household. */
  petId: string | undefined
  isUnconfirmed: boolean
}

/** Says what the totals may lack: the server adds up only the expenses that it has. */
export function OutdatedTotalsNote({ petId, isUnconfirmed }: OutdatedTotalsNoteProps): ReactNode {
  const { t } = useTranslation('expenses')
  const householdId = useHousehold().household.id
  const count = usePendingRecordCount(['expenses'], { householdId, petId })

  if (count > 0) return <Note icon={CloudOff} text={t('totals.pendingChanges', { count })} />
  return isUnconfirmed && <Note icon={CloudOff} text={t('totals.unconfirmed')} />
}
