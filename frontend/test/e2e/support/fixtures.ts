import { test as base, expect, type BrowserContext, type Page } from '@playwright/test'
import type { TFunction } from 'i18next'

import { LOCALE_BY_LANGUAGE, type Language } from '@/i18n/language'

import type { DeviceScript } from '../../../dev/fakes/device_script'
import { DEFAULT_NOW } from '../../support/default_now'
import { createTranslator, type AllNamespaces } from '../../support/translator'
import { Phone } from './phone'
import { startPhoneProxy, type PhoneProxy } from './phone_proxy'
import { startServerProcesses, type ServerProcesses } from './server_processes'
import { TestClock } from './test_clock'
import { TestServer } from './test_server'
import type { TestUser } from './test_user'

export { expect }

const STACK_TRACE_PATTERN = /^\w*Error\b.*\n +at /

/** Set these with `test.use`. */
export interface TestOptions {
  language: Language
  /** The time at which the test starts, in ISO 8601 with an offset. */
  now: string
}

interface PhoneOptions {
  /** The deep link that launches the app. */
  path?: string
  script?: Partial<DeviceScript>
  timeZone?: string
}

interface TestFixtures {
  server: TestServer
  clock: TestClock
  /** Translates `namespace:key` into the test's language. */
  t: TFunction<AllNamespaces>
  /** Launches the app on a new phone, signed in as `user` unless that is null. */
  openPhone(user: TestUser | null, options?: PhoneOptions): Promise<Phone>
  /** Opens `url` in a private browser, as a vet would. */
  openBrowserPage(url: string): Promise<Page>
  createContext(options: { language: Language; timeZone?: string }): Promise<BrowserContext>
}

function isExternalUrl(url: string): boolean {
  const { protocol, hostname } = new URL(url)
  return /^(http|ws)s?:$/.test(protocol) && hostname !== '127.0.0.1'
}

function collectViolations(context: BrowserContext, violations: string[]): void {
  const checkUrl = (url: string) => {
    if (isExternalUrl(url)) violations.push(`Request to another host: ${url}`)
  }
  context.on('weberror', (event) => violations.push(`Uncaught error: ${event.error().stack}`))
  // Playwright's clock logs what a timer throws, and React logs what an error boundary catches.
  context.on('console', (message) => {
    if (message.type() === 'error' && STACK_TRACE_PATTERN.test(message.text())) {
      violations.push(`Logged error: ${message.text()}`)
    }
  })
  context.on('request', (request) => checkUrl(request.url()))
  context.on('page', (page) => page.on('websocket', (socket) => checkUrl(socket.url())))
}

/** A test also fails on an uncaught page error and on a request to another host. */
export const test = base.extend<TestOptions & TestFixtures, { processes: ServerProcesses }>({
  language: ['en', { option: true }],
  now: [DEFAULT_NOW, { option: true }],

  processes: [
    async ({}, use, workerInfo) => {
      const processes = await startServerProcesses(workerInfo.parallelIndex)
      await use(processes)
      await processes.stop()
    },
    { scope: 'worker', timeout: 180_000 }
  ],

  server: async ({ processes, request, language }, use) => {
    const server = new TestServer(processes.url, request, language)
    await server.send('post', '/e2e/reset')
    await use(server)
    const log = processes.readNewLog()
    if (log.includes('Traceback')) console.error(log)
  },

  clock: [
    async ({ server, now }, use) => {
      const clock = new TestClock(server)
      await clock.setTime(now)
      await use(clock)
    },
    { auto: true }
  ],

  t: ({ language }, use) => use(createTranslator(language)),

  createContext: async ({ browser, clock }, use) => {
    const contexts: BrowserContext[] = []
    const violations: string[] = []
    await use(async ({ language, timeZone = 'America/Bogota' }) => {
      const locale = LOCALE_BY_LANGUAGE[language]
      const context = await browser.newContext({ locale, timezoneId: timeZone })
      contexts.push(context)
      collectViolations(context, violations)
      await clock.attachContext(context)
      return context
    })
    await Promise.all(contexts.map((context) => context.close()))
    expect(violations).toEqual([])
  },

  openPhone: async ({ createContext, server, language }, use) => {
    const proxies: PhoneProxy[] = []
    await use(async (user, { path, script = {}, timeZone } = {}) => {
      const proxy = await startPhoneProxy(server.url)
      proxies.push(proxy)
      const context = await createContext({ language: user?.language ?? language, timeZone })
      const phone = new Phone(await context.newPage(), proxy)
      await phone.setScript(script)
      if (user) await phone.storeSession(await user.createSession())
      await phone.restart(path)
      return phone
    })
    await Promise.all(proxies.map((proxy) => proxy.stop()))
  },

  openBrowserPage: ({ createContext, language }, use) =>
    use(async (url) => {
      const page = await (await createContext({ language })).newPage()
      await page.goto(url)
      return page
    })
})
