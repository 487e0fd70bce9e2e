import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { Subscription } from '@/domain/subscription'
import { useDevice } from '@/platform/device_context'
import { useHousehold } from '@/sync/hooks/use_household'

import { Banner } from '../../components/banner'
import { useAction } from '../../errors/use_action'

interface PaymentBannerProps {
  subscription: Subscription
}

/** Says so when the subscription waits for a payment. */
export function PaymentBanner({ subscription: { status, store } }: PaymentBannerProps): ReactNode {
  const { t } = useTranslation('plans')
  const { billing } = useDevice()
  const { isOwner } = useHousehold()
  const management = useAction(() => billing.openSubscriptionManagement())
  if (status === 'active' || status === 'ended') return null

  return (
    <Banner
      tone="warning"
      title={t(`payment.${status}.title`)}
      message={t(`payment.${status}.message`, { store: t(`stores.${store}`) })}
      action={isOwner ? { label: t('payment.action'), onPress: management.run } : undefined}
    />
  )
}
