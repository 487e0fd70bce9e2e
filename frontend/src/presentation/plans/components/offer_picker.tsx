import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Plan } from '@/domain/plans'
import {
  findProduct,
  getYearlySavingPercentage,
  isEntitling,
  type BillingPeriod,
  type Subscription
} from '@/domain/subscription'
import { useLanguage } from '@/i18n/use_formatters'
import type { StoreProduct } from '@/platform/store_billing'
import { useCatalog } from '@/sync/hooks/use_account'
import { useHousehold } from '@/sync/hooks/use_household'
import { spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { Button } from '../../components/button'
import { SegmentedControl } from '../../components/segmented_control'
import { OfferCard } from './offer_card'

const PERIODS: BillingPeriod[] = ['monthly', 'yearly']

interface OfferPickerProps {
  products: StoreProduct[]
  subscription: Subscription | null
  /** Shown above the button. */
  notice: ReactNode
  /** The button then repeats the confirmation instead of starting another payment. */
  isAwaitingConfirmation: boolean
  isBuying: boolean
  onBuy(productId: string): void
}

export function OfferPicker({
  products,
  subscription,
  notice,
  isAwaitingConfirmation,
  isBuying,
  onBuy
}: OfferPickerProps): ReactNode {
  const { t } = useTranslation('plans')
  const language = useLanguage()
  const catalog = useCatalog()
  const { household } = useHousehold()
  const currentProductId = isEntitling(subscription) ? subscription?.product_id : undefined
  const [period, setPeriod] = useState(
    findProduct(catalog, currentProductId ?? '')?.period ?? 'monthly'
  )
  const [planCode, setPlanCode] = useState<Plan['code']>(
    household.plan === 'free' ? 'standard' : 'premium'
  )

  function findStoreProduct(plan: Plan, billingPeriod: BillingPeriod): StoreProduct | undefined {
    const productId = plan.products.find((product) => product.period === billingPeriod)?.id
    return products.find(({ id }) => id === productId)
  }

  const offers = catalog.plans.flatMap((plan) => {
    const product = findStoreProduct(plan, period)
    if (!product) return []
    const monthlyPrice = findStoreProduct(plan, 'monthly')?.price ?? 0
    const savingPercentage =
      period === 'yearly' ? getYearlySavingPercentage(monthlyPrice, product.price) : 0
    const priceText = t(`offers.price.${period}`, { price: product.displayPrice })
    return [{ plan, productId: product.id, priceText, savingPercentage }]
  })
  const selected = offers.find(({ plan }) => plan.code === planCode) ?? offers[0]
  const isCurrent = selected?.productId === currentProductId

  function getButtonLabel(plan: Plan): string {
    if (isAwaitingConfirmation) return t('offers.confirm')
    if (isCurrent) return t('offers.current')
    return t(currentProductId ? 'offers.change' : 'offers.subscribe', { plan: plan.name[language] })
  }

  return (
    <>
      <SegmentedControl
        label={t('offers.period')}
        options={PERIODS.map((value) => ({ value, label: t(`periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      <View role="radiogroup" aria-label={t('title')} style={styles.offers}>
        {offers.map(({ productId, ...offer }) => (
          <OfferCard
            key={productId}
            {...offer}
            isCurrent={productId === currentProductId}
            isSelected={productId === selected?.productId}
            onSelect={() => setPlanCode(offer.plan.code)}
          />
        ))}
      </View>
      {notice}
      {selected ? (
        <>
          <Button
            label={getButtonLabel(selected.plan)}
            isLoading={isBuying}
            isDisabled={isCurrent && !isAwaitingConfirmation}
            onPress={() => onBuy(selected.productId)}
          />
          {!isCurrent && (
            <AppText variant="small" align="center">
              {t('offers.terms', { price: selected.priceText, household: household.name })}
            </AppText>
          )}
        </>
      ) : (
        <AppText variant="caption" align="center">
          {t('outcomes.product_unavailable')}
        </AppText>
      )}
    </>
  )
}

const styles = StyleSheet.create({ offers: { gap: spacing.md } })
