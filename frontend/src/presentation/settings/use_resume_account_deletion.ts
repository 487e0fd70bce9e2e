import { useEffect } from 'react'

import { useAccount } from '@/sync/hooks/use_account'
import type { AccountRuntime } from '@/sync/session/account_runtime'

import { useAppNavigation } from '../navigation/use_app_navigation'

const accountsWithOpenDeletionPage = new WeakSet<AccountRuntime>()

/** Records that the deletion page is open until the user leaves it. A stage change is not leaving. */
export function useTrackAccountDeletion(): void {
  const account = useAccount()
  const navigation = useAppNavigation()
  useEffect(() => {
    accountsWithOpenDeletionPage.add(account)
    return navigation.addListener('beforeRemove', () =>
      accountsWithOpenDeletionPage.delete(account)
    )
  }, [account, navigation])
}

/** Reopens the deletion page after deleting the last household has reset the navigation stack. */
export function useResumeAccountDeletion(): void {
  const account = useAccount()
  const navigation = useAppNavigation()
  useEffect(() => {
    if (accountsWithOpenDeletionPage.has(account)) navigation.navigate('DeleteAccount')
  }, [account, navigation])
}
