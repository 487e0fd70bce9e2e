import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { sortMembers } from '@/domain/memberships'
import type { Membership } from '@/domain/records'
import { useAccount } from '@/sync/hooks/use_account'
import { useRecords } from '@/sync/hooks/use_records'
import { useApi } from '@/sync/hooks/use_runtime'
import { spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { Banner } from '../../components/banner'
import { Button } from '../../components/button'
import { Card } from '../../components/card'
import { EmptyState } from '../../components/empty_state'
import { MemberAvatar } from '../../components/member_avatar'
import { Note } from '../../components/note'
import { Page } from '../../components/page'
import { RadioCard } from '../../components/radio_card'
import { useConfirm } from '../../components/use_confirm'
import { useSnackbar } from '../../components/use_snackbar'
import { useAction } from '../../errors/use_action'
import type { PageProps } from '../../navigation/screen_definition'
import { OnlineOnlyBanner } from '../components/online_only_banner'
import { useHouseholdAccess } from '../use_household_access'
import { NoAccessPage } from './no_access_page'

export function TransferHouseholdPage({
  route,
  navigation
}: PageProps<'TransferHousehold'>): ReactNode {
  const { householdId } = route.params
  const { t } = useTranslation(['household', 'common'])
  const api = useApi()
  const { replica } = useAccount().engine
  const confirm = useConfirm()
  const showSnackbar = useSnackbar()
  const access = useHouseholdAccess(householdId)
  const { rows: members } = useRecords('memberships', { householdId })
  const [selectedId, setSelectedId] = useState<string>()

  const transfer = useAction(async ({ id, display_name: name }: Membership) => {
    const isConfirmed = await confirm({
      title: t('transfer.confirmTitle', { name }),
      message: t('transfer.confirmMessage', { name }),
      confirmLabel: t('transfer.confirm')
    })
    if (!isConfirmed) return
    const household = await api.request('post', '/households/{id}/transfer', {
      path: { id: householdId },
      body: { membership_id: id }
    })
    await replica.storeRow('households', household)
    if (navigation.isFocused()) navigation.pop(2)
    showSnackbar({ message: t('transfer.done', { name }) })
  })

  if (!access) return <NoAccessPage reason="householdGone" />
  const { household, membership } = access
  const candidates = sortMembers(household, members).filter(({ id }) => id !== membership.id)
  const selected = candidates.find(({ id }) => id === selectedId)

  if (candidates.length === 0) {
    return (
      <Page title={t('transfer.title')}>
        <EmptyState
          illustration="members"
          title={t('transfer.emptyTitle')}
          message={t('transfer.emptyMessage')}
          action={{ label: t('common:actions.ok'), onPress: () => navigation.goBack() }}
        />
      </Page>
    )
  }
  return (
    <Page
      title={t('transfer.title')}
      footer={
        <Button
          label={t('common:actions.continue')}
          isDisabled={!selected}
          isLoading={transfer.isRunning}
          onPress={() => selected && transfer.run(selected)}
        />
      }
    >
      <OnlineOnlyBanner />
      <Card>
        <AppText variant="label">{t('transfer.question', { name: household.name })}</AppText>
        <View role="radiogroup" style={styles.candidates}>
          {candidates.map(({ id, display_name, role }) => (
            <RadioCard
              key={id}
              leading={<MemberAvatar name={display_name} />}
              title={display_name}
              description={t(`roles.${role}.name`)}
              hasShortDescription
              isSelected={id === selectedId}
              onPress={() => setSelectedId(id)}
            />
          ))}
        </View>
      </Card>
      <Note text={t('transfer.note')} />
      {household.plan !== 'free' && <Banner tone="warning" message={t('exit.subscription')} />}
    </Page>
  )
}

const styles = StyleSheet.create({ candidates: { gap: spacing.sm } })
