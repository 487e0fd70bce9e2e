import AlarmClock from 'lucide-react-native/icons/alarm-clock'
import BellOff from 'lucide-react-native/icons/bell-off'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { useDevice } from '@/platform/device_context'
import { useAccount } from '@/sync/hooks/use_account'

import { Banner } from '../../components/banner'
import { useAction } from '../../errors/use_action'

/** Explains why reminders will not arrive, or may arrive late, and leads to the fix. */
export function ReminderBanner(): ReactNode {
  const { t } = useTranslation(['reminders', 'common'])
  const { notifications } = useDevice()
  const { reminders } = useAccount()
  const { permission, plannedCount, hasFailed } = useStore(reminders.status)
  const openSettings = useAction(() => notifications.openNotificationSettings())
  const openAlarmSettings = useAction(() => notifications.openExactAlarmSettings())

  if (permission?.status === 'denied') {
    return (
      <Banner
        tone="warning"
        icon={BellOff}
        title={t('denied.title')}
        message={t('denied.message')}
        action={{ label: t('common:actions.openSettings'), onPress: openSettings.run }}
      />
    )
  }
  if (permission?.status === 'undetermined') return null
  if (hasFailed) {
    const action = { label: t('common:actions.retry'), onPress: () => void reminders.rebuild() }
    return <Banner tone="warning" icon={BellOff} message={t('failed')} action={action} />
  }
  if (permission && !permission.canScheduleExactly && plannedCount > 0) {
    return (
      <Banner
        tone="warning"
        icon={AlarmClock}
        title={t('inexact.title')}
        message={t('inexact.message')}
        action={{ label: t('inexact.action'), onPress: openAlarmSettings.run }}
      />
    )
  }
  return null
}
