import { useEffect } from 'react'
import { AppState } from 'react-native'

import { useDevice } from '@/platform/device_context'
import { useAccount } from '@/sync/hooks/use_account'
import { useRuntime } from '@/sync/hooks/use_runtime'

/** Keeps sync and reminders running while the app is in the foreground. */
export function useAccountLifecycle(): void {
  const { network } = useDevice()
  const runtime = useRuntime()
  const { scheduler, reminders } = useAccount()

  useEffect(() => {
    const resume = (): void => {
      scheduler.start()
      void reminders.rebuild()
    }
    resume()
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') resume()
      if (appState === 'background') scheduler.pause()
    })
    const unsubscribeFromNetwork = network.subscribe((isConnected) => {
      if (!isConnected) runtime.state.setState({ isOffline: true })
      else if (runtime.state.getState().isOffline) scheduler.reconnect()
    })
    return () => {
      appStateSubscription.remove()
      unsubscribeFromNetwork()
      scheduler.pause()
    }
  }, [network, runtime, scheduler, reminders])
}
