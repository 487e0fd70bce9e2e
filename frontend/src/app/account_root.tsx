import { useState, type ReactNode } from 'react'

import { PageNoticeContext } from '@/presentation/components/page_notice_context'
import { UiProvider } from '@/presentation/components/ui_provider'
import { ConnectionNotice } from '@/presentation/sync/components/connection_notice'
import { HouseholdContext, useSelectedHousehold } from '@/sync/hooks/use_household'

import { RootNavigator } from './root_navigator'
import { useAccountLifecycle } from './use_account_lifecycle'
import { useAccountStage } from './use_account_stage'

const CONNECTION_NOTICE = <ConnectionNotice />

export function AccountRoot(): ReactNode {
  useAccountLifecycle()
  const access = useSelectedHousehold()
  const stage = useAccountStage(access !== null)

  // An open sheet renders once more after its household is gone, so the context keeps the last one.
  const [lastAccess, setLastAccess] = useState(access)
  if (access && access !== lastAccess) setLastAccess(access)

  return (
    <HouseholdContext value={access ?? lastAccess}>
      <PageNoticeContext value={CONNECTION_NOTICE}>
        <UiProvider>
          <RootNavigator stage={stage} />
        </UiProvider>
      </PageNoticeContext>
    </HouseholdContext>
  )
}
