import type { IncomingMessage, ServerResponse } from 'node:http'

import { getBoundary, parse as parseMultipart } from 'parse-multipart-data'

import type { FileContent } from './route'

export async function readBody(request: IncomingMessage): Promise<unknown> {
  const bytes = Buffer.concat(await request.toArray())
  const contentType = request.headers['content-type'] ?? ''
  if (!contentType.startsWith('multipart/')) return JSON.parse(bytes.toString() || '{}')
  const entries = parseMultipart(bytes, getBoundary(contentType)).map((part) => [
    part.name,
    part.filename ? { contentType: part.type, bytes: part.data } : part.data.toString()
  ])
  return Object.fromEntries(entries)
}

export function writeBody(response: ServerResponse, status: number, body: unknown): void {
  const { contentType, bytes } = (body ?? {}) as Partial<FileContent>
  if (body === undefined) response.writeHead(204).end()
  else if (contentType) response.writeHead(status, { 'Content-Type': contentType }).end(bytes)
  else response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body))
}
