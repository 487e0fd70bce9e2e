import CreditCard from 'lucide-react-native/icons/credit-card'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'

import type { Subscription } from '@/domain/subscription'
import { useDevice } from '@/platform/device_context'
import { colors } from '@/theme/tokens'

import { MenuGroup } from '../../components/menu_group'
import { MenuRow } from '../../components/menu_row'
import { useAction } from '../../errors/use_action'
import { useRestorePurchases } from '../use_restore_purchases'

interface SubscriptionMenuProps {
  subscription: Subscription | null
}

export function SubscriptionMenu({ subscription }: SubscriptionMenuProps): ReactNode {
  const { t } = useTranslation('plans')
  const { billing } = useDevice()
  const restoration = useAction(useRestorePurchases())
  const management = useAction(() => billing.openSubscriptionManagement())

  return (
    <MenuGroup>
      <MenuRow
        icon={RotateCcw}
        title={t('restore.title')}
        subtitle={t('restore.subtitle')}
        trailing={restoration.isRunning ? <ActivityIndicator color={colors.primary} /> : undefined}
        onPress={restoration.run}
      />
      <MenuRow
        icon={CreditCard}
        title={t('manage.title')}
        subtitle={
          subscription
            ? t('manage.inStore', { store: t(`stores.${subscription.store}`) })
            : t('manage.subtitle')
        }
        onPress={management.run}
      />
    </MenuGroup>
  )
}
