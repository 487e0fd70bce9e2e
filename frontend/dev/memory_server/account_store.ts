import { randomInt, randomUUID } from 'node:crypto'
import { EventEmitter } from 'node:events'

import type { Schemas, User } from '@/domain/records'

import { SAMPLE_USER_ID } from './record_defaults'

export function buildUser(fields: Partial<User> = {}): User {
  return {
    id: SAMPLE_USER_ID,
    email: 'camila@example.com',
    display_name: 'Camila',
    language: 'es',
    has_consented: true,
    is_weekly_summary_enabled: true,
    created_at: new Date().toISOString(),
    ...fields
  }
}

/** Users, sessions and sign-in codes. A session has one token, for both access and refresh. */
export class AccountStore extends EventEmitter<{ code: [email: string, code: string] }> {
  readonly users = new Map<string, User>()
  readonly userIdsByToken = new Map<string, string>()
  readonly codesByEmail = new Map<string, string>()

  createSession(user: User): Schemas['SessionTokens'] {
    const token = randomUUID()
    this.users.set(user.id, user)
    this.userIdsByToken.set(token, user.id)
    return { access_token: token, refresh_token: token, user }
  }

  /** Creates the user, with sign-up unfinished, when `email` is new. */
  signIn(email: string): Schemas['SessionTokens'] {
    return this.createSession(
      [...this.users.values()].find((user) => user.email === email) ??
        buildUser({ id: randomUUID(), email, display_name: '', has_consented: false })
    )
  }

  findUser(token: string): User | undefined {
    return this.users.get(this.userIdsByToken.get(token) ?? '')
  }

  createCode(email: string): void {
    const code = String(randomInt(1_000_000)).padStart(6, '0')
    this.codesByEmail.set(email, code)
    this.emit('code', email, code)
  }
}
