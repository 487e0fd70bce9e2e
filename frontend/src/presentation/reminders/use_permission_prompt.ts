import { useEffect } from 'react'
import { useStore } from 'zustand'

import { useAccount } from '@/sync/hooks/use_account'

/** Shows the system's permission prompt when there is first something to remind the user of. */
export function usePermissionPrompt(): void {
  const { reminders } = useAccount()
  const needsPrompt = useStore(
    reminders.status,
    (status) => status.permission?.status === 'undetermined' && status.plannedCount > 0
  )
  useEffect(() => {
    if (needsPrompt) void reminders.requestPermission()
  }, [needsPrompt, reminders])
}
