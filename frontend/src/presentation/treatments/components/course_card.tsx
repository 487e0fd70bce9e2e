import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { CalendarDate } from '@/domain/calendar_date'
import { countByStatus, type DoseEntry } from '@/domain/dose_status'
import type { Treatment } from '@/domain/records'
import { getCourse } from '@/domain/treatment_course'
import { useFormatters } from '@/i18n/use_formatters'
import { radius, spacing, tones } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { Card } from '../../components/card'
import { ProgressBar } from '../../components/progress_bar'
import { useNow } from '../../components/use_now'
import { useTreatmentText } from '../use_treatment_text'

const COUNT_TONES = [
  ['given', tones.success],
  ['skipped', tones.warning],
  ['missed', tones.danger]
] as const

interface CourseCardProps {
  treatment: Treatment
  entries: DoseEntry[]
  /** The first day of `entries`, when they are not the whole course. */
  countedSince: CalendarDate | null
}

export function CourseCard({ treatment, entries, countedSince }: CourseCardProps): ReactNode {
  const { t } = useTranslation('treatments')
  const { formatDate } = useFormatters()
  const now = useNow()
  const courseText = useTreatmentText().describeCourse(treatment, now)
  const { status, dayNumber, dayCount } = getCourse(treatment, now)
  const counts = countByStatus(entries, now)

  return (
    <Card>
      <AppText variant="section">{courseText}</AppText>
      {dayCount !== null && status !== 'stopped' && (
        <ProgressBar fraction={dayNumber / dayCount} label={courseText} />
      )}
      <View style={styles.counts}>
        {COUNT_TONES.map(([doseStatus, tone]) => {
          const count = counts[doseStatus]
          const { color, tint } = count > 0 ? tone : tones.neutral
          return (
            <View key={doseStatus} accessible style={[styles.count, { backgroundColor: tint }]}>
              <AppText variant="title" color={color}>
                {count}
              </AppText>
              <AppText variant="caption" color={color} align="center">
                {t(`counts.${doseStatus}`, { count })}
              </AppText>
            </View>
          )
        })}
      </View>
      {countedSince && (
        <AppText variant="caption">{t('counts.since', { date: formatDate(countedSince) })}</AppText>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  count: {
    flexGrow: 1,
    minWidth: 72,
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radius.row
  }
})
