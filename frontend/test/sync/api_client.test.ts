import { ApiClient } from '@/api/api_client'
import type { User } from '@/domain/records'
import { StorageError } from '@/platform/storage_error'

import { MemoryServer } from '../../dev/memory_server/memory_server'
import { buildUser } from '../support/row_builders'

let server: MemoryServer

beforeEach(async () => {
  server = await new MemoryServer().start()
})

afterEach(() => server.stop())

function createClient(tokenChanges = {}) {
  let tokens = { ...server.accounts.createSession(buildUser()), ...tokenChanges }
  const listeners = {
    onSessionExpired: jest.fn(),
    onAccountDeleted: jest.fn(),
    onReachabilityChange: jest.fn(),
    onAppOutdated: jest.fn()
  }
  const api = new ApiClient({
    ...listeners,
    apiUrl: server.url,
    appVersion: '1.0.0',
    getLanguage: () => 'en',
    getTokens: () => tokens,
    onTokensRefreshed: async (newTokens) => {
      tokens = { ...tokens, ...newTokens }
    }
  })
  const signInAs = (user: User) => (tokens = server.accounts.createSession(user))
  return { api, signInAs, ...listeners }
}

test('concurrent requests with an expired token share one refresh', async () => {
  const { api } = createClient({ access_token: 'expired' })

  await Promise.all([api.request('get', '/me'), api.request('get', '/me')])

  expect(server.listRequestBodies('post', '/auth/refresh')).toHaveLength(1)
})

test('a refused refresh ends the session', async () => {
  const { api, onSessionExpired } = createClient({ access_token: 'a', refresh_token: 'revoked' })

  await expect(api.request('get', '/me')).rejects.toMatchObject({ status: 401 })

  expect(onSessionExpired).toHaveBeenCalled()
})

test('a server error during a refresh keeps the session', async () => {
  const { api, onSessionExpired } = createClient({ access_token: 'expired' })
  server.refuseRequests('post', '/auth/refresh', 503, { code: 'server_error', message: '' })

  await expect(api.request('get', '/me')).rejects.toMatchObject({ status: 503 })

  expect(onSessionExpired).not.toHaveBeenCalled()
})

test('a request without a response reports the server as unreachable', async () => {
  const { api, onReachabilityChange } = createClient()
  server.setReachable(false)

  await expect(api.request('get', '/me')).rejects.toMatchObject({ status: null })

  expect(onReachabilityChange).toHaveBeenCalledWith(false)
})

test('a download that does not fit in the storage is not a connection failure', async () => {
  const { api, onReachabilityChange } = createClient()

  const transfer = api.transfer('/files/key', () => Promise.reject(new StorageError('ENOSPC')))

  await expect(transfer).rejects.toBeInstanceOf(StorageError)
  expect(onReachabilityChange).not.toHaveBeenCalled()
})

test("a refused request is not repeated with the next account's token", async () => {
  const { api, signInAs } = createClient({ access_token: 'revoked' })

  const request = api.request('get', '/me')
  signInAs(buildUser({ id: 'other-user' }))

  await expect(request).rejects.toMatchObject({ status: 401 })
})
