import { createStore } from 'zustand/vanilla'

import type { ApiClient } from '@/api/api_client'

import { BackoffTimer } from './backoff_timer'
import type { CatalogStore } from './cache/catalog_store'
import { LiveConnection } from './live_connection'
import type { OutboxEdit } from './outbox/outbox_edit'
import type { SyncEngine } from './sync_engine'

interface SyncSchedulerOptions {
  api: ApiClient
  engine: SyncEngine
  catalog: CatalogStore
  getAccessToken(): string | undefined
}

/** Runs the engine while the app is in the foreground: on edits, live messages and retries. */
export class SyncScheduler {
  /** The error of the last failed sync, cleared by the next complete one. */
  readonly failure = createStore<{ error: unknown }>(() => ({ error: null }))
  private readonly live: LiveConnection
  private readonly retryTimer = new BackoffTimer()
  private isRunning = false

  constructor(private readonly options: SyncSchedulerOptions) {
    const { engine } = options
    this.live = new LiveConnection({
      ...options,
      onHouseholdChanged: (householdId) => void this.run(engine.pullHousehold(householdId)),
      onSyncNeeded: () => void this.syncNow()
    })
    engine.replica.outbox.edits.subscribe((edits, previousEdits) => {
      // The stored outbox loads before the session is in place; the first sync sends it.
      if (!options.getAccessToken()) return
      const newEdits = edits.filter((edit) => !edit.rejection && !previousEdits.includes(edit))
      const hasUnblockedEdits = previousEdits.some(
        (edit) => edit.rejection && !edits.includes(edit)
      )
      if (newEdits.length > 0 || hasUnblockedEdits) void this.run(this.sendAndPull(edits))
    })
    engine.replica.cursors.positions.subscribe((positions, previousPositions) => {
      for (const [householdId, { cursor }] of Object.entries(positions)) {
        const wasReset = cursor === null && previousPositions[householdId]?.cursor
        if (wasReset && this.isRunning) void this.run(engine.pullHousehold(householdId))
      }
    })
  }

  /** Opens the socket. The sync follows its handshake, so no change falls between the two. */
  start(): void {
    this.isRunning = true
    this.live.connect()
  }

  /** Skips the remaining backoff delay, for when the network has returned. */
  reconnect(): void {
    if (this.isRunning) this.live.connect()
  }

  pause(): void {
    this.isRunning = false
    this.live.disconnect()
    this.retryTimer.cancel()
  }

  /** Sends the outbox and pulls everything. A failure goes to `failure` and is retried. */
  async syncNow(): Promise<void> {
    const { engine, catalog } = this.options
    const pendingEdits = engine.replica.outbox.listEdits().filter((edit) => !edit.rejection)
    const tasks = [this.sendAndPull(pendingEdits), engine.pullAll(), catalog.refresh()]
    const results = await Promise.all(tasks.map((task) => this.run(task)))
    if (results.includes(false)) return
    this.retryTimer.resetDelay()
    this.failure.setState({ error: null })
  }

  /** The pull fetches what the edits caused on the server, such as doses and stamps. */
  private async sendAndPull(edits: OutboxEdit[]): Promise<void> {
    const { engine } = this.options
    await engine.sender.sendAll()
    const householdIds = new Set(edits.map((edit) => edit.householdId))
    await Promise.all([...householdIds].map((householdId) => engine.pullHousehold(householdId)))
  }

  /** Returns whether `task` succeeded. */
  private async run(task: Promise<void>): Promise<boolean> {
    try {
      await task
      return true
    } catch (error) {
      this.failure.setState({ error })
      if (this.isRunning) this.retryTimer.schedule(() => void this.syncNow())
      return false
    }
  }
}
