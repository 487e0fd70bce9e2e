import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'

import type { Species } from '@/domain/records'
import type { TimelineEntry } from '@/domain/timeline'
import { getClinicName } from '@/domain/visit_clinic'
import { getVaccineName } from '@/i18n/record_names'
import { useFormatters, useLanguage } from '@/i18n/use_formatters'
import { useCatalog } from '@/sync/hooks/use_account'
import { useHousehold } from '@/sync/hooks/use_household'
import { useRecords } from '@/sync/hooks/use_records'

import { formatWeight } from '../weights/weight_text'

export interface EntryText {
  typeName: string
  title: string
  /** Short facts for the row. */
  details: string[]
  /** Long or secondary text, which the row shows only where a search matched it. */
  hiddenDetails: string[]
}

type EntryContent = Pick<EntryText, 'title'> & Partial<EntryText>

/** Returns a stable function that describes a record of any type. */
export function useEntryText(): (entry: TimelineEntry, species: Species) => EntryText {
  const { t } = useTranslation([
    'timeline',
    'expenses',
    'records',
    'dewormings',
    'weights',
    'documents'
  ])
  const formatters = useFormatters()
  const language = useLanguage()
  const catalog = useCatalog()
  const { rows: clinics } = useRecords('clinics', { householdId: useHousehold().household.id })

  const getContent = useCallback(
    ({ recordType, record }: TimelineEntry, species: Species): EntryContent => {
      switch (recordType) {
        case 'vaccines':
          return {
            title: getVaccineName(catalog, record),
            details: [record.product],
            hiddenDetails: [record.name, record.batch]
          }
        case 'dewormings':
          return {
            title: record.product,
            details: [t(`dewormings:types.${record.deworming_type}.name`)],
            hiddenDetails: [record.batch]
          }
        case 'treatments':
          return {
            title: record.medicine,
            details: [record.dose],
            hiddenDetails: [record.instructions]
          }
        case 'weights':
          return {
            title: formatWeight(formatters, species, record.kg),
            details: record.bcs ? [t('weights:condition.short', { score: record.bcs })] : []
          }
        case 'visits':
          return {
            title: record.reason,
            details: [getClinicName(record, clinics)],
            hiddenDetails: [record.notes]
          }
        case 'feeding_slots':
          return {
            title: record.food,
            details: [formatters.formatTime(record.time), record.amount]
          }
        case 'documents':
          return { title: record.title, details: [t(`documents:types.${record.type}`)] }
        case 'expenses':
          return {
            title: formatters.formatCop(record.amount_cop),
            details: [t(`expenses:categories.${record.category}`)],
            hiddenDetails: [record.note, String(record.amount_cop)]
          }
        case 'stamps':
          return {
            title:
              catalog.stamps.find(({ code }) => code === record.code)?.title[language] ??
              record.code
          }
      }
    },
    [t, formatters, language, catalog, clinics]
  )

  return useCallback(
    (entry, species) => {
      const { title, details = [], hiddenDetails = [] } = getContent(entry, species)
      const typeName = t(`records:types.${entry.recordType}.name`)
      return { typeName, title, details: details.filter(Boolean), hiddenDetails }
    },
    [t, getContent]
  )
}
