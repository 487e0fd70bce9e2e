import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '../../components/empty_state'
import { Page } from '../../components/page'
import { useAppNavigation } from '../../navigation/use_app_navigation'

interface NoAccessPageProps {
  reason: 'ownersOnly' | 'memberGone' | 'householdGone'
}

/** Replaces an open page after a change that someone else made. */
export function NoAccessPage({ reason }: NoAccessPageProps): ReactNode {
  const { t } = useTranslation(['household', 'common'])
  const navigation = useAppNavigation()
  return (
    <Page>
      <EmptyState
        illustration="members"
        title={t(`noAccess.${reason}`)}
        action={{ label: t('common:actions.ok'), onPress: () => navigation.goBack() }}
      />
    </Page>
  )
}
