import { useQuery } from '@tanstack/react-query'

import { useAccount } from '@/sync/hooks/use_account'
import { useHousehold } from '@/sync/hooks/use_household'
import { useIsOffline } from '@/sync/hooks/use_runtime'

export type Freshness = 'checking' | 'fresh' | 'stale'

/** Pulls the household when the dose is opened, and again whenever the connection returns. */
export function useFreshness(doseId: string): Freshness {
  const { engine } = useAccount()
  const householdId = useHousehold().household.id
  const isOffline = useIsOffline()
  const pull = useQuery({
    queryKey: ['dose_pull', householdId, doseId],
    queryFn: () => engine.pullHousehold(householdId).then(() => true),
    enabled: !isOffline
  })
  if (isOffline) return 'stale'
  if (pull.isFetching) return 'checking'
  return pull.isSuccess ? 'fresh' : 'stale'
}
