import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { DaySummary } from '@/domain/agenda'
import type { CalendarDate } from '@/domain/calendar_date'
import { useFormatters } from '@/i18n/use_formatters'
import { BAR_MAXIMUM_FONT_SCALE, colors, MINIMUM_TOUCH_SIZE, tones } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { Touchable } from '../../components/touchable'
import { RECORD_KINDS } from '../../records/record_kinds'

const CIRCLE_SIZE = 36
const DOT_SIZE = 6

interface CalendarDayProps {
  date: CalendarDate
  summary: DaySummary
  isSelected: boolean
  isToday: boolean
  isOutsideMonth: boolean
  onPress(): void
}

export function CalendarDay({
  date,
  summary: { categories, hasOverdue },
  isSelected,
  isToday,
  isOutsideMonth,
  onPress
}: CalendarDayProps): ReactNode {
  const { t } = useTranslation('agenda')
  const { formatDate } = useFormatters()
  const labelParts = [
    formatDate(date, 'weekday'),
    isToday && t('today'),
    ...categories.map((category) => t(`categories.${category}`)),
    hasOverdue && t('sections.overdue')
  ]

  function getTextColor(): string {
    if (isSelected) return colors.onPrimary
    if (hasOverdue) return colors.danger
    return isOutsideMonth ? colors.textSecondary : colors.text
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={styles.day}
    >
      <View
        style={[
          styles.circle,
          isToday && styles.today,
          hasOverdue && styles.overdue,
          isSelected && styles.selected
        ]}
      >
        <AppText
          variant={isOutsideMonth ? 'caption' : 'bodyMedium'}
          color={getTextColor()}
          maxFontSizeMultiplier={BAR_MAXIMUM_FONT_SCALE}
        >
          {Number(date.slice(8))}
        </AppText>
      </View>
      <View style={styles.dots}>
        {categories.map((category) => (
          <View
            key={category}
            style={[styles.dot, { backgroundColor: tones[RECORD_KINDS[category].tone].color }]}
          />
        ))}
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  day: { flex: 1, minHeight: MINIMUM_TOUCH_SIZE, alignItems: 'center', gap: 2, paddingBottom: 4 },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CIRCLE_SIZE / 2,
    overflow: 'hidden'
  },
  today: { borderWidth: 1.5, borderColor: colors.primary },
  overdue: { backgroundColor: tones.danger.tint },
  selected: { backgroundColor: colors.primary },
  dots: { flexDirection: 'row', gap: 2, height: DOT_SIZE },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 }
})
