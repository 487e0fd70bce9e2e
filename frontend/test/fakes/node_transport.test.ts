import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { text } from 'node:stream/consumers'

import { createHeadlessDevice } from './headless_device'

const echoServer = createServer(async (request, response) => {
  const body = await text(request)
  response.end(`${request.headers['content-length']}/${Buffer.byteLength(body)}`)
})

async function uploadToEchoServer(isConnected: boolean) {
  const { files, network } = createHeadlessDevice()
  network.setConnected(isConnected)
  await files.writeText('photo.jpg', 'JPEG')
  const url = `http://127.0.0.1:${(echoServer.address() as AddressInfo).port}`
  return files.upload('photo.jpg', { url, headers: {}, contentType: 'image/jpeg', fields: {} })
}

beforeAll(() => once(echoServer.listen(0, '127.0.0.1'), 'listening'))
afterAll(() => once(echoServer.close(), 'close'))

test('a fake upload declares its Content-Length, without which Django reads no body', async () => {
  expect((await uploadToEchoServer(true)).body).toMatch(/^(\d+)\/\1$/)
})

test('a fake upload rejects while the fake network is disconnected', async () => {
  await expect(uploadToEchoServer(false)).rejects.toThrow('disconnected')
})
