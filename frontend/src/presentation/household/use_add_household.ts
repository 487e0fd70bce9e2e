import { useTranslation } from 'react-i18next'

import { isPrimaryOwner } from '@/domain/memberships'
import { getPlan } from '@/domain/plans'
import { useLanguage } from '@/i18n/use_formatters'
import { useCatalog } from '@/sync/hooks/use_account'
import { useHouseholds, useSelectHousehold } from '@/sync/hooks/use_household'

import { useConfirm } from '../components/use_confirm'
import { useAction } from '../errors/use_action'
import { useAppNavigation } from '../navigation/use_app_navigation'

/**
 * Opens the form for another household, or explains the ownership limit. That limit comes from the
 * households that the user owns, whichever one is selected.
 */
export function useAddHousehold(): () => void {
  const { t } = useTranslation(['household', 'plans', 'common'])
  const language = useLanguage()
  const navigation = useAppNavigation()
  const confirm = useConfirm()
  const catalog = useCatalog()
  const selectHousehold = useSelectHousehold()
  const ownedHouseholds = useHouseholds()
    .filter(({ household, membership }) => isPrimaryOwner(household, membership))
    .map(({ household }) => household)

  return useAction(async () => {
    const count = ownedHouseholds.length
    const [firstOwned] = ownedHouseholds
    const hasRoom = ownedHouseholds.some(
      (household) => getPlan(catalog, household).limits.owned_households > count
    )
    if (!firstOwned || hasRoom) return navigation.navigate('HouseholdForm', {})

    const largerPlan = catalog.plans.find(({ limits }) => limits.owned_households > count)
    const upgradeText =
      largerPlan &&
      t('plans:upgrade.planAllows', {
        plan: largerPlan.name[language],
        allowance: t('plans:limits.owned_households', { count: largerPlan.limits.owned_households })
      })
    const isConfirmed = await confirm({
      illustration: 'locked',
      title: t(largerPlan ? 'plans:upgrade.title' : 'plans:upgrade.topPlanTitle'),
      message: [t('switcher.ownedCount', { count }), upgradeText].filter(Boolean).join(' '),
      confirmLabel: t(largerPlan ? 'common:actions.seePlans' : 'common:actions.ok'),
      cancelLabel: largerPlan ? t('common:actions.notNow') : null
    })
    if (!isConfirmed || !largerPlan) return
    await selectHousehold(firstOwned.id)
    navigation.navigate('Plan')
  }).run
}
