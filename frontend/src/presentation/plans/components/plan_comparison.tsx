import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import type { LimitName, Plan } from '@/domain/plans'
import { useFormatters, useLanguage } from '@/i18n/use_formatters'
import { useCatalog } from '@/sync/hooks/use_account'
import { usePlan } from '@/sync/hooks/use_plan'
import { spacing } from '@/theme/tokens'

import { Card } from '../../components/card'
import { ComparisonRow } from './comparison_row'

const INCLUDED_ON_EVERY_PLAN = ['history', 'offline'] as const

/** Every limit and feature of the catalog, with the household's plan highlighted. */
export function PlanComparison(): ReactNode {
  const { t } = useTranslation('plans')
  const { formatDecimal } = useFormatters()
  const language = useLanguage()
  const { plans } = useCatalog()
  const limitNames = Object.keys(usePlan().limits) as LimitName[]
  const featureNames = [...new Set(plans.flatMap((plan) => plan.features))]

  function formatLimit(plan: Plan, name: LimitName): string {
    const count = plan.limits[name]
    const isPerPet = name === 'vet_links' && plan.is_vet_link_limit_per_pet
    return isPerPet ? t('comparison.perPet', { count }) : formatDecimal(count)
  }

  return (
    <Card style={styles.card}>
      <ComparisonRow getValue={(plan) => plan.name[language]} />
      {INCLUDED_ON_EVERY_PLAN.map((name) => (
        <ComparisonRow key={name} label={t(`comparison.basics.${name}`)} getValue={() => true} />
      ))}
      {limitNames.map((name) => (
        <ComparisonRow
          key={name}
          label={t(`comparison.limits.${name}`)}
          getValue={(plan) => formatLimit(plan, name)}
        />
      ))}
      {featureNames.map((name) => (
        <ComparisonRow
          key={name}
          label={t(`comparison.features.${name}`)}
          getValue={(plan) => plan.features.includes(name)}
        />
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({ card: { gap: 0, padding: spacing.md } })
