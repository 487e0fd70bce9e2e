export interface NetworkMonitor {
  /** Calls `listener` when connectivity changes. Returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void
}
