import BellRing from 'lucide-react-native/icons/bell-ring'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import Pill from 'lucide-react-native/icons/pill'
import Repeat from 'lucide-react-native/icons/repeat'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import type { ReminderOptions } from '@/domain/reminder_plan'
import { useDevice } from '@/platform/device_context'
import { useAccount } from '@/sync/hooks/use_account'
import { useAccountPreference } from '@/sync/hooks/use_preference'
import { REMINDER_OPTIONS } from '@/sync/reminders/reminder_preferences'
import { colors } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { Button } from '../../components/button'
import { Card } from '../../components/card'
import { Illustration } from '../../components/illustrations/illustration'
import { MenuGroup } from '../../components/menu_group'
import { MenuSwitchRow } from '../../components/menu_switch_row'
import { Note } from '../../components/note'
import { Page } from '../../components/page'
import { useSnackbar } from '../../components/use_snackbar'
import { useAction } from '../../errors/use_action'
import { ReminderBanner } from '../../reminders/components/reminder_banner'

const TEST_NOTIFICATION_DELAY_SECONDS = 5

const EXTRA_REMINDERS = [
  { name: 'remindsInAdvance', icon: CalendarClock, tone: 'visit' },
  { name: 'remindsWhileOverdue', icon: Repeat, tone: 'vaccine' },
  { name: 'remindsAfterUngivenDose', icon: Pill, tone: 'medicine' }
] as const

export function NotificationsPage(): ReactElement {
  const { t } = useTranslation(['settings', 'reminders'])
  const { notifications } = useDevice()
  const { reminders } = useAccount()
  const showSnackbar = useSnackbar()
  const status = useStore(reminders.status, ({ permission }) => permission?.status)
  const [options, setOptions] = useAccountPreference(REMINDER_OPTIONS)
  const changeOptions = useAction((changes: Partial<ReminderOptions>) =>
    setOptions({ ...options, ...changes })
  )
  const requestPermission = useAction(() => reminders.requestPermission())

  // Scheduled like a real reminder, so that it tests the same alarm and channel.
  const sendTest = useAction(async () => {
    await notifications.schedule({
      id: 'test',
      fireAt: Date.now() + TEST_NOTIFICATION_DELAY_SECONDS * 1000,
      channel: 'doses',
      channelName: t('reminders:channels.doses'),
      title: t('notifications.test.title'),
      body: t('notifications.test.body'),
      target: { kind: 'home' }
    })
    showSnackbar({
      message: t('notifications.test.scheduled', { seconds: TEST_NOTIFICATION_DELAY_SECONDS })
    })
  })

  return (
    <Page title={t('notifications.title')}>
      <ReminderBanner />
      <Card>
        <Illustration name="reminders" width={152} />
        <AppText variant="section" role="heading" align="center">
          {t(status === 'granted' ? 'notifications.enabled' : 'notifications.disabled')}
        </AppText>
        <AppText color={colors.textSecondary} align="center">
          {t('notifications.schedule')}
        </AppText>
        {status === 'granted' && (
          <Button
            label={t('notifications.test.send')}
            variant="outline"
            icon={BellRing}
            onPress={sendTest.run}
          />
        )}
        {status === 'undetermined' && (
          <Button label={t('notifications.enable')} onPress={requestPermission.run} />
        )}
      </Card>
      <MenuGroup title={t('notifications.extra')}>
        {EXTRA_REMINDERS.map(({ name, icon, tone }) => (
          <MenuSwitchRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`notifications.${name}.title`)}
            subtitle={t(`notifications.${name}.subtitle`)}
            value={options[name]}
            onChange={(isEnabled) => changeOptions.run({ [name]: isEnabled })}
          />
        ))}
      </MenuGroup>
      <Note text={t('notifications.note')} />
    </Page>
  )
}
