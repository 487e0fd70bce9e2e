import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

import { API_ROUTES } from '../../dev/memory_server/api_routes'
import { MemoryServer } from '../../dev/memory_server/memory_server'
import { getCollectionPath, RECORD_TYPES } from '../../dev/memory_server/record_defaults'
import type { Route } from '../../dev/memory_server/route'
import { FRONTEND_DIRECTORY } from '../../dev/scripts/project_paths'
import {
  buildSample,
  findOperation,
  listDocumentedPaths,
  listSchemaErrors
} from '../support/openapi_document'
import { buildUser, SAMPLE_HOUSEHOLD_ID, SAMPLE_PET_ID } from '../support/row_builders'

const describeRoute = (route: Pick<Route, 'method' | 'path'>) => `${route.method} ${route.path}`

/** Finds the calls of the typed `api.request(method, path)` in the app's source. */
function listRequestedOperations(): string[] {
  const sourceDirectory = path.join(FRONTEND_DIRECTORY, 'src')
  return readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => /\.tsx?$/.test(fileName))
    .map((fileName) => readFileSync(path.join(sourceDirectory, fileName), 'utf8'))
    .flatMap((source) => [...source.matchAll(/\.request\(\s*'(\w+)',\s*'([^']+)'/g)])
    .map(([, method, routePath]) => `${method} ${routePath}`)
}

/** The outbox can call each write that the API has for a record type. */
function listOutboxOperations(): string[] {
  const collections = RECORD_TYPES.map(getCollectionPath).join('|')
  const pattern = new RegExp(`^(${collections})(/\\{id\\}(/restore)?)?$`)
  return listDocumentedPaths()
    .filter((routePath) => pattern.test(routePath))
    .flatMap((routePath) =>
      ['post', 'patch', 'delete']
        .filter((method) => findOperation(method, routePath))
        .map((method) => `${method} ${routePath}`)
    )
}

let server: MemoryServer

beforeEach(async () => {
  server = await new MemoryServer().start()
  const { records } = server
  records.putRow('households', { id: SAMPLE_HOUSEHOLD_ID })
  records.putRow('pets', { id: SAMPLE_PET_ID })
  records.putRow('doses', { treatment_id: records.putRow('treatments', {}).id })
  RECORD_TYPES.filter((type) => records.listRows(type).length === 0).forEach((type) =>
    records.putRow(type, {})
  )
})

afterEach(() => server.stop())

function sendRequest(method: string, requestPath: string, body?: BodyInit): Promise<Response> {
  const { access_token } = server.accounts.createSession(buildUser())
  const headers = { Authorization: `Bearer ${access_token}` }
  return fetch(server.url + requestPath, { method: method.toUpperCase(), headers, body })
}

function buildUploadBody(): FormData {
  const body = new FormData()
  body.set('key', SAMPLE_PET_ID)
  body.set('file', new Blob(['%PDF'], { type: 'application/pdf' }), 'lab.pdf')
  return body
}

/** Sends the smallest request that the operation's schema allows, about the stored rows. */
function sendSampleRequest({ method, path: routePath }: Route): Promise<Response> {
  const recordType = RECORD_TYPES.find((type) => routePath.startsWith(getCollectionPath(type)))
  const rowId = server.records.listRows(recordType ?? 'pets')[0]!.id
  const requestPath = `${routePath.replace(/\{\w+\}/g, rowId)}?household_id=${SAMPLE_HOUSEHOLD_ID}`
  if (routePath === '/files') return sendRequest(method, requestPath, buildUploadBody())

  const { access_token } = server.accounts.createSession(buildUser())
  server.accounts.codesByEmail.set(buildUser().email, '123456')
  const knownValues = {
    household_id: SAMPLE_HOUSEHOLD_ID,
    pet_id: SAMPLE_PET_ID,
    refresh_token: access_token,
    identity_token: `google:${buildUser().email}:nonce`,
    country: 'CO',
    time: '08:00',
    times: ['08:00'],
    phone: '+576012345678',
    ...(routePath === '/auth/verify' && { code: '123456' })
  }
  const schema = findOperation(method, routePath)?.requestBody?.content?.['application/json']
    ?.schema
  return sendRequest(
    method,
    requestPath,
    schema && JSON.stringify(buildSample(schema, knownValues))
  )
}

test('has every route that the app calls', () => {
  const routes = API_ROUTES.map(describeRoute)
  const calledOperations = new Set([...listRequestedOperations(), ...listOutboxOperations()])

  expect([...calledOperations].filter((operation) => !routes.includes(operation))).toEqual([])
})

test('has no route that openapi.yaml lacks', () => {
  const undocumentedRoutes = API_ROUTES.filter((route) => !findOperation(route.method, route.path))

  expect(undocumentedRoutes.map(describeRoute)).toEqual([])
})

test.each(API_ROUTES.filter((route) => findOperation(route.method, route.path)))(
  '$method $path answers as openapi.yaml describes',
  async (route) => {
    const response = await sendSampleRequest(route)

    const { responses } = findOperation(route.method, route.path)!
    expect([...Object.keys(responses), '404']).toContain(String(response.status))
    if (response.headers.get('Content-Type') !== 'application/json') return
    const body = await response.json()
    expect(listSchemaErrors(route.method, route.path, response.status, body)).toEqual([])
  }
)

test('serves an uploaded file unchanged', async () => {
  await sendRequest('post', '/files', buildUploadBody())

  const response = await sendRequest('get', `/files/${SAMPLE_PET_ID}`)

  expect([response.headers.get('Content-Type'), await response.text()]).toEqual([
    'application/pdf',
    '%PDF'
  ])
})

test('refuses the second Give of a dose with the name of the giver', async () => {
  const givePath = `/doses/${server.records.listRows('doses')[0]!.id}/give`
  await sendRequest('post', givePath)

  const response = await sendRequest('post', givePath)

  expect(response.status).toBe(409)
  expect(await response.json()).toMatchObject({
    code: 'dose_already_given',
    details: { given_by_name: 'Camila' }
  })
})
