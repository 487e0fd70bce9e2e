import type {
  HttpMethod,
  PathWithMethod,
  RequestOptions,
  ResponseBody
} from '@/api/operation_types'
import type { Catalog, Schemas, User } from '@/domain/records'

import type { AccountStore } from './account_store'
import type { RecordStore } from './record_store'

export interface FileContent {
  contentType: string
  bytes: Uint8Array
}

export interface ServerState {
  records: RecordStore
  accounts: AccountStore
  files: Map<string, FileContent>
  invitesByToken: Map<string, Schemas['Invite']>
  vetLinks: Map<string, Schemas['VetLink']>
  /** By household id. */
  subscriptions: Map<string, Schemas['Subscription']>
  catalog: Catalog
}

export interface RouteRequest<Body = unknown> {
  params: Record<string, string>
  query: Record<string, string>
  /** Parsed JSON, or the fields of a multipart body with each file as a `FileContent`. */
  body: Body
  token: string
  /** Throws the 401 error when the request has no valid token. */
  getUser(): User
}

export interface Route {
  method: HttpMethod
  /** As in openapi.yaml, with `{parameters}`. */
  path: string
  /** The status of an answer with a body; an answer without one is 204. The default is 200. */
  status?: number
  /** Returns JSON, a `FileContent` or nothing, or throws `HttpError`. */
  handle(request: RouteRequest, state: ServerState): unknown
}

type JsonBody<Method extends HttpMethod, Path extends PathWithMethod<Method>> =
  RequestOptions<Method, Path> extends { body?: infer Body } ? NonNullable<Body> : never

type Answer<Body> = [Body] extends [undefined] ? void | FileContent : Body

/** Declares a route whose request and response bodies are checked against the generated schema. */
export function defineRoute<Method extends HttpMethod, Path extends PathWithMethod<Method>>(
  method: Method,
  path: Path,
  handle: (
    request: RouteRequest<JsonBody<Method, Path>>,
    state: ServerState
  ) => Answer<ResponseBody<Method, Path>> | Promise<Answer<ResponseBody<Method, Path>>>,
  status?: number
): Route {
  return { method, path, status, handle: handle as Route['handle'] }
}

/** Returns the values of the `{parameters}` in `template`, or null when `path` does not match. */
export function matchPath(template: string, path: string): Record<string, string> | null {
  const match = new RegExp(`^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(path)
  return match && { ...match.groups }
}
