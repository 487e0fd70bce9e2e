import Bell from 'lucide-react-native/icons/bell'
import BellOff from 'lucide-react-native/icons/bell-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { useAccount } from '@/sync/hooks/use_account'

import { MenuRow } from '../../components/menu_row'
import { useAppNavigation } from '../../navigation/use_app_navigation'

export function NotificationsRow(): ReactElement {
  const { t } = useTranslation('settings')
  const navigation = useAppNavigation()
  const status = useStore(useAccount().reminders.status, ({ permission }) => permission?.status)

  return (
    <MenuRow
      icon={status === 'denied' ? BellOff : Bell}
      tone={status === 'denied' ? 'danger' : 'vaccine'}
      title={t('notifications.title')}
      value={status && t(`notifications.status.${status}`)}
      onPress={() => navigation.navigate('Notifications')}
    />
  )
}
