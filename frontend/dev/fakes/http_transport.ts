import { strToU8 } from 'fflate'

import type { UploadRequest } from '@/platform/file_store'

export interface HttpRequest {
  method: string
  url: string
  headers: Record<string, string>
  body?: Uint8Array<ArrayBuffer>
}

export interface HttpResponse {
  status: number
  body: Uint8Array
}

/** Rejects only when no HTTP response arrives. */
export type HttpTransport = (request: HttpRequest) => Promise<HttpResponse>

const BOUNDARY = 'alpelo-7f3a9c1e5b2d4086'

/** Encodes the body itself, because React Native's Jest presets replace the global `FormData`. */
export function createMultipartRequest(upload: UploadRequest, file: Uint8Array): HttpRequest {
  const partStart = `--${BOUNDARY}\r\nContent-Disposition: form-data; name=`
  const fieldParts = Object.entries(upload.fields).map(
    ([name, value]) => `${partStart}"${name}"\r\n\r\n${value}\r\n`
  )
  const fileHeader = `${partStart}"file"; filename="file"\r\nContent-Type: ${upload.contentType}`
  const prefix = strToU8(`${fieldParts.join('')}${fileHeader}\r\n\r\n`)
  const suffix = strToU8(`\r\n--${BOUNDARY}--\r\n`)

  const body = new Uint8Array(prefix.length + file.length + suffix.length)
  body.set(prefix)
  body.set(file, prefix.length)
  body.set(suffix, prefix.length + file.length)
  return {
    method: 'POST',
    url: upload.url,
    headers: { ...upload.headers, 'Content-Type': `multipart/form-data; boundary=${BOUNDARY}` },
    body
  }
}
