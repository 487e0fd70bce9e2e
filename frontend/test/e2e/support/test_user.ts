import type { HttpMethod } from '@/api/operation_types'
import type { Schemas, User } from '@/domain/records'

import type { RequestOptions, TestServer } from './test_server'

export class TestUser {
  readonly id: string
  readonly email: string
  readonly name: string
  readonly language: User['language']

  constructor(
    private readonly server: TestServer,
    user: User
  ) {
    this.id = user.id
    this.email = user.email
    this.name = user.display_name
    this.language = user.language
  }

  createSession(): Promise<Schemas['SessionTokens']> {
    return this.server.send('post', '/e2e/sessions', { email: this.email })
  }

  /** Calls the API as this user, with a new token so that the clock's jumps never expire it. */
  async send<Result>(
    method: HttpMethod,
    path: string,
    data?: object,
    options?: RequestOptions
  ): Promise<Result> {
    const headers = { Authorization: `Bearer ${(await this.createSession()).access_token}` }
    return this.server.send(method, path, data, { ...options, headers })
  }
}
