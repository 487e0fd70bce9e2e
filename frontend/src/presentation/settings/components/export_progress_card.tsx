import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import type { ExportProgress } from '@/sync/export/account_export'
import { colors, spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { Card } from '../../components/card'
import { ProgressBar } from '../../components/progress_bar'

const RECORDS_SHARE = 0.1
const FILES_SHARE = 0.7
const ARCHIVE_SHARE = 0.2

interface ExportProgressCardProps {
  progress: ExportProgress
}

export function ExportProgressCard({ progress }: ExportProgressCardProps): ReactElement {
  const { t } = useTranslation('settings')
  const label =
    progress.step === 'files'
      ? t('export.steps.files', {
          position: progress.completedCount + 1,
          total: progress.totalCount
        })
      : t(`export.steps.${progress.step}`)

  return (
    <Card>
      <View style={styles.row}>
        <ActivityIndicator color={colors.primary} />
        <AppText variant="bodyMedium" style={styles.label}>
          {label}
        </AppText>
      </View>
      <ProgressBar fraction={getOverallFraction(progress)} label={label} />
      <AppText variant="caption">{t('export.keepOpen')}</AppText>
    </Card>
  )
}

function getOverallFraction(progress: ExportProgress): number {
  switch (progress.step) {
    case 'records':
      return RECORDS_SHARE / 2
    case 'files':
      return RECORDS_SHARE + (FILES_SHARE * progress.completedCount) / progress.totalCount
    case 'archive':
      return RECORDS_SHARE + FILES_SHARE + ARCHIVE_SHARE * progress.fraction
  }
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 }
})
