import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useSyncNow } from '@/sync/hooks/use_account'
import { useHousehold } from '@/sync/hooks/use_household'

import { LegalLinks } from '../../auth/components/legal_links'
import { Banner } from '../../components/banner'
import { Note } from '../../components/note'
import { Page } from '../../components/page'
import { SectionHeader } from '../../components/section_header'
import { useMemberName } from '../../records/use_member_name'
import { CurrentPlanCard } from '../components/current_plan_card'
import { OfferSection } from '../components/offer_section'
import { PaymentBanner } from '../components/payment_banner'
import { PlanComparison } from '../components/plan_comparison'
import { SubscriptionMenu } from '../components/subscription_menu'
import { UsageCard } from '../components/usage_card'
import { useSubscription } from '../use_subscription'

export function PlanPage(): ReactNode {
  const { t } = useTranslation('plans')
  const { household, isOwner } = useHousehold()
  const ownerName = useMemberName()(household.owner_id)
  const syncNow = useSyncNow()
  const subscriptionQuery = useSubscription()
  const subscription = subscriptionQuery.data ?? null

  return (
    <Page
      title={t('title')}
      onRefresh={() => Promise.all([syncNow(), subscriptionQuery.refetch()])}
    >
      <CurrentPlanCard subscription={subscription} />
      {subscription && <PaymentBanner subscription={subscription} />}
      {isOwner ? (
        <>
          <SectionHeader
            title={t(household.plan === 'free' ? 'upgrade.title' : 'change.heading')}
          />
          <OfferSection subscriptionQuery={subscriptionQuery} />
          <LegalLinks />
          <SubscriptionMenu subscription={subscription} />
        </>
      ) : (
        <Banner message={t('ownersOnly', { name: ownerName })} />
      )}
      <SectionHeader title={t('usage.title')} />
      <UsageCard />
      <SectionHeader title={t('comparison.title')} />
      <PlanComparison />
      <Note text={t('comparison.note')} />
    </Page>
  )
}
