import axios, { type AxiosInstance, type AxiosRequestConfig, type AxiosResponse } from 'axios'

import type { Schemas } from '@/domain/records'
import type { TransferRequest, TransferResponse } from '@/platform/file_store'
import { StorageError } from '@/platform/storage_error'

import { ApiError, createResponseError, getErrorCode, type ErrorBody } from './api_error'
import type { HttpMethod, PathWithMethod, RequestOptions, ResponseBody } from './operation_types'

const REQUEST_TIMEOUT_MS = 20_000
const REFRESH_PATH = '/auth/refresh'

export type Tokens = Pick<Schemas['SessionTokens'], 'access_token' | 'refresh_token'>

export interface ApiClientOptions {
  apiUrl: string
  appVersion: string
  getLanguage(): string
  getTokens(): Schemas['SessionTokens'] | null
  onTokensRefreshed(tokens: Tokens): Promise<void>
  onSessionExpired(): Promise<void>
  onAccountDeleted(): Promise<void>
  onReachabilityChange(isReachable: boolean): void
  onAppOutdated(body: ErrorBody): void
}

interface RawResponse {
  status: number
  data: unknown
}

/** The app's one HTTP client. A failure rejects with `ApiError`, unless the storage caused it. */
export class ApiClient {
  private readonly http: AxiosInstance
  private pendingRefresh: Promise<void> | null = null

  constructor(private readonly options: ApiClientOptions) {
    this.http = axios.create({
      baseURL: options.apiUrl,
      timeout: REQUEST_TIMEOUT_MS,
      validateStatus: null
    })
  }

  /** Calls an operation of openapi.yaml and returns its response body. */
  async request<Method extends HttpMethod, Path extends PathWithMethod<Method>>(
    method: Method,
    path: Path,
    options?: RequestOptions<Method, Path>
  ): Promise<ResponseBody<Method, Path>> {
    const { path: pathValues, query, body, headers } = (options ?? {}) as UntypedOptions
    const url = path.replace(/\{(\w+)\}/g, (_, name: string) =>
      encodeURIComponent(pathValues?.[name] ?? '')
    )
    const response = await this.send({ method, url, params: query, data: body, headers })
    return response.data as ResponseBody<Method, Path>
  }

  /** Sends a request whose path is only known at run time, or whose response headers matter. */
  send(config: AxiosRequestConfig): Promise<AxiosResponse<unknown>> {
    return this.sendAuthorized((headers) =>
      this.http.request({ ...config, headers: { ...headers, ...config.headers } })
    )
  }

  /** Runs a file upload or download with the same headers and error handling as `send`. */
  async transfer(
    path: string,
    startTransfer: (request: TransferRequest) => Promise<TransferResponse>
  ): Promise<void> {
    await this.sendAuthorized(async (headers) => {
      const { status, body } = await startTransfer({ url: this.getUrl(path), headers })
      return { status, data: body.startsWith('{') ? (JSON.parse(body) as unknown) : null }
    })
  }

  getUrl(path: string): string {
    return `${this.options.apiUrl}${path}`
  }

  /** Renews the access token. Concurrent callers share one request. */
  refreshTokens(): Promise<void> {
    this.pendingRefresh ??= this.requestNewTokens().finally(() => {
      this.pendingRefresh = null
    })
    return this.pendingRefresh
  }

  private async requestNewTokens(): Promise<void> {
    const refreshToken = this.options.getTokens()?.refresh_token
    const response = await this.attempt(() =>
      this.http.post<Tokens>(
        REFRESH_PATH,
        { refresh_token: refreshToken },
        { headers: this.getCommonHeaders() }
      )
    )
    // The user may have signed out, or in as someone else, while the request was in flight.
    if (this.options.getTokens()?.refresh_token !== refreshToken) throw new ApiError(401, null)
    if (response.status === 401) {
      const code = getErrorCode(createResponseError(response.status, response.data))
      if (code === 'account_deleted') await this.options.onAccountDeleted()
      else await this.options.onSessionExpired()
    }
    await this.options.onTokensRefreshed(this.checkStatus(response).data)
  }

  private async sendAuthorized<Response extends RawResponse>(
    sendRequest: (headers: Record<string, string>) => Promise<Response>
  ): Promise<Response> {
    const userId = this.options.getTokens()?.user.id
    const response = await this.attempt(() => sendRequest(this.getHeaders()))
    const isSameUser = userId !== undefined && userId === this.options.getTokens()?.user.id
    if (response.status !== 401 || !isSameUser) return this.checkStatus(response)
    await this.refreshTokens()
    return this.checkStatus(await this.attempt(() => sendRequest(this.getHeaders())))
  }

  private async attempt<Response>(sendRequest: () => Promise<Response>): Promise<Response> {
    try {
      const response = await sendRequest()
      this.options.onReachabilityChange(true)
      return response
    } catch (error) {
      if (error instanceof StorageError) throw error
      this.options.onReachabilityChange(false)
      throw new ApiError(null, null)
    }
  }

  private checkStatus<Response extends RawResponse>(response: Response): Response {
    // A body that is not JSON comes from something else, such as a proxy's maintenance page.
    const isForeignBody = typeof response.data === 'string' && response.data !== ''
    if (response.status < 400 && !isForeignBody) return response
    const error = createResponseError(response.status, response.data)
    if (error.status === 426 && error.body) this.options.onAppOutdated(error.body)
    throw error
  }

  private getCommonHeaders(): Record<string, string> {
    return {
      'Accept-Language': this.options.getLanguage(),
      'X-App-Version': this.options.appVersion
    }
  }

  private getHeaders(): Record<string, string> {
    const tokens = this.options.getTokens()
    const headers = this.getCommonHeaders()
    return tokens ? { ...headers, Authorization: `Bearer ${tokens.access_token}` } : headers
  }
}

interface UntypedOptions {
  path?: Record<string, string>
  query?: object
  body?: unknown
  headers?: Record<string, string>
}
