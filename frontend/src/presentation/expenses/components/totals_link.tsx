import ChartColumn from 'lucide-react-native/icons/chart-column'
import Lock from 'lucide-react-native/icons/lock'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { usePlan } from '@/sync/hooks/use_plan'
import { colors } from '@/theme/tokens'

import { MenuGroup } from '../../components/menu_group'
import { MenuRow } from '../../components/menu_row'
import { useAppNavigation } from '../../navigation/use_app_navigation'

/** The link to the household's totals, marked as locked on a plan without them. */
export function TotalsLink(): ReactNode {
  const { t } = useTranslation('expenses')
  const navigation = useAppNavigation()
  const hasTotals = usePlan().features.includes('expense_totals')

  return (
    <MenuGroup>
      <MenuRow
        icon={ChartColumn}
        tone="expense"
        title={t('totals.link')}
        subtitle={t(hasTotals ? 'totals.linkSubtitle' : 'locked.linkSubtitle')}
        trailing={hasTotals ? undefined : <Lock color={colors.textSecondary} size={18} />}
        onPress={() => navigation.navigate('ExpenseTotals', {})}
      />
    </MenuGroup>
  )
}
