import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { findLowestPlanWithFeature } from '@/domain/plans'
import { useLanguage } from '@/i18n/use_formatters'
import { useCatalog } from '@/sync/hooks/use_account'
import { useHousehold } from '@/sync/hooks/use_household'

import { LockedState } from '../../components/locked_state'
import { useAppNavigation } from '../../navigation/use_app_navigation'
import { useMemberName } from '../../records/use_member_name'

export function LockedYearlyReport(): ReactNode {
  const { t } = useTranslation(['reports', 'plans', 'common'])
  const language = useLanguage()
  const navigation = useAppNavigation()
  const { household, isOwner } = useHousehold()
  const ownerName = useMemberName()(household.owner_id)
  const requiredPlan = findLowestPlanWithFeature(useCatalog(), 'yearly_report')
  const sentences = [
    t('yearly.message'),
    t('yearly.locked', { plan: requiredPlan?.name[language] }),
    isOwner ? '' : t('plans:upgrade.askOwner', { name: ownerName })
  ]
  const action = { label: t('common:actions.seePlans'), onPress: () => navigation.navigate('Plan') }

  return (
    <LockedState
      title={t('yearly.heading')}
      message={sentences.join(' ').trim()}
      action={isOwner ? action : undefined}
    />
  )
}
