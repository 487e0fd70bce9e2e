import type { ReactNode } from 'react'

import type { Pet } from '@/domain/records'
import { findExcerpt } from '@/domain/search_excerpt'
import type { TimelineEntry } from '@/domain/timeline'
import { useFormatters } from '@/i18n/use_formatters'

import { RECORD_ICONS } from '../../components/record_icons'
import { RecordRow } from '../../components/record_row'
import { useAppNavigation } from '../../navigation/use_app_navigation'
import { PetRecordRow } from '../../records/components/pet_record_row'
import { useEntryText } from '../use_entry_text'

interface TimelineEntryRowProps {
  pet: Pet
  entry: TimelineEntry
  query: string
}

export function TimelineEntryRow({ pet, entry, query }: TimelineEntryRowProps): ReactNode {
  const { formatDate } = useFormatters()
  const navigation = useAppNavigation()
  const { typeName, title, details, hiddenDetails } = useEntryText()(entry, pet.species)
  const lines = [`${typeName} · ${formatDate(entry.date)}`, details.join(' · ')]
  const visibleText = [title, ...lines].join(' ')
  lines.push(findExcerpt(hiddenDetails.join('\n'), visibleText, query))

  if (entry.recordType !== 'stamps') {
    const { recordType, record } = entry
    return <PetRecordRow recordType={recordType} record={record} title={title} lines={lines} />
  }
  return (
    <RecordRow
      tone="stamp"
      icon={RECORD_ICONS.stamp}
      title={title}
      lines={lines}
      onPress={() => navigation.popTo('PetRecord', { petId: pet.id, tab: 'stamps' })}
    />
  )
}
