import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { Pet } from '@/domain/records'
import { usePlan } from '@/sync/hooks/use_plan'

import { LockedState } from '../../components/locked_state'
import { Page } from '../../components/page'
import { useUpgradePrompt } from '../../plans/use_upgrade_prompt'

interface DocumentLimitPageProps {
  pet: Pet
  documentCount: number
}

export function DocumentLimitPage({ pet, documentCount }: DocumentLimitPageProps): ReactNode {
  const { t } = useTranslation(['documents', 'records'])
  const { checkLimit } = useUpgradePrompt()
  const limit = usePlan().limits.documents_per_pet

  return (
    <Page title={t('records:types.documents.new')} leading="close">
      <LockedState
        title={t('limit.title', { name: pet.name })}
        message={t('limit.message', { limit })}
        action={{
          label: t('limit.action'),
          onPress: () => void checkLimit('documents_per_pet', documentCount + 1)
        }}
      />
    </Page>
  )
}
