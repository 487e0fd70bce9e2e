import { createStore } from 'zustand/vanilla'

import { ApiClient } from '@/api/api_client'
import type { ErrorBody } from '@/api/api_error'
import type { Schemas, User } from '@/domain/records'
import { getLanguage, i18n } from '@/i18n/i18n'

import { CatalogStore } from '../cache/catalog_store'
import { PreferenceStore } from '../storage/preference_store'
import { DEVICE_PREFERENCES_KEY, parseStoredJson } from '../storage/storage_keys'
import { AccountRuntime, type RuntimeDevice } from './account_runtime'

const SESSION_KEY = 'session'

export type Session = Schemas['SessionTokens']

export interface RuntimeState {
  session: Session | null
  account: AccountRuntime | null
  /** True after the server ended the session, until the next sign-in. */
  hasSessionExpired: boolean
  isOffline: boolean
  /** The server's 426 answer, once it has refused this app version. */
  outdatedError: ErrorBody | null
}

/** Owns the session, and the API client and caches that outlive it. */
export class AppRuntime {
  readonly state = createStore<RuntimeState>(() => ({
    session: null,
    account: null,
    hasSessionExpired: false,
    isOffline: false,
    outdatedError: null
  }))
  readonly api: ApiClient
  readonly catalog: CatalogStore
  readonly preferences: PreferenceStore
  private loadPromise: Promise<void> | null = null

  constructor(
    private readonly device: RuntimeDevice,
    readonly config: { apiUrl: string; appVersion: string }
  ) {
    this.api = new ApiClient({
      ...config,
      getLanguage,
      getTokens: () => this.state.getState().session,
      onTokensRefreshed: (tokens) => this.updateSession(tokens),
      onSessionExpired: () => this.expireSession(),
      onAccountDeleted: () => this.eraseAccount(this.state.getState().account),
      onReachabilityChange: (isReachable) => this.state.setState({ isOffline: !isReachable }),
      onAppOutdated: (outdatedError) => this.state.setState({ outdatedError })
    })
    this.catalog = new CatalogStore(this.api, device.storage)
    this.preferences = new PreferenceStore(device.storage, DEVICE_PREFERENCES_KEY)
  }

  /** Reads the stored session and caches, without any request. After a failure it can run again. */
  load(): Promise<void> {
    this.loadPromise ??= this.loadStoredState().catch((error: unknown) => {
      this.loadPromise = null
      throw error
    })
    return this.loadPromise
  }

  async signIn(session: Session): Promise<void> {
    await this.device.secrets.setSecret(SESSION_KEY, JSON.stringify(session))
    await this.openAccount(session)
  }

  /** Revokes the session if the server is reachable, and erases the account from this phone. */
  async signOut(): Promise<void> {
    const { account } = this.state.getState()
    await account?.stop()
    await this.api.request('post', '/auth/sign-out').catch(() => undefined)
    await this.eraseAccount(account)
  }

  /** Deletes the account on the server, then erases it from this phone. */
  async deleteAccount(): Promise<void> {
    const { account } = this.state.getState()
    await this.api.request('delete', '/me')
    await this.eraseAccount(account)
  }

  async updateUser(changes: Schemas['PatchedProfileRequest']): Promise<void> {
    await this.storeUser(await this.api.request('patch', '/me', { body: changes }))
  }

  /** Takes `account` because the server's end of the session may have cleared it from the state. */
  private async eraseAccount(account: AccountRuntime | null): Promise<void> {
    await account?.stop()
    await account?.erase()
    await this.device.secrets.deleteSecret(SESSION_KEY)
    this.state.setState({ session: null, account: null, hasSessionExpired: false })
  }

  private async loadStoredState(): Promise<void> {
    const [sessionText] = await Promise.all([
      this.device.secrets.getSecret(SESSION_KEY),
      this.catalog.load(),
      this.preferences.load()
    ])
    const session = parseStoredJson<Session>(sessionText)
    if (session) await this.openAccount(session)
  }

  private async openAccount(session: Session): Promise<void> {
    const account = new AccountRuntime({
      device: this.device,
      api: this.api,
      catalog: this.catalog,
      userId: session.user.id,
      getAccessToken: () => this.state.getState().session?.access_token,
      onUserLoaded: (user) => this.storeUser(user)
    })
    await Promise.all([account.load(), i18n.changeLanguage(session.user.language)])
    this.state.setState({ session, account, hasSessionExpired: false })
  }

  private async storeUser(user: User): Promise<void> {
    const { session, account } = this.state.getState()
    if (JSON.stringify(user) === JSON.stringify(session?.user)) return
    await i18n.changeLanguage(user.language)
    await this.updateSession({ user })
    await account?.reminders.rebuild()
  }

  private async updateSession(changes: Partial<Session>): Promise<void> {
    const { session: previousSession } = this.state.getState()
    if (!previousSession) return
    const session = { ...previousSession, ...changes }
    this.state.setState({ session })
    await this.device.secrets.setSecret(SESSION_KEY, JSON.stringify(session))
  }

  /** Keeps the account's data, so that its outbox is sent after the user signs in again. */
  private async expireSession(): Promise<void> {
    const { account } = this.state.getState()
    this.state.setState({ session: null, account: null, hasSessionExpired: true })
    await account?.stop()
    await this.device.secrets.deleteSecret(SESSION_KEY)
  }
}
