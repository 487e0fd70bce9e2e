import { useTranslation } from 'react-i18next'

import { ApiError } from '@/api/api_error'
import { findLowestPlanWithFeature, type FeatureName, type LimitName } from '@/domain/plans'
import { useLanguage } from '@/i18n/use_formatters'
import { useCatalog } from '@/sync/hooks/use_account'
import { useHousehold } from '@/sync/hooks/use_household'
import { usePlan } from '@/sync/hooks/use_plan'

import { useConfirm } from '../components/use_confirm'
import { useAppNavigation } from '../navigation/use_app_navigation'
import { useMemberName } from '../records/use_member_name'

interface UpgradePrompt {
  /** Returns whether the plan allows `requestedTotal`, and shows the prompt when it does not. */
  checkLimit(limitName: LimitName, requestedTotal: number): Promise<boolean>
  checkFeature(featureName: FeatureName): Promise<boolean>
  /** Shows the prompt if `error` is the server's plan refusal, and returns whether it was. */
  promptForError(error: unknown): Promise<boolean>
}

export function useUpgradePrompt(): UpgradePrompt {
  const { t } = useTranslation(['plans', 'common'])
  const language = useLanguage()
  const navigation = useAppNavigation()
  const confirm = useConfirm()
  const { plans } = useCatalog()
  const plan = usePlan()
  const { household, isOwner } = useHousehold()
  const ownerName = useMemberName()(household.owner_id)

  async function showPrompt(reason: string, hasUpgrade: boolean): Promise<void> {
    const canUpgrade = hasUpgrade && isOwner
    const askOwner = hasUpgrade && !isOwner ? ` ${t('upgrade.askOwner', { name: ownerName })}` : ''
    const isConfirmed = await confirm({
      illustration: 'locked',
      title: t(hasUpgrade ? 'upgrade.title' : 'upgrade.topPlanTitle'),
      message: reason + askOwner,
      confirmLabel: t(canUpgrade ? 'common:actions.seePlans' : 'common:actions.ok'),
      cancelLabel: canUpgrade ? t('common:actions.notNow') : null
    })
    if (isConfirmed && canUpgrade) navigation.navigate('Plan')
  }

  return {
    async checkLimit(limitName, requestedTotal) {
      if (requestedTotal <= plan.limits[limitName]) return true
      const largerPlan = plans.find(({ limits }) => limits[limitName] >= requestedTotal)
      const sentences = [plan, largerPlan].map(
        (entry) =>
          entry &&
          t('upgrade.planAllows', {
            plan: entry.name[language],
            allowance: t(`limits.${limitName}`, { count: entry.limits[limitName] })
          })
      )
      await showPrompt(sentences.filter(Boolean).join(' '), largerPlan !== undefined)
      return false
    },

    async checkFeature(featureName) {
      if (plan.features.includes(featureName)) return true
      const requiredPlan = findLowestPlanWithFeature({ plans }, featureName)
      const reason = t('upgrade.planIncludes', {
        plan: requiredPlan?.name[language],
        feature: t(`features.${featureName}`)
      })
      await showPrompt(reason, true)
      return false
    },

    async promptForError(error) {
      if (!(error instanceof ApiError) || error.body?.code !== 'plan_limit_reached') return false
      await showPrompt(error.body.message, Boolean(error.body.details?.required_plan))
      return true
    }
  }
}
