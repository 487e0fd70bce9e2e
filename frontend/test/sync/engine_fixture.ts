import { randomUUID } from 'node:crypto'

import { ApiClient } from '@/api/api_client'
import type { RecordFields } from '@/domain/records'
import type { FileReference } from '@/sync/cache/file_cache'
import { SyncEngine } from '@/sync/sync_engine'

import { MemoryServer } from '../../dev/memory_server/memory_server'
import { RECORD_DEFAULTS } from '../../dev/memory_server/record_defaults'
import type { RowsByType } from '../../dev/memory_server/record_store'
import { createHeadlessDevice } from '../fakes/headless_device'
import {
  buildHousehold,
  buildMembership,
  buildPet,
  buildUser,
  SAMPLE_HOUSEHOLD_ID,
  SAMPLE_PET_ID
} from '../support/row_builders'

export const VALIDATION_ERROR = { code: 'validation_error', message: 'Check the date.' }
export const SERVER_ERROR = { code: 'server_error', message: 'Try again.' }

const servers: MemoryServer[] = []

afterEach(() => Promise.all(servers.splice(0).map((server) => server.stop())))

/** Starts a server with one household and pet, and an engine that has pulled them. */
export async function setUpEngine(rows: RowsByType = {}) {
  const server = await new MemoryServer().start()
  servers.push(server)
  const pet = buildPet({ id: SAMPLE_PET_ID, allergies: ['pollo'] })
  server.records.putRows({
    households: [buildHousehold()],
    memberships: [buildMembership()],
    pets: [pet]
  })
  server.records.putRows(rows)

  const device = createHeadlessDevice()
  const session = server.accounts.createSession(buildUser())
  const api = new ApiClient({
    apiUrl: server.url,
    appVersion: '1.0.0',
    getLanguage: () => 'en',
    getTokens: () => session,
    onTokensRefreshed: jest.fn(),
    onSessionExpired: jest.fn(),
    onAccountDeleted: jest.fn(),
    onReachabilityChange: jest.fn(),
    onAppOutdated: jest.fn()
  })

  /** Returns a new engine over the same storage, as after a restart. */
  async function startEngine() {
    const engine = new SyncEngine({
      api,
      storage: device.storage,
      files: device.files,
      userId: session.user.id,
      createId: randomUUID,
      onUserLoaded: jest.fn()
    })
    await engine.replica.load()
    return engine
  }

  const engine = await startEngine()
  await engine.pullAll()
  return { server, device, api, pet, engine, startEngine }
}

export function createVaccine(
  engine: SyncEngine,
  fields: Partial<RecordFields<'vaccines'>> = {},
  uploads: FileReference[] = []
) {
  const vaccine = { ...RECORD_DEFAULTS.vaccines, ...fields }
  return engine.writer.createRecord('vaccines', SAMPLE_HOUSEHOLD_ID, vaccine, uploads)
}

export function createPet(engine: SyncEngine) {
  return engine.writer.createRecord('pets', SAMPLE_HOUSEHOLD_ID, RECORD_DEFAULTS.pets)
}
