import { useStore } from 'zustand'

import type { Stage } from '@/presentation/navigation/screen_definition'
import { useAccount, useUser } from '@/sync/hooks/use_account'
import { useRuntime } from '@/sync/hooks/use_runtime'

export function useAccountStage(hasHousehold: boolean): Stage {
  const user = useUser()
  const { engine } = useAccount()
  const hasCatalog = useStore(useRuntime().catalog.state, (state) => state.catalog !== null)
  const hasLoadedAccount = useStore(engine.status, (status) => status.hasLoadedAccount)
  const isMember = useStore(
    engine.replica.cursors.positions,
    (positions) => Object.keys(positions).length > 0
  )

  if (!user.has_consented || !user.display_name) return 'consent'
  if (!hasCatalog) return 'first_sync'
  if (hasHousehold) return 'household'
  return hasLoadedAccount && !isMember ? 'no_household' : 'first_sync'
}
