import { once } from 'node:events'
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http'
import type { AddressInfo } from 'node:net'
import { URL } from 'node:url'

import { WebSocketServer } from 'ws'

import type { HttpMethod } from '@/api/operation_types'
import type { Schemas, User } from '@/domain/records'

import { AccountStore } from './account_store'
import { API_ROUTES } from './api_routes'
import { loadCatalog } from './catalog'
import { readBody, writeBody } from './http_body'
import { createNotAuthenticatedError, HttpError } from './http_error'
import { serveLiveSocket } from './live_socket'
import { RecordStore } from './record_store'
import { matchPath, type FileContent, type Route, type ServerState } from './route'
import { standInRoutes } from './routes/stand_in_routes'

interface ReceivedRequest {
  method: string
  path: string
  body: unknown
}

/** A stand-in for the Django server, without its permissions, limits or validation. */
export class MemoryServer implements ServerState {
  readonly records = new RecordStore()
  readonly accounts = new AccountStore()
  readonly files = new Map<string, FileContent>()
  readonly invitesByToken = new Map<string, Schemas['Invite']>()
  readonly vetLinks = new Map<string, Schemas['VetLink']>()
  readonly subscriptions = new Map<string, Schemas['Subscription']>()
  catalog = loadCatalog()

  private isReachable = true
  private routes = [...API_ROUTES, ...standInRoutes]
  private readonly requests: ReceivedRequest[] = []
  private readonly httpServer = createServer((request, response) => {
    void this.answerRequest(request, response)
  })
  private readonly socketServer = new WebSocketServer({ server: this.httpServer, path: '/live' })

  constructor() {
    this.httpServer.on('connection', (socket) => this.isReachable || socket.destroy())
    this.socketServer.on('connection', (socket) => serveLiveSocket(socket, this))
  }

  get url(): string {
    return `http://127.0.0.1:${(this.httpServer.address() as AddressInfo).port}`
  }

  async start(port = 0, host = '127.0.0.1'): Promise<this> {
    await once(this.httpServer.listen(port, host), 'listening')
    return this
  }

  async stop(): Promise<void> {
    this.setReachable(false)
    await once(this.httpServer.close(), 'close')
  }

  /** An unreachable server drops its connections and each new one. */
  setReachable(isReachable: boolean): void {
    this.isReachable = isReachable
    if (isReachable) return
    this.socketServer.clients.forEach((socket) => socket.terminate())
    this.httpServer.closeAllConnections()
  }

  /** Puts `route` before the others. Returns the function that removes it. */
  addRoute(route: Route): () => void {
    this.routes.unshift(route)
    return () => {
      this.routes = this.routes.filter((otherRoute) => otherRoute !== route)
    }
  }

  /** Answers the matching requests with an error until the returned function is called. */
  refuseRequests(
    method: HttpMethod,
    path: string,
    status: number,
    body: Schemas['ApiError']
  ): () => void {
    return this.addRoute({
      method,
      path,
      handle: () => Promise.reject(new HttpError(status, body))
    })
  }

  /** Returns the bodies of the matching requests received so far, oldest first. */
  listRequestBodies(method: HttpMethod, path: string): unknown[] {
    return this.requests
      .filter((request) => request.method === method && matchPath(path, request.path))
      .map((request) => request.body)
  }

  private async answerRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    response.setHeader('Access-Control-Allow-Origin', '*')
    response.setHeader('Access-Control-Allow-Methods', '*')
    response.setHeader('Access-Control-Allow-Headers', '*, Authorization')
    if (request.method === 'OPTIONS') return writeBody(response, 204, undefined)
    try {
      await this.runRoute(request, response)
    } catch (error) {
      if (error instanceof HttpError) writeBody(response, error.status, error.body)
      else writeBody(response, 500, { code: 'server_error', message: String(error) })
    }
  }

  private async runRoute(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { pathname: path, searchParams } = new URL(request.url ?? '', 'http://localhost')
    const method = String(request.method).toLowerCase()
    const body = await readBody(request)
    this.requests.push({ method, path, body })

    const route = this.routes.find(
      (entry) => entry.method === method && matchPath(entry.path, path)
    )
    if (!route) throw new Error(`The in-memory server has no route for ${method} ${path}`)
    const token = request.headers.authorization?.replace('Bearer ', '') ?? ''
    const getUser = (): User => {
      const user = this.accounts.findUser(token)
      if (!user) throw createNotAuthenticatedError()
      return user
    }
    const params = matchPath(route.path, path) ?? {}
    const query = Object.fromEntries(searchParams)
    const answer = await route.handle({ params, query, body, token, getUser }, this)
    writeBody(response, route.status ?? 200, answer)
  }
}
