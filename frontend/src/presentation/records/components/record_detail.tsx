import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash-2'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { toCalendarDate } from '@/domain/calendar_date'
import type { DueItem } from '@/domain/due_items'
import type { Pet, Row } from '@/domain/records'
import { useFormatters } from '@/i18n/use_formatters'
import { useCanRecord } from '@/sync/hooks/use_household'
import { spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { Button } from '../../components/button'
import { Card } from '../../components/card'
import { IconTile } from '../../components/icon_tile'
import { Page } from '../../components/page'
import { useAction } from '../../errors/use_action'
import { useAppNavigation } from '../../navigation/use_app_navigation'
import { RejectedEditBanner } from '../../sync/components/rejected_edit_banner'
import { SyncBadge } from '../../sync/components/sync_badge'
import { RECORD_KINDS, type LoggedType } from '../record_kinds'
import { useDeleteRecord } from '../use_delete_record'
import { useEditRecord } from '../use_edit_record'
import { useMemberName } from '../use_member_name'
import { DetailLine, type DetailLineProps } from './detail_line'
import { DueSection } from './due_section'
import { RenewButton } from './renew_button'

interface RecordDetailScaffoldProps {
  recordType: LoggedType
  pet: Pet
  record: Row<LoggedType>
  title: string
  /** A line with an empty `value` is left out. */
  lines: DetailLineProps[]
  /** The record's open next date, and a message that says where the date came from. */
  due?: { item: DueItem; message: string } | null
  canDelete?: boolean
  footer?: ReactNode
  children?: ReactNode
}

/** The detail page of a pet record: its fields, who logged it, and Edit and Delete. */
export function RecordDetail({
  recordType,
  pet,
  record,
  title,
  lines,
  due,
  canDelete = true,
  footer,
  children
}: RecordDetailScaffoldProps): ReactNode {
  const { t } = useTranslation(['records', 'common'])
  const { formatDate } = useFormatters()
  const navigation = useAppNavigation()
  const canRecord = useCanRecord(pet)
  const getMemberName = useMemberName()
  const deleteRecord = useDeleteRecord()
  const deletion = useAction(async () => {
    await deleteRecord(recordType, record)
    navigation.goBack()
  })
  const openForm = useEditRecord(recordType, pet, record)

  return (
    <Page
      title={t(`types.${recordType}.name`)}
      actions={openForm && [{ icon: Pencil, label: t('common:actions.edit'), onPress: openForm }]}
      footer={due && canRecord ? <RenewButton item={due.item} size="large" /> : footer}
    >
      <RejectedEditBanner recordId={record.id} />
      <Card>
        <View style={styles.heading}>
          <IconTile {...RECORD_KINDS[recordType]} size={48} />
          <View style={styles.headingText}>
            <AppText variant="section">{title}</AppText>
            <AppText variant="caption">{pet.name}</AppText>
            <SyncBadge recordId={record.id} />
          </View>
        </View>
        {lines.map((line) => (line.value ? <DetailLine key={line.label} {...line} /> : null))}
      </Card>
      {due && <DueSection pet={pet} {...due} />}
      {children}
      <AppText variant="caption" align="center">
        {t('loggedBy', {
          name: getMemberName(record.created_by),
          date: formatDate(toCalendarDate(new Date(record.created_at)))
        })}
      </AppText>
      {canRecord && canDelete && (
        <Button
          variant="dangerText"
          icon={Trash}
          label={t('common:actions.delete')}
          onPress={deletion.run}
        />
      )}
    </Page>
  )
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  headingText: { flex: 1, alignItems: 'flex-start' }
})
