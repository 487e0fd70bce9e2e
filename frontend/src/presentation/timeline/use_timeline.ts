import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import type { CalendarDate } from '@/domain/calendar_date'
import { getMonthStart } from '@/domain/calendar_grid'
import type { Pet } from '@/domain/records'
import { matchesQuery } from '@/domain/search_text'
import {
  listDoseMonths,
  listTimelineItems,
  type TimelineEntry,
  type TimelineItem,
  type TimelineType
} from '@/domain/timeline'
import { useFormatters } from '@/i18n/use_formatters'
import type { LoadState } from '@/sync/hooks/use_records'

import { useToday } from '../components/use_now'
import { useEntryText } from './use_entry_text'
import { useTimelineEntries } from './use_timeline_entries'

interface Timeline extends LoadState {
  items: TimelineItem[]
  /** The types that the pet has records of, whatever the query and the filter. */
  recordTypes: Set<TimelineType>
}

/** Lists the pet's records of `recordType` (null for all) that contain every word of `query`. */
export function useTimeline(pet: Pet, query: string, recordType: TimelineType | null): Timeline {
  const { t } = useTranslation('timeline')
  const { formatDate } = useFormatters()
  const today = useToday()
  const getEntryText = useEntryText()
  const { entries, ...loadState } = useTimelineEntries(pet.id)
  const isSearching = query.trim() !== ''

  // Built when a search starts, not on opening the page and not on each keystroke.
  const searchTexts = useMemo(() => {
    if (!isSearching) return null
    const monthNames = new Map<CalendarDate, string>()
    const textByEntry = new Map<TimelineEntry, string>()
    for (const entry of entries) {
      const monthStart = getMonthStart(entry.date)
      const monthName = monthNames.get(monthStart) ?? formatDate(monthStart, 'monthYear')
      monthNames.set(monthStart, monthName)
      const { typeName, title, details, hiddenDetails } = getEntryText(entry, pet.species)
      textByEntry.set(entry, [typeName, title, ...details, ...hiddenDetails, monthName].join(' '))
    }
    return textByEntry
  }, [isSearching, entries, formatDate, getEntryText, pet.species])

  const items = useMemo(() => {
    const typeEntries = entries.filter((entry) => !recordType || entry.recordType === recordType)
    const treatments = typeEntries.flatMap((entry) =>
      entry.recordType === 'treatments' ? entry.record : []
    )
    const doseMonths = listDoseMonths(treatments, today).filter(({ monthStart, medicines }) =>
      matchesQuery(
        [t('doses.title', { month: formatDate(monthStart, 'monthYear') }), ...medicines].join(' '),
        query
      )
    )
    const matches = typeEntries.filter(
      (entry) => !searchTexts || matchesQuery(searchTexts.get(entry) ?? '', query)
    )
    return listTimelineItems(matches, doseMonths)
  }, [entries, recordType, searchTexts, query, today, t, formatDate])

  const recordTypes = useMemo(() => new Set(entries.map((entry) => entry.recordType)), [entries])
  return { items, recordTypes, ...loadState }
}
