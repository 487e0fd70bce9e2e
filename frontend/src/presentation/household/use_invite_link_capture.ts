import { useEffect } from 'react'
import { Linking } from 'react-native'

import { findInviteToken } from '@/domain/invite_link'
import { useRuntime } from '@/sync/hooks/use_runtime'

import { PENDING_INVITE_TOKEN } from './household_preferences'

/** Stores each invite link that opens the app. Mount it once per launch: it reads the launch URL. */
export function useInviteLinkCapture(): void {
  const { preferences } = useRuntime()

  useEffect(() => {
    function storeToken(url: string | null): void {
      const token = findInviteToken(url ?? '')
      // With the storage full, the token still stays in memory until the app closes.
      if (token) preferences.setValue(PENDING_INVITE_TOKEN, token).catch(() => undefined)
    }
    void Linking.getInitialURL().then(storeToken)
    const subscription = Linking.addEventListener('url', ({ url }) => storeToken(url))
    return () => subscription.remove()
  }, [preferences])
}
