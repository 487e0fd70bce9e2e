import { QueryClientProvider } from '@tanstack/react-query'
import { useMemo, type ReactNode } from 'react'

import { UiProvider } from '@/presentation/components/ui_provider'
import { useInviteLinkCapture } from '@/presentation/household/use_invite_link_capture'
import { AccountContext } from '@/sync/hooks/use_account'
import { useRuntimeState } from '@/sync/hooks/use_runtime'

import { AccountRoot } from './account_root'
import { RootNavigator } from './root_navigator'

export function SessionRoot(): ReactNode {
  useInviteLinkCapture()
  const account = useRuntimeState((state) => state.account)
  const user = useRuntimeState((state) => state.session?.user)
  const context = useMemo(() => (account && user ? { account, user } : null), [account, user])

  if (!context) {
    return (
      <UiProvider>
        <RootNavigator stage="signed_out" />
      </UiProvider>
    )
  }
  return (
    <AccountContext value={context}>
      <QueryClientProvider client={context.account.queryClient}>
        <AccountRoot />
      </QueryClientProvider>
    </AccountContext>
  )
}
