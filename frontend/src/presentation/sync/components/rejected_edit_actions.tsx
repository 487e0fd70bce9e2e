import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useRecordWriter } from '@/sync/hooks/use_account'
import { useHouseholds, useSelectHousehold } from '@/sync/hooks/use_household'
import type { OutboxEdit } from '@/sync/outbox/outbox_edit'
import { spacing } from '@/theme/tokens'

import { Button } from '../../components/button'
import { useConfirm } from '../../components/use_confirm'
import { useAction } from '../../errors/use_action'
import { useAppNavigation } from '../../navigation/use_app_navigation'
import { isLoggedType } from '../../records/record_kinds'

const FIXABLE_CODES = [
  'validation_error',
  'file_empty',
  'file_type_unsupported',
  'file_damaged',
  'file_too_large'
]

interface RejectedEditActionsProps {
  edit: OutboxEdit
}

export function RejectedEditActions({ edit }: RejectedEditActionsProps): ReactNode {
  const { t } = useTranslation(['sync', 'common'])
  const navigation = useAppNavigation()
  const writer = useRecordWriter()
  const confirm = useConfirm()
  const selectHousehold = useSelectHousehold()
  const access = useHouseholds().find(({ household }) => household.id === edit.householdId)
  const { recordType, recordId, petId, rejection } = edit

  const retry = useAction(() => writer.retryEdit(edit))
  const discard = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('outbox.discardTitle', { count: writer.listEditsToDiscard(edit).length }),
      message: t('outbox.discardMessage'),
      confirmLabel: t('common:actions.discard'),
      isDestructive: true
    })
    if (isConfirmed) await writer.discardEdit(edit)
  })
  const fix = useAction(async () => {
    await selectHousehold(edit.householdId)
    if (rejection?.code === 'plan_limit_reached') navigation.navigate('Plan')
    else if (recordType === 'pets') navigation.navigate('PetForm', { petId: recordId })
    else if (recordType === 'clinics') navigation.navigate('Clinics')
    else if (petId && isLoggedType(recordType)) {
      navigation.navigate('RecordForm', { recordType, petId, recordId })
    }
  })
  const fixLabels: Record<string, string | undefined> = {
    ...Object.fromEntries(FIXABLE_CODES.map((code) => [code, t('outbox.fix')])),
    plan_limit_reached: access?.isOwner ? t('common:actions.seePlans') : undefined
  }
  const fixLabel = access?.canRecord && rejection && fixLabels[rejection.code]
  const retryLabel =
    rejection?.code === 'record_deleted' ? t('outbox.restore') : t('common:actions.retry')

  return (
    <View style={styles.actions}>
      {fixLabel ? <Button size="small" label={fixLabel} onPress={fix.run} /> : null}
      {access && <Button size="small" variant="outline" label={retryLabel} onPress={retry.run} />}
      <Button
        size="small"
        variant="dangerText"
        label={t('common:actions.discard')}
        onPress={discard.run}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm }
})
