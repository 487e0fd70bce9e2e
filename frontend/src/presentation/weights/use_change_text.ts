import { useTranslation } from 'react-i18next'

import { countMonthsBetween } from '@/domain/calendar_date'
import type { Species, Weight } from '@/domain/records'
import { useFormatters } from '@/i18n/use_formatters'

import { formatWeightChange } from './weight_text'

/** Returns "+0,2 kg desde el 4 dic", or null when `weight` is the first. */
export function useChangeText(
  species: Species,
  weight: Weight | undefined,
  previous: Weight | undefined
): string | null {
  const { t } = useTranslation('weights')
  const formatters = useFormatters()
  if (!weight || !previous) return null

  const isRecent = countMonthsBetween(previous.on, weight.on) < 12
  const date = formatters.formatDate(previous.on, isRecent ? 'shortDayMonth' : 'short')
  const change = formatWeightChange(formatters, species, weight, previous)
  return change ? t('changeSince', { change, date }) : t('unchangedSince', { date })
}
