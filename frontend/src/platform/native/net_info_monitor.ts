import NetInfo from '@react-native-community/netinfo'

import type { NetworkMonitor } from '../network_monitor'

/** Connected means that the API answers. NetInfo's default probe would contact a Google host. */
export function createNetInfoMonitor(apiUrl: string): NetworkMonitor {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 200,
    useNativeReachability: false
  })
  return {
    // Both fields are null until the first check finishes, which is no reason to stop syncing.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false)
      )
  }
}
