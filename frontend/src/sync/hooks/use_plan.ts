import { getPlan, type Plan } from '@/domain/plans'

import { useCatalog } from './use_account'
import { useHousehold } from './use_household'

export function usePlan(): Plan {
  return getPlan(useCatalog(), useHousehold().household)
}
