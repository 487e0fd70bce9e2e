import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { Subscription } from '@/domain/subscription'
import { useDevice } from '@/platform/device_context'
import { useCatalog } from '@/sync/hooks/use_account'
import { useIsOffline } from '@/sync/hooks/use_runtime'
import { radius } from '@/theme/tokens'

import { Banner } from '../../components/banner'
import { Skeleton } from '../../components/skeleton'
import { describeError } from '../../errors/describe_error'
import { usePurchase } from '../use_purchase'
import { OfferPicker } from './offer_picker'
import { PurchaseBanner } from './purchase_banner'

interface OfferSectionProps {
  subscriptionQuery: UseQueryResult<Subscription | null>
}

/** Sells nothing unless both the store and the server answer, since a purchase needs both. */
export function OfferSection({ subscriptionQuery }: OfferSectionProps): ReactNode {
  const { t } = useTranslation(['plans', 'common'])
  const { billing } = useDevice()
  const isOffline = useIsOffline()
  const productIds = useCatalog().plans.flatMap((plan) => plan.products.map(({ id }) => id))
  const productsQuery = useQuery({
    queryKey: ['store_products', productIds],
    queryFn: () => billing.listProducts(productIds)
  })
  const subscription = subscriptionQuery.data ?? null
  const { outcome, isRunning, buyProduct } = usePurchase(subscription)
  const outcomeBanner = outcome && <PurchaseBanner outcome={outcome} />

  function findProblem(): string | undefined {
    if (isOffline) return t('offers.offline')
    if (subscriptionQuery.error) return describeError(subscriptionQuery.error)
    if (productsQuery.error || productsQuery.data?.length === 0) return t('offers.unavailable')
  }

  function reloadOffers(): void {
    void productsQuery.refetch()
    void subscriptionQuery.refetch()
  }

  const problem = findProblem()
  if (problem) {
    const action = { label: t('common:actions.retry'), onPress: reloadOffers }
    return (
      <>
        {outcomeBanner}
        <Banner tone="warning" message={problem} action={action} />
      </>
    )
  }
  if (!productsQuery.data || subscriptionQuery.isPending) {
    return (
      <>
        <Skeleton height={44} borderRadius={radius.sheet} />
        <Skeleton height={112} borderRadius={radius.card} />
        <Skeleton height={112} borderRadius={radius.card} />
      </>
    )
  }
  return (
    <OfferPicker
      products={productsQuery.data}
      subscription={subscription}
      notice={outcomeBanner}
      isAwaitingConfirmation={outcome?.transaction !== undefined}
      isBuying={isRunning}
      onBuy={buyProduct}
    />
  )
}
