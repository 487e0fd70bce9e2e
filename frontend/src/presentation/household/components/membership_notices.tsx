import { StackActions } from '@react-navigation/native'
import { useEffect, useEffectEvent, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { compareMemberships, hasEnded, type MembershipSnapshot } from '@/domain/memberships'
import { useFormatters } from '@/i18n/use_formatters'
import { useAccount } from '@/sync/hooks/use_account'
import { useHouseholds, useSelectedHousehold } from '@/sync/hooks/use_household'
import { useIsOffline } from '@/sync/hooks/use_runtime'

import { useConfirm } from '../../components/use_confirm'
import { useNow } from '../../components/use_now'
import { useSnackbar } from '../../components/use_snackbar'
import { describeError } from '../../errors/describe_error'
import { useAppNavigation } from '../../navigation/use_app_navigation'
import { EXITING_HOUSEHOLD_ID, MEMBERSHIP_SNAPSHOTS } from '../household_preferences'

/** Tells the user when their role changes or they lose a household, even after a restart. */
export function MembershipNotices(): ReactNode {
  const { t } = useTranslation(['household', 'common'])
  const { formatList } = useFormatters()
  const navigation = useAppNavigation()
  const confirm = useConfirm()
  const showSnackbar = useSnackbar()
  const { engine, preferences } = useAccount()
  const households = useHouseholds()
  const selectedId = useSelectedHousehold()?.household.id
  const positions = useStore(engine.replica.cursors.positions)
  const isOffline = useIsOffline()
  const now = useNow()

  function showError(error: unknown): void {
    showSnackbar({ message: describeError(error) })
  }

  async function announceLoss(lost: MembershipSnapshot[]): Promise<void> {
    const isExpiry = lost.every((snapshot) => hasEnded(snapshot, new Date()))
    await confirm({
      illustration: 'locked',
      title: t('notices.lostTitle', { name: formatList(lost.map((item) => item.householdName)) }),
      message: `${t(isExpiry ? 'notices.ended' : 'notices.removed')} ${t('notices.erased')}`,
      confirmLabel: t('common:actions.ok'),
      cancelLabel: null
    })
    // Open screens would otherwise go on with the household that is selected next. This comes
    // last because the notice would replace a form's discard dialog.
    if (selectedId && lost.some(({ isSelected }) => isSelected)) {
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }))
    }
  }

  const announceChanges = useEffectEvent((current: MembershipSnapshot[], ids: string[]) => {
    const previous = preferences.getValue(MEMBERSHIP_SNAPSHOTS)
    const { snapshots, lost, withNewRole } = compareMemberships(previous, current, ids)
    if (JSON.stringify(snapshots) === JSON.stringify(previous)) return
    preferences.setValue(MEMBERSHIP_SNAPSHOTS, snapshots).catch(showError)

    for (const { role, householdName: name } of withNewRole) {
      showSnackbar({ message: t('notices.newRole', { name, role: t(`roles.${role}.name`) }) })
    }
    const exitingId = preferences.getValue(EXITING_HOUSEHOLD_ID)
    const unexpected = lost.filter(({ household_id }) => household_id !== exitingId)
    if (unexpected.length > 0) void announceLoss(unexpected)
    if (unexpected.length < lost.length) {
      preferences.setValue(EXITING_HOUSEHOLD_ID, null).catch(showError)
    }
  })

  const eraseHousehold = useEffectEvent((householdId: string) => {
    const remainingIds = Object.keys(positions).filter((id) => id !== householdId)
    engine.replica.setHouseholds(remainingIds).catch(showError)
  })

  useEffect(() => {
    const current = households.map(({ household, membership }) => ({
      household_id: household.id,
      householdName: household.name,
      role: membership.role,
      ends_at: membership.ends_at,
      isSelected: household.id === selectedId
    }))
    announceChanges(current, Object.keys(positions))
  }, [households, selectedId, positions])

  // Online, the server decides when a membership has ended.
  const endedId = households.find(({ membership }) => hasEnded(membership, now))?.household.id
  useEffect(() => {
    if (isOffline && endedId) eraseHousehold(endedId)
  }, [isOffline, endedId])

  return null
}
