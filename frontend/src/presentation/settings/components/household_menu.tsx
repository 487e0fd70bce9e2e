import ChartColumn from 'lucide-react-native/icons/chart-column'
import Lock from 'lucide-react-native/icons/lock'
import Mail from 'lucide-react-native/icons/mail'
import Sparkles from 'lucide-react-native/icons/sparkles'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useLanguage } from '@/i18n/use_formatters'
import { useUser } from '@/sync/hooks/use_account'
import { useHousehold } from '@/sync/hooks/use_household'
import { useRuntime } from '@/sync/hooks/use_runtime'
import { colors } from '@/theme/tokens'

import { MenuGroup } from '../../components/menu_group'
import { MenuRow } from '../../components/menu_row'
import { MenuSwitchRow } from '../../components/menu_switch_row'
import { useAction } from '../../errors/use_action'
import { useAppNavigation } from '../../navigation/use_app_navigation'
import { usePlan } from '@/sync/hooks/use_plan'
import { useUpgradePrompt } from '../../plans/use_upgrade_prompt'

const LOCK_ICON = <Lock color={colors.textSecondary} size={18} />

export function HouseholdMenu(): ReactElement {
  const { t } = useTranslation('settings')
  const navigation = useAppNavigation()
  const runtime = useRuntime()
  const user = useUser()
  const language = useLanguage()
  const { household, isOwner } = useHousehold()
  const plan = usePlan()
  const { checkFeature } = useUpgradePrompt()
  const setWeeklySummary = useAction((isEnabled: boolean) =>
    runtime.updateUser({ is_weekly_summary_enabled: isEnabled })
  )
  const hasYearlyReport = plan.features.includes('yearly_report')
  const weeklySummaryRow = { icon: Mail, tone: 'weight', title: t('weeklySummary.title') } as const

  return (
    <MenuGroup title={household.name}>
      <MenuRow
        icon={Sparkles}
        tone="stamp"
        title={t('plan')}
        value={plan.name[language]}
        onPress={() => navigation.navigate('Plan')}
      />
      {isOwner &&
        (plan.features.includes('weekly_summary') ? (
          <MenuSwitchRow
            {...weeklySummaryRow}
            subtitle={t('weeklySummary.subtitle')}
            value={user.is_weekly_summary_enabled}
            isDisabled={setWeeklySummary.isRunning}
            onChange={setWeeklySummary.run}
          />
        ) : (
          <MenuRow
            {...weeklySummaryRow}
            subtitle={t('weeklySummary.locked')}
            trailing={LOCK_ICON}
            onPress={() => void checkFeature('weekly_summary')}
          />
        ))}
      <MenuRow
        icon={ChartColumn}
        tone="document"
        title={t('yearlyReport.title')}
        subtitle={t(hasYearlyReport ? 'yearlyReport.subtitle' : 'yearlyReport.locked')}
        trailing={hasYearlyReport ? undefined : LOCK_ICON}
        onPress={() => navigation.navigate('YearlyReport')}
      />
    </MenuGroup>
  )
}
