import { createEmitter } from '@/platform/emitter'
import type { NetworkMonitor } from '@/platform/network_monitor'

export interface FakeNetwork extends NetworkMonitor {
  isConnected(): boolean
  setConnected(isConnected: boolean): void
}

/** Like NetInfo, it reports the current state to each new subscriber. */
export function createFakeNetwork(): FakeNetwork {
  const changes = createEmitter<boolean>()
  let currentState = true
  return {
    isConnected: () => currentState,
    setConnected(isConnected) {
      currentState = isConnected
      changes.emit(isConnected)
    },
    subscribe(listener) {
      listener(currentState)
      return changes.subscribe(listener)
    }
  }
}
