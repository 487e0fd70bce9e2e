import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import type { ReportStep } from '@/sync/reports/download_report'
import { colors, spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { Card } from '../../components/card'
import { PageIntro } from '../../components/page_intro'
import { ProgressBar } from '../../components/progress_bar'

const FRACTION_BY_STEP: Record<ReportStep, number> = {
  queued: 0.15,
  delayed: 0.15,
  rendering: 0.55,
  downloading: 0.9
}

interface ReportProgressProps {
  petName: string
  step: ReportStep
}

export function ReportProgress({ petName, step }: ReportProgressProps): ReactNode {
  const { t } = useTranslation('reports')
  const label = t(`progress.steps.${step}`)
  return (
    <>
      <PageIntro
        illustration="documents"
        title={t('progress.title', { name: petName })}
        message={t('progress.message')}
      />
      <Card>
        <View style={styles.row}>
          <ActivityIndicator color={colors.primary} aria-hidden />
          <AppText variant="bodyMedium" aria-live="polite" style={styles.label}>
            {label}
          </AppText>
        </View>
        <ProgressBar fraction={FRACTION_BY_STEP[step]} label={label} />
      </Card>
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 }
})
