import { once } from 'node:events'
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http'
import type { AddressInfo } from 'node:net'
import { buffer } from 'node:stream/consumers'

import { sendNodeRequest } from '../../fakes/node_transport'
import type { Random } from './random'

export interface Exchange {
  method: string
  path: string
  idempotencyKey: string | undefined
  requestBody: Buffer
  status: number
}

/** One phone's network. It drops requests before the server sees them, and responses after. */
export class LossyProxy {
  /** The share of requests that is dropped, and of responses. */
  lossPercent = 0
  readonly dropCounts = { requests: 0, responses: 0 }
  private readonly httpServer = createServer((request, response) => {
    void this.forwardRequest(request, response)
  })

  constructor(
    private readonly serverUrl: string,
    private readonly random: Random,
    /** Called for every request that the server answered, even if its response is then dropped. */
    private readonly onExchange: (exchange: Exchange) => void
  ) {}

  get url(): string {
    return `http://127.0.0.1:${(this.httpServer.address() as AddressInfo).port}`
  }

  async start(): Promise<void> {
    await once(this.httpServer.listen(0, '127.0.0.1'), 'listening')
  }

  async stop(): Promise<void> {
    await once(this.httpServer.close(), 'close')
  }

  private async forwardRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { method = '', url: path = '' } = request
    const headers = request.headers as Record<string, string>
    const requestBody = await buffer(request)
    if (this.random.rollPercent(this.lossPercent)) return this.dropConnection(response, 'requests')

    const url = this.serverUrl + path
    const { status, body } = await sendNodeRequest({
      method,
      url,
      headers: { ...headers, connection: 'close' },
      body: requestBody
    })
    this.onExchange({
      method,
      path,
      idempotencyKey: headers['idempotency-key'],
      requestBody,
      status
    })
    if (this.random.rollPercent(this.lossPercent)) return this.dropConnection(response, 'responses')
    response.writeHead(status, { connection: 'close' }).end(body)
  }

  private dropConnection(response: ServerResponse, kind: keyof LossyProxy['dropCounts']): void {
    this.dropCounts[kind]++
    response.destroy()
  }
}
