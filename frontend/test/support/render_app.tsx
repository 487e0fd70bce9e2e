import { randomUUID } from 'node:crypto'

import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native'
import { Linking } from 'react-native'

import { App } from '@/app/app'
import type { Household, Role, User } from '@/domain/records'
import type { Language } from '@/i18n/language'

import { MemoryServer } from '../../dev/memory_server/memory_server'
import type { RowsByType } from '../../dev/memory_server/record_store'
import { version as appVersion } from '../../package.json'
import { createFakeDevice, type FakeDevice } from '../fakes/fake_device'
import type { FakeDeviceOptions } from '../fakes/headless_device'
import { DEFAULT_NOW } from './default_now'
import { buildHousehold, buildMembership, buildUser } from './row_builders'
import { createTranslator } from './translator'

interface RenderAppOptions {
  /** The server's rows, beside the household and the user's membership. */
  rows?: RowsByType
  role?: Role
  plan?: Household['plan']
  language?: Language
  /** ISO 8601 with an offset. The clock runs on from it, and timers stay real. */
  now?: string
  /** Null leaves the user without a household. */
  household?: Partial<Household> | null
  /** Null starts signed out. */
  account?: Partial<User> | null
  /** The deep link that launches the app. */
  initialUrl?: string
  script?: FakeDeviceOptions
  /** Runs before the app starts, to script the server or fill the device. */
  prepare?(environment: { server: MemoryServer; device: FakeDevice }): unknown
}

const startedServers: MemoryServer[] = []

afterEach(async () => {
  await Promise.all(startedServers.splice(0).map((server) => server.stop()))
  jest.useRealTimers()
})

function startClock(now: string): void {
  jest.useFakeTimers({
    now: new Date(now),
    advanceTimers: true,
    doNotFake: [
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'requestAnimationFrame',
      'cancelAnimationFrame',
      'setImmediate',
      'clearImmediate',
      'setInterval',
      'clearInterval',
      'setTimeout',
      'clearTimeout'
    ]
  })
}

function seedHousehold(server: MemoryServer, account: User, options: RenderAppOptions): void {
  const { role = 'owner', plan = 'free', household } = options
  const ownerId = role === 'owner' ? account.id : randomUUID()
  const { id: user_id, display_name } = account
  server.records.putRows({
    households: [buildHousehold({ plan, owner_id: ownerId, ...household })],
    memberships: [
      buildMembership({ user_id, display_name, role }),
      ...(role === 'owner' ? [] : [buildMembership({ user_id: ownerId, display_name: 'Andrés' })])
    ]
  })
}

/** Mounts the whole app on a fake device, signed in to a new in-memory server. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { rows = {}, language = 'en', now = DEFAULT_NOW, initialUrl = null } = options
  startClock(now)
  // Real sockets update the app at times that no `act` call can enclose.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false })
  jest.mocked(Linking.getInitialURL).mockResolvedValue(initialUrl)

  const server = await new MemoryServer().start()
  startedServers.push(server)
  const device = createFakeDevice(options.script)
  const account = buildUser({ language, ...options.account })
  const session = server.accounts.createSession(account)
  if (options.account !== null) await device.secrets.setSecret('session', JSON.stringify(session))
  if (options.household !== null) seedHousehold(server, account, options)
  server.records.putRows(rows)
  await options.prepare?.({ server, device })

  const config = { apiUrl: server.url, appVersion }
  async function mountApp(): Promise<void> {
    render(<App device={device} config={config} />)
    await waitFor(() => expect(screen.queryAllByText(/\S/)).not.toHaveLength(0))
  }
  function setConnected(isConnected: boolean): void {
    server.setReachable(isConnected)
    act(() => device.network.setConnected(isConnected))
  }
  await mountApp()

  return {
    server,
    device,
    account,
    user: userEvent.setup(),
    t: createTranslator(language),
    goOffline: () => setConnected(false),
    goOnline: () => setConnected(true),
    /** Mounts the app again with what the device has stored. */
    async restart() {
      screen.unmount()
      await mountApp()
    }
  }
}
