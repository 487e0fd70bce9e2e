import ListChecks from 'lucide-react-native/icons/list-checks'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { Pet } from '@/domain/records'
import type { TimelineItem } from '@/domain/timeline'
import { capitalizeText } from '@/i18n/formatters'
import { useFormatters } from '@/i18n/use_formatters'

import { RecordRow } from '../../components/record_row'
import { SectionHeader } from '../../components/section_header'
import { useAppNavigation } from '../../navigation/use_app_navigation'
import { TimelineEntryRow } from './timeline_entry_row'

interface TimelineItemRowProps {
  pet: Pet
  item: TimelineItem
  query: string
}

export function TimelineItemRow({ pet, item, query }: TimelineItemRowProps): ReactNode {
  const { t } = useTranslation('timeline')
  const { formatDate, formatList } = useFormatters()
  const navigation = useAppNavigation()

  if (item.kind === 'record') return <TimelineEntryRow pet={pet} entry={item.entry} query={query} />
  if (item.kind === 'month') {
    return <SectionHeader title={capitalizeText(formatDate(item.monthStart, 'monthYear'))} />
  }
  const { monthStart, medicines } = item.doseMonth
  return (
    <RecordRow
      tone="medicine"
      icon={ListChecks}
      title={t('doses.title', { month: formatDate(monthStart, 'monthYear') })}
      lines={[formatList(medicines)]}
      onPress={() => navigation.navigate('MonthDoses', { petId: pet.id, monthStart })}
    />
  )
}
