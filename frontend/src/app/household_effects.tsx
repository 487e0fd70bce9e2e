import type { ReactNode } from 'react'

import { useStoreTransactions } from '@/presentation/plans/use_store_transactions'
import { useNotificationPresses } from '@/presentation/reminders/use_notification_presses'
import { usePermissionPrompt } from '@/presentation/reminders/use_permission_prompt'
import { StampCelebration } from '@/presentation/stamps/components/stamp_celebration'

/** What runs over every screen while a household is open. */
export function HouseholdEffects(): ReactNode {
  useNotificationPresses()
  usePermissionPrompt()
  useStoreTransactions()
  return <StampCelebration />
}
