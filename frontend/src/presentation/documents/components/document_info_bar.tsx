import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { toCalendarDate } from '@/domain/calendar_date'
import type { PetDocument } from '@/domain/records'
import { useFormatters } from '@/i18n/use_formatters'
import { useFileProgress } from '@/sync/hooks/use_file'
import { useRecordEdit } from '@/sync/hooks/use_outbox'
import { BAR_MAXIMUM_FONT_SCALE, colors, spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { ProgressBar } from '../../components/progress_bar'
import { useMemberName } from '../../records/use_member_name'
import { RejectedEditBanner } from '../../sync/components/rejected_edit_banner'
import { SyncBadge } from '../../sync/components/sync_badge'
import { useDocumentSummary } from '../use_document_summary'

interface DocumentInfoBarProps {
  record: PetDocument
}

export function DocumentInfoBar({ record }: DocumentInfoBarProps): ReactNode {
  const { t } = useTranslation(['documents', 'records'])
  const { formatDate } = useFormatters()
  const getSummary = useDocumentSummary()
  const getMemberName = useMemberName()
  const edit = useRecordEdit(record.id)
  const progress = useFileProgress(record.file_key)
  const isUploading = progress !== undefined && Boolean(edit?.uploads.length)

  return (
    <View style={styles.bar}>
      <View>
        <AppText variant="label" maxFontSizeMultiplier={BAR_MAXIMUM_FONT_SCALE}>
          {t(`types.${record.type}`)} · {getSummary(record)}
        </AppText>
        <AppText variant="caption" maxFontSizeMultiplier={BAR_MAXIMUM_FONT_SCALE}>
          {t('records:loggedBy', {
            name: getMemberName(record.created_by),
            date: formatDate(toCalendarDate(new Date(record.created_at)))
          })}
        </AppText>
      </View>
      {edit?.rejection ? (
        <RejectedEditBanner recordId={record.id} />
      ) : (
        <SyncBadge recordId={record.id} />
      )}
      {isUploading && (
        <ProgressBar
          fraction={progress}
          label={t('uploading', { percent: Math.round(progress * 100) })}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card
  }
})
