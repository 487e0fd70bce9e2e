import type { ApiClient } from '@/api/api_client'
import { LiveConnection } from '@/sync/live_connection'

const MAXIMUM_RETRY_DELAY_MS = 30_000
const PING_INTERVAL_MS = 25_000
const PONG_TIMEOUT_MS = 10_000
const INTERNAL_ERROR_CLOSE_CODE = 1011
const INVALID_TOKEN_CLOSE_CODE = 4401

let sockets: FakeSocket[]

class FakeSocket {
  onmessage?: (event: { data: string }) => void
  onclose?: (event: { code: number }) => void
  send = jest.fn()
  close = jest.fn()

  constructor() {
    sockets.push(this)
  }
}

const receiveMessage = (message: object) =>
  sockets.at(-1)?.onmessage?.({ data: JSON.stringify(message) })
const receiveClose = (code: number) => sockets.at(-1)?.onclose?.({ code })

function connect() {
  const api = { getUrl: (path: string) => `https://api.example${path}`, refreshTokens: jest.fn() }
  api.refreshTokens.mockResolvedValue(undefined)
  const listeners = { onHouseholdChanged: jest.fn(), onSyncNeeded: jest.fn() }
  const connection = new LiveConnection({
    ...listeners,
    api: api as unknown as ApiClient,
    getAccessToken: () => 'token'
  })
  connection.connect()
  return { connection, api, ...listeners }
}

beforeEach(() => {
  sockets = []
  jest.useFakeTimers()
  jest.spyOn(globalThis, 'WebSocket').mockImplementation(() => new FakeSocket() as never)
})

afterEach(() => {
  jest.useRealTimers()
  jest.restoreAllMocks()
})

test('the phone polls at most 30 seconds apart while the server closes every socket', () => {
  const { onSyncNeeded } = connect()
  const delaysMs = Array.from({ length: 12 }, () => {
    const closeTimeMs = Date.now()
    receiveClose(INTERNAL_ERROR_CLOSE_CODE)
    jest.advanceTimersToNextTimer()
    return Date.now() - closeTimeMs
  })

  expect(onSyncNeeded).toHaveBeenCalledTimes(12)
  expect(Math.max(...delaysMs)).toBeLessThanOrEqual(MAXIMUM_RETRY_DELAY_MS)
})

test('a handshake that never ends does not hold up the sync', () => {
  const { onSyncNeeded } = connect()

  jest.advanceTimersToNextTimer()

  expect(onSyncNeeded).toHaveBeenCalledTimes(1)
})

test('a socket that does not answer a ping is replaced', () => {
  connect()
  receiveMessage({ type: 'ready' })

  jest.advanceTimersByTime(PING_INTERVAL_MS + PONG_TIMEOUT_MS)
  jest.advanceTimersToNextTimer()

  expect(sockets.map((socket) => socket.close.mock.calls.length)).toEqual([1, 0])
})

test('a socket that answers its pings causes no sync after the first', () => {
  const { onSyncNeeded } = connect()
  receiveMessage({ type: 'ready' })

  jest.advanceTimersByTime(PING_INTERVAL_MS)
  receiveMessage({ type: 'pong' })
  jest.advanceTimersByTime(PONG_TIMEOUT_MS)

  expect(onSyncNeeded).toHaveBeenCalledTimes(1)
})

test('a refused token is renewed once before the phone backs off', async () => {
  const { api } = connect()

  receiveClose(INVALID_TOKEN_CLOSE_CODE)
  await jest.advanceTimersByTimeAsync(0)
  receiveClose(INVALID_TOKEN_CLOSE_CODE)
  await jest.advanceTimersByTimeAsync(0)

  expect(api.refreshTokens).toHaveBeenCalledTimes(1)
  expect(sockets).toHaveLength(2)
})

test('disconnecting cancels a scheduled reconnection', () => {
  const { connection } = connect()
  receiveClose(INTERNAL_ERROR_CLOSE_CODE)

  connection.disconnect()
  jest.advanceTimersByTime(MAXIMUM_RETRY_DELAY_MS)

  expect(sockets).toHaveLength(1)
})
