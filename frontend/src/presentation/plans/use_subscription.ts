import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query'

import type { Subscription } from '@/domain/subscription'
import { useHousehold } from '@/sync/hooks/use_household'
import { useApi, useIsOffline } from '@/sync/hooks/use_runtime'

export const SUBSCRIPTION_KEY = 'subscription'

/** Reads the household's subscription, and again when its plan or the connection changes. */
export function useSubscription(): UseQueryResult<Subscription | null> {
  const api = useApi()
  const { id, plan, plan_expires_at } = useHousehold().household
  return useQuery({
    queryKey: [SUBSCRIPTION_KEY, id, plan, plan_expires_at, useIsOffline()],
    queryFn: async () =>
      (await api.request('get', '/households/{id}/subscription', { path: { id } })).subscription,
    placeholderData: keepPreviousData
  })
}
