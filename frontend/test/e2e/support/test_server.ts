import { randomUUID } from 'node:crypto'

import { expect, type APIRequestContext } from '@playwright/test'

import type { HttpMethod } from '@/api/operation_types'
import type { Household, Schemas } from '@/domain/records'
import { normalizeText } from '@/domain/search_text'
import type { Language } from '@/i18n/language'

import { RECORD_DEFAULTS } from '../../../dev/memory_server/record_defaults'
import { TestHousehold } from './test_household'
import { TestUser } from './test_user'

export type RequestOptions = Parameters<APIRequestContext['fetch']>[1]

interface Email {
  to: string[]
  subject: string
  body: string
}

interface HouseholdOptions {
  name?: string
  plan?: Household['plan']
  owner?: TestUser
}

/** The Django server of one test, which starts with an empty database. */
export class TestServer {
  constructor(
    readonly url: string,
    private readonly requestContext: APIRequestContext,
    private readonly language: Language
  ) {}

  /** Returns the JSON answer. Rejects when the status is not 2xx. */
  async send<Result>(
    method: HttpMethod,
    path: string,
    data?: object,
    options?: RequestOptions
  ): Promise<Result> {
    // A kept-alive connection can be closed by uvicorn while a request is on its way.
    const headers = { Connection: 'close', ...options?.headers }
    const request = { method, data, timeout: 120_000, ...options, headers }
    const response = await this.requestContext.fetch(this.url + path, request)
    const text = await response.text()
    if (!response.ok()) throw new Error(`${method} ${path} answered ${response.status()}: ${text}`)
    return JSON.parse(text || 'null')
  }

  /** Creates a user who has finished sign-up, or returns the existing user with that `email`. */
  async createUser(
    options: { name?: string; email?: string; language?: Language } = {}
  ): Promise<TestUser> {
    const { name = 'Camila', language = this.language } = options
    const email = options.email ?? `${normalizeText(name).replaceAll(' ', '.')}@example.com`
    await this.send('post', '/e2e/users', { email, display_name: name, language })
    const session = await this.send<Schemas['SessionTokens']>('post', '/e2e/sessions', { email })
    return new TestUser(this, session.user)
  }

  async createHousehold(options: HouseholdOptions = {}): Promise<TestHousehold> {
    const { name = RECORD_DEFAULTS.households.name, plan = 'free' } = options
    const owner = options.owner ?? (await this.createUser())
    const { id } = await owner.send<Household>('post', '/households', { id: randomUUID(), name })
    const household = new TestHousehold(this, id, owner)
    if (plan !== 'free') await household.setPlan(plan)
    return household
  }

  /** Returns the emails sent to `address`, oldest first, once the worker has sent those queued. */
  async listEmails(address: string): Promise<Email[]> {
    await this.runTasks()
    const emails = await this.send<Email[]>('get', '/e2e/emails')
    return emails.filter((email) => email.to.includes(address))
  }

  /** Waits for an email to `address` and returns the code in the latest one. */
  async readSignInCode(address: string): Promise<string> {
    await expect.poll(() => this.listEmails(address)).not.toEqual([])
    const emails = await this.listEmails(address)
    return String(emails.at(-1)?.subject.match(/\b\d{6}\b/))
  }

  /** Runs the Celery tasks with these dotted `names`, and waits until the queue is empty. */
  runTasks(...names: string[]): Promise<void> {
    return this.send('post', '/e2e/tasks', { names })
  }

  runManagementCommand(...commandArguments: string[]): Promise<void> {
    return this.send('post', '/e2e/commands', { arguments: commandArguments })
  }

  /** Overrides Django settings in the API process until the test ends. */
  overrideSettings(values: Record<string, unknown>): Promise<void> {
    return this.send('post', '/e2e/settings', { values })
  }
}
