import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { getDoseContent, getDueDate, type DoseEntry } from '@/domain/dose_status'
import { useFormatters } from '@/i18n/use_formatters'
import { spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { Card } from '../../components/card'
import { IconTile } from '../../components/icon_tile'
import { useToday } from '../../components/use_now'
import { DetailLine } from '../../records/components/detail_line'
import { RECORD_KINDS } from '../../records/record_kinds'
import { useDoseText } from '../use_dose_text'

interface DoseCardProps {
  entry: DoseEntry
}

/** What to give and when. */
export function DoseCard({ entry }: DoseCardProps): ReactNode {
  const { dose, treatment } = entry
  const { t } = useTranslation('treatments')
  const { formatDateNearToday, formatTime } = useFormatters()
  const { describeAmount } = useDoseText()
  const date = formatDateNearToday(getDueDate(dose), useToday())

  return (
    <Card>
      <View style={styles.heading}>
        <IconTile {...RECORD_KINDS.treatments} size={48} />
        <View style={styles.headingText}>
          <AppText variant="section">{getDoseContent(entry).medicine}</AppText>
          <AppText>{describeAmount(entry)}</AppText>
        </View>
      </View>
      <DetailLine
        label={t('dose.dueAt')}
        value={`${date} · ${formatTime(new Date(dose.due_at))}`}
      />
      {!!treatment.instructions && (
        <DetailLine label={t('fields.instructions')} value={treatment.instructions} />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  headingText: { flex: 1 }
})
