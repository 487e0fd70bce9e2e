import { once } from 'node:events'
import { createServer, request as sendRequest } from 'node:http'
import type { IncomingMessage, ServerResponse } from 'node:http'
import { connect, type AddressInfo } from 'node:net'
import { pipeline, type Duplex } from 'node:stream'

import sirv from 'sirv'

import { API_PATH, PREVIEW_DIRECTORY } from './preview_export'

/** An empty page on the phone's origin, for writing its storage before the app starts. */
export const BLANK_PAGE_PATH = '/blank'

export interface PhoneProxy {
  url: string
  /** While disconnected, API requests and sockets fail and the app's own files still load. */
  setConnected(isConnected: boolean): void
  stop(): Promise<void>
}

/** Serves the preview and forwards `API_PATH` to `serverUrl`, as one phone's network. */
export async function startPhoneProxy(
  serverUrl: string,
  socketUrl = serverUrl
): Promise<PhoneProxy> {
  const servePreview = sirv(PREVIEW_DIRECTORY, { single: true, maxAge: 3600 })
  const openWebSockets = new Set<Duplex>()
  const upstreamCompletions: Promise<unknown>[] = []
  let isConnected = true

  const getUpstreamPath = (request: IncomingMessage) => String(request.url).slice(API_PATH.length)

  function forwardRequest(request: IncomingMessage, response: ServerResponse): void {
    const options = { method: request.method, headers: request.headers, agent: false }
    const upstream = sendRequest(serverUrl + getUpstreamPath(request), options, (answer) => {
      if (!isConnected) response.destroy()
      response.writeHead(Number(answer.statusCode), answer.headers)
      pipeline(answer, response, () => undefined)
    })
    upstreamCompletions.push(new Promise((resolve) => upstream.on('close', resolve)))
    upstream.on('error', () => response.destroy())
    pipeline(request, upstream, () => undefined)
  }

  function forwardWebSocket(request: IncomingMessage, socket: Duplex): void {
    const { hostname, port } = new URL(socketUrl)
    const upstream = connect(Number(port), hostname)
    const headerLines = Object.entries(request.headers).map(([name, value]) => `${name}: ${value}`)
    upstream.write(
      [`GET ${getUpstreamPath(request)} HTTP/1.1`, ...headerLines, '', ''].join('\r\n')
    )
    openWebSockets.add(socket)
    pipeline(socket, upstream, socket, () => openWebSockets.delete(socket))
  }

  const server = createServer((request, response) => {
    if (request.url === BLANK_PAGE_PATH) response.setHeader('Content-Type', 'text/html').end()
    else if (!request.url?.startsWith(`${API_PATH}/`)) servePreview(request, response)
    else if (isConnected) forwardRequest(request, response)
    else response.destroy()
  })
  server.on('upgrade', (request, socket) =>
    isConnected ? forwardWebSocket(request, socket) : socket.destroy()
  )
  await once(server.listen(0, '127.0.0.1'), 'listening')

  function setConnected(value: boolean): void {
    isConnected = value
    if (!isConnected) openWebSockets.forEach((socket) => socket.destroy())
  }

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    setConnected,
    async stop() {
      setConnected(false)
      server.close().closeAllConnections()
      // A write that is still running would otherwise overlap the next test's database reset.
      await Promise.all(upstreamCompletions)
    }
  }
}
