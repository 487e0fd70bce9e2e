import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useSyncNow } from '@/sync/hooks/use_account'
import { usePlan } from '@/sync/hooks/use_plan'

import { LockedState } from '../../components/locked_state'
import { Page } from '../../components/page'
import type { PageProps } from '../../navigation/screen_definition'
import { useUpgradePrompt } from '../../plans/use_upgrade_prompt'
import { ExpenseTotals } from '../components/expense_totals'

export function ExpenseTotalsPage({ route }: PageProps<'ExpenseTotals'>): ReactNode {
  const { t } = useTranslation('expenses')
  const hasTotals = usePlan().features.includes('expense_totals')
  const syncNow = useSyncNow()
  const { checkFeature } = useUpgradePrompt()

  return (
    <Page title={t('totals.title')} onRefresh={syncNow}>
      {hasTotals ? (
        <ExpenseTotals initialPetId={route.params.petId} initialPeriod={route.params.period} />
      ) : (
        <LockedState
          title={t('locked.title')}
          message={t('locked.message')}
          action={{ label: t('locked.action'), onPress: () => void checkFeature('expense_totals') }}
        />
      )}
    </Page>
  )
}
