import { request as sendHttpRequest } from 'node:http'

import type { HttpTransport } from '../../dev/fakes/http_transport'

/** Uses `node:http`, because React Native's Jest presets replace the global `fetch`. */
export const sendNodeRequest: HttpTransport = ({ method, url, headers, body }) =>
  new Promise((resolve, reject) => {
    const request = sendHttpRequest(url, { method, headers, agent: false }, (response) => {
      const chunks: Buffer[] = []
      response.on('data', (chunk: Buffer) => chunks.push(chunk))
      response.on('error', reject)
      response.on('end', () =>
        resolve({ status: response.statusCode ?? 0, body: new Uint8Array(Buffer.concat(chunks)) })
      )
    })
    request.on('error', reject)
    request.end(body && Buffer.from(body))
  })
