import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { TimelineEntry } from '@/domain/timeline'
import { usePet } from '@/sync/hooks/use_household'

import { PetRecordRow } from '../../records/components/pet_record_row'
import { useEntryText } from '../../timeline/use_entry_text'

interface LoggedEventRowProps {
  entry: TimelineEntry
}

/** Something that was done on the selected day. */
export function LoggedEventRow({ entry }: LoggedEventRowProps): ReactNode {
  const { t } = useTranslation('agenda')
  const pet = usePet(entry.record.pet_id)
  const getEntryText = useEntryText()
  if (!pet || entry.recordType === 'stamps') return null
  const { title, typeName } = getEntryText(entry, pet.species)

  return (
    <PetRecordRow
      recordType={entry.recordType}
      record={entry.record}
      title={`${title} · ${pet.name}`}
      status={{ text: t('logged', { type: typeName }), tone: 'success' }}
    />
  )
}
