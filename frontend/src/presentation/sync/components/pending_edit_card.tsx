import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useFormatters } from '@/i18n/use_formatters'
import { useRecords } from '@/sync/hooks/use_records'
import type { OutboxEdit } from '@/sync/outbox/outbox_edit'
import { colors, spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { Badge } from '../../components/badge'
import { Card } from '../../components/card'
import { IconTile } from '../../components/icon_tile'
import { isLoggedType, RECORD_KINDS } from '../../records/record_kinds'
import { useRejectionText } from '../use_rejection_text'
import { RejectedEditActions } from './rejected_edit_actions'

const DEFAULT_KIND = { icon: CloudUpload, tone: 'primary' } as const

interface PendingEditCardProps {
  edit: OutboxEdit
}

export function PendingEditCard({ edit }: PendingEditCardProps): ReactNode {
  const { t } = useTranslation(['sync', 'records'])
  const { formatDateTime } = useFormatters()
  const rejectionText = useRejectionText(edit)
  const pet = useRecords('pets').rows.find(({ id }) => id === edit.petId)
  const title = [t(`records:types.${edit.recordType}.name`), edit.label, pet?.name]
  const kind = isLoggedType(edit.recordType) ? RECORD_KINDS[edit.recordType] : DEFAULT_KIND

  return (
    <Card>
      <View style={styles.heading}>
        <IconTile {...kind} />
        <View style={styles.texts}>
          <AppText variant="bodyMedium">{title.filter(Boolean).join(' · ')}</AppText>
          <AppText variant="caption">
            {t(`outbox.operations.${edit.operation}`)} · {formatDateTime(new Date(edit.createdAt))}
          </AppText>
          <Badge
            tone={edit.rejection ? 'danger' : 'warning'}
            label={t(edit.rejection ? 'badge.rejected' : 'badge.pending')}
          />
        </View>
      </View>
      {edit.rejection && (
        <>
          <AppText variant="body" color={colors.danger}>
            {rejectionText}
          </AppText>
          <RejectedEditActions edit={edit} />
        </>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  texts: { flex: 1, alignItems: 'flex-start', gap: spacing.xs }
})
