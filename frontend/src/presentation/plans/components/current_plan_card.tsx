import Crown from 'lucide-react-native/icons/crown'
import PawPrint from 'lucide-react-native/icons/paw-print'
import Sparkles from 'lucide-react-native/icons/sparkles'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { toCalendarDate } from '@/domain/calendar_date'
import { findProduct, type Subscription } from '@/domain/subscription'
import { useFormatters, useLanguage } from '@/i18n/use_formatters'
import { useCatalog } from '@/sync/hooks/use_account'
import { useHousehold } from '@/sync/hooks/use_household'
import { usePlan } from '@/sync/hooks/use_plan'
import { colors, radius, spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { IconTile } from '../../components/icon_tile'

const PLAN_ICONS = { free: PawPrint, standard: Sparkles, premium: Crown }

interface CurrentPlanCardProps {
  /** Null when there is none, or when it could not be loaded. */
  subscription: Subscription | null
}

export function CurrentPlanCard({ subscription }: CurrentPlanCardProps): ReactNode {
  const { t } = useTranslation('plans')
  const { formatDate } = useFormatters()
  const language = useLanguage()
  const catalog = useCatalog()
  const { household } = useHousehold()
  const plan = usePlan()

  function describeRenewal(): string {
    if (!household.plan_expires_at) return t(`taglines.${plan.code}`)
    const expiry = new Date(subscription?.expires_at ?? household.plan_expires_at)
    const date = formatDate(toCalendarDate(expiry), 'long')
    if (subscription?.status !== 'active') return t('current.activeUntil', { date })
    const renewal = findProduct(catalog, subscription.renewal_product_id)
    if (!renewal) return t('current.ends', { date })
    const period = t(`periodAdjectives.${renewal.period}`)
    return subscription.renewal_product_id === subscription.product_id
      ? t('current.renews', { date, period })
      : t('current.changes', { date, period, plan: renewal.plan.name[language] })
  }

  return (
    <View accessible style={styles.card}>
      <IconTile icon={PLAN_ICONS[plan.code]} tone="stamp" size={56} />
      <View style={styles.texts}>
        <AppText variant="caption" color={colors.onPrimary}>
          {household.name}
        </AppText>
        <AppText variant="title" color={colors.onPrimary}>
          {t('current.name', { plan: plan.name[language] })}
        </AppText>
        <AppText variant="caption" color={colors.onPrimary}>
          {describeRenewal()}
        </AppText>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.primaryDark
  },
  texts: { flex: 1 }
})
