import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'

import { summarizeDay, type AgendaEvent } from '@/domain/agenda'
import { addToDate, type CalendarDate } from '@/domain/calendar_date'
import { getMonthStart, listMonthWeeks, listWeekDates } from '@/domain/calendar_grid'
import { capitalizeText } from '@/i18n/formatters'
import { useFormatters } from '@/i18n/use_formatters'
import {
  BAR_MAXIMUM_FONT_SCALE,
  colors,
  MINIMUM_TOUCH_SIZE,
  radius,
  shadows,
  spacing
} from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { IconButton } from '../../components/icon_button'
import { Touchable } from '../../components/touchable'
import { useToday } from '../../components/use_now'
import { CalendarDay } from './calendar_day'

const SWIPE_DISTANCE = 30
const SCROLL_DISTANCE = 15

interface AgendaCalendarProps {
  selectedDate: CalendarDate
  onSelect(date: CalendarDate): void
  events: AgendaEvent[]
}

/** A week strip that expands to a month. The arrows and a sideways swipe turn its page. */
export function AgendaCalendar({ selectedDate, onSelect, events }: AgendaCalendarProps): ReactNode {
  const { t } = useTranslation('agenda')
  const { formatDate } = useFormatters()
  const today = useToday()
  const [period, setPeriod] = useState<'week' | 'month'>('week')
  const isMonth = period === 'month'
  const weekDates = listWeekDates(selectedDate)
  const weeks = isMonth ? listMonthWeeks(selectedDate) : [weekDates]
  const title = capitalizeText(formatDate(selectedDate, 'monthYear'))
  const ToggleIcon = isMonth ? ChevronUp : ChevronDown

  function turnPage(direction: 1 | -1): void {
    onSelect(addToDate(selectedDate, direction, period))
  }

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
    .onEnd(({ translationX }) => turnPage(translationX < 0 ? 1 : -1))

  return (
    <View style={styles.calendar}>
      <View style={styles.heading}>
        <AppText
          variant="button"
          role="heading"
          maxFontSizeMultiplier={BAR_MAXIMUM_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        {selectedDate !== today && (
          <Touchable onPress={() => onSelect(today)} style={styles.control}>
            <AppText
              variant="label"
              color={colors.link}
              maxFontSizeMultiplier={BAR_MAXIMUM_FONT_SCALE}
            >
              {t('today')}
            </AppText>
          </Touchable>
        )}
        <IconButton
          icon={ChevronLeft}
          label={t(`${period}.previous`)}
          onPress={() => turnPage(-1)}
        />
        <IconButton icon={ChevronRight} label={t(`${period}.next`)} onPress={() => turnPage(1)} />
      </View>
      <View aria-hidden style={styles.week}>
        {weekDates.map((date) => (
          <AppText
            key={date}
            variant="small"
            align="center"
            maxFontSizeMultiplier={BAR_MAXIMUM_FONT_SCALE}
            style={styles.weekday}
          >
            {capitalizeText(formatDate(date, 'shortWeekday'))}
          </AppText>
        ))}
      </View>
      <GestureDetector gesture={swipe}>
        <View role="radiogroup" aria-label={title} collapsable={false}>
          {weeks.map((week) => (
            <View key={week[0]} style={styles.week}>
              {week.map((date) => (
                <CalendarDay
                  key={date}
                  date={date}
                  summary={summarizeDay(events, date, today)}
                  isSelected={date === selectedDate}
                  isToday={date === today}
                  isOutsideMonth={isMonth && getMonthStart(date) !== getMonthStart(selectedDate)}
                  onPress={() => onSelect(date)}
                />
              ))}
            </View>
          ))}
        </View>
      </GestureDetector>
      <Touchable
        aria-expanded={isMonth}
        onPress={() => setPeriod(isMonth ? 'week' : 'month')}
        style={styles.control}
      >
        <AppText variant="captionMedium" color={colors.link}>
          {t(isMonth ? 'week.show' : 'month.show')}
        </AppText>
        <ToggleIcon color={colors.link} size={18} />
      </Touchable>
    </View>
  )
}

const styles = StyleSheet.create({
  // Extends over the list's padding, which leaves each day 44 points wide on a 320-point screen.
  calendar: {
    marginHorizontal: -spacing.lg,
    marginTop: -spacing.lg,
    padding: spacing.xs,
    paddingBottom: 0,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    backgroundColor: colors.card,
    ...shadows.card
  },
  heading: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md },
  title: { flex: 1 },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingBottom: spacing.xs },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: MINIMUM_TOUCH_SIZE,
    minHeight: MINIMUM_TOUCH_SIZE
  }
})
