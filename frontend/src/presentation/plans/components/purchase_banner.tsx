import type { ComponentProps, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Banner } from '../../components/banner'
import type { PurchaseOutcome, PurchaseStatus } from '../use_purchase'

const TONES: Record<PurchaseStatus, ComponentProps<typeof Banner>['tone']> = {
  active: 'success',
  scheduled: 'success',
  pending: 'warning',
  unconfirmed: 'warning',
  cancelled: 'info',
  store_unavailable: 'danger',
  product_unavailable: 'danger',
  already_owned: 'danger',
  other_household: 'danger',
  unknown: 'danger'
}

interface PurchaseBannerProps {
  outcome: PurchaseOutcome
}

export function PurchaseBanner({ outcome: { status, cause } }: PurchaseBannerProps): ReactNode {
  const { t } = useTranslation('plans')
  const message = [t(`outcomes.${status}`), cause].filter(Boolean).join('\n')
  return <Banner tone={TONES[status]} message={message} />
}
