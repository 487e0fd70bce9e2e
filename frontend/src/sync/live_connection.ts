import type { ApiClient } from '@/api/api_client'

import { BackoffTimer } from './backoff_timer'

const HANDSHAKE_TIMEOUT_MS = 4_000
const PING_INTERVAL_MS = 25_000
const PONG_TIMEOUT_MS = 10_000
const INVALID_TOKEN_CLOSE_CODE = 4401

type LiveMessage =
  { type: 'ready' | 'pong' | 'memberships_changed' } | { type: 'changed'; household_id: string }

interface LiveConnectionOptions {
  api: ApiClient
  getAccessToken(): string | undefined
  onHouseholdChanged(householdId: string): void
  /** Called after each connection attempt and loss, so that sync degrades to polling. */
  onSyncNeeded(): void
}

/** The WebSocket over which the server says that a household changed. It carries no rows. */
export class LiveConnection {
  private socket: WebSocket | null = null
  private livenessTimer: ReturnType<typeof setTimeout> | undefined
  private hasRefreshedToken = false
  private isEnabled = false
  private readonly reconnectTimer = new BackoffTimer()

  constructor(private readonly options: LiveConnectionOptions) {}

  connect(): void {
    this.disconnect()
    this.isEnabled = true
    const socket = new WebSocket(this.options.api.getUrl('/live').replace(/^http/, 'ws'))
    socket.onopen = () =>
      socket.send(JSON.stringify({ access_token: this.options.getAccessToken() }))
    socket.onmessage = (event) => this.handleMessage(JSON.parse(String(event.data)) as LiveMessage)
    socket.onclose = (event) => this.handleClose(event.code)
    // A close event follows every error event.
    socket.onerror = () => undefined
    this.socket = socket
    this.setLivenessTimer(HANDSHAKE_TIMEOUT_MS, () => this.handleClose(null))
  }

  disconnect(): void {
    this.isEnabled = false
    this.reconnectTimer.cancel()
    this.closeSocket()
  }

  private handleMessage(message: LiveMessage): void {
    this.hasRefreshedToken = false
    this.reconnectTimer.resetDelay()
    this.setLivenessTimer(PING_INTERVAL_MS, () => this.sendPing())
    if (message.type === 'changed') this.options.onHouseholdChanged(message.household_id)
    else if (message.type !== 'pong') this.options.onSyncNeeded()
  }

  private sendPing(): void {
    this.socket?.send(JSON.stringify({ type: 'ping' }))
    this.setLivenessTimer(PONG_TIMEOUT_MS, () => this.handleClose(null))
  }

  private handleClose(code: number | null): void {
    this.closeSocket()
    if (code === INVALID_TOKEN_CLOSE_CODE && !this.hasRefreshedToken) {
      this.hasRefreshedToken = true
      this.options.api.refreshTokens().then(
        () => this.isEnabled && this.connect(),
        () => this.scheduleReconnect()
      )
    } else {
      this.scheduleReconnect()
    }
  }

  private scheduleReconnect(): void {
    if (!this.isEnabled) return
    this.hasRefreshedToken = false
    this.options.onSyncNeeded()
    this.reconnectTimer.schedule(() => this.connect())
  }

  private setLivenessTimer(delayMs: number, onTimeout: () => void): void {
    clearTimeout(this.livenessTimer)
    this.livenessTimer = setTimeout(onTimeout, delayMs)
  }

  private closeSocket(): void {
    clearTimeout(this.livenessTimer)
    if (!this.socket) return
    this.socket.onopen = this.socket.onmessage = this.socket.onclose = null
    this.socket.close()
    this.socket = null
  }
}
