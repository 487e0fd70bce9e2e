import { downloadReport } from '@/sync/reports/download_report'
import { AppRuntime } from '@/sync/session/app_runtime'

import { MemoryServer } from '../../dev/memory_server/memory_server'
import { createHeadlessDevice } from '../fakes/headless_device'
import {
  buildHousehold,
  buildMembership,
  buildPet,
  buildUser,
  buildVaccine,
  SAMPLE_HOUSEHOLD_ID,
  SAMPLE_PET_ID
} from '../support/row_builders'
import { waitUntil } from '../support/wait_until'
import { createVaccine, SERVER_ERROR } from './engine_fixture'

jest.mock('expo-crypto', () => ({ getRandomBytes: jest.requireActual('node:crypto').randomBytes }))

const NOT_AUTHENTICATED = { code: 'not_authenticated', message: 'Sign in again.' }

let server: MemoryServer
let device: ReturnType<typeof createHeadlessDevice>
let runtime: AppRuntime

function createRuntime() {
  return new AppRuntime(device, {
    apiUrl: server.url,
    appVersion: '1.0.0'
  })
}

const getAccount = () => runtime.state.getState().account!
const signIn = () => runtime.signIn(server.accounts.createSession(buildUser()))
const listPhoneVaccines = () => getAccount().engine.replica.reader.peekRecords('vaccines')
const waitForFailure = () => waitUntil(() => getAccount().scheduler.failure.getState().error)

async function startScheduler() {
  getAccount().scheduler.start()
  await waitUntil(() => getAccount().engine.replica.reader.peekRecords('pets')?.length)
}

async function queueVaccineOffline() {
  server.setReachable(false)
  const id = await createVaccine(getAccount().engine)
  await waitForFailure()
  server.setReachable(true)
  return id
}

async function expireSession() {
  const stopRefusals = [
    server.refuseRequests('get', '/me', 401, NOT_AUTHENTICATED),
    server.refuseRequests('post', '/auth/refresh', 401, NOT_AUTHENTICATED)
  ]
  await expect(runtime.api.request('get', '/me')).rejects.toMatchObject({ status: 401 })
  stopRefusals.forEach((stopRefusing) => stopRefusing())
}

beforeEach(async () => {
  server = await new MemoryServer().start()
  server.records.putRows({
    households: [buildHousehold()],
    memberships: [buildMembership()],
    pets: [buildPet({ id: SAMPLE_PET_ID })]
  })
  device = createHeadlessDevice()
  runtime = createRuntime()
  await signIn()
})

afterEach(async () => {
  await runtime.state.getState().account?.stop()
  await server.stop()
})

test('a change made while the socket was down arrives after it reconnects', async () => {
  await startScheduler()
  server.setReachable(false)
  await waitForFailure()
  const { id } = server.records.putRow('vaccines', buildVaccine())

  server.setReachable(true)

  await waitUntil(() => listPhoneVaccines()?.length)
  expect(listPhoneVaccines()).toMatchObject([{ id }])
})

test('an edit that met a server error is sent again without the user', async () => {
  await startScheduler()
  const stopRefusing = server.refuseRequests('post', '/vaccines', 503, SERVER_ERROR)
  const id = await createVaccine(getAccount().engine)
  await waitForFailure()

  stopRefusing()

  await waitUntil(() => getAccount().engine.replica.outbox.listEdits().length === 0)
  expect(server.records.listRows('vaccines')).toMatchObject([{ id }])
})

test('an expired session keeps the outbox for the next sign-in', async () => {
  const id = await queueVaccineOffline()
  await expireSession()

  await signIn()
  await getAccount().scheduler.syncNow()

  expect(server.records.listRows('vaccines')).toMatchObject([{ id }])
})

test("an expired session's outbox is not sent by the next account", async () => {
  await queueVaccineOffline()
  await expireSession()

  await runtime.signIn(server.accounts.createSession(buildUser({ id: 'other-user' })))
  await getAccount().scheduler.syncNow()

  expect(server.listRequestBodies('post', '/vaccines')).toEqual([])
})

test('a launch sends no queued edit before it has the session', async () => {
  await queueVaccineOffline()
  await getAccount().stop()
  runtime = createRuntime()
  const sendRequest = jest.spyOn(runtime.api, 'send')

  await runtime.load()

  expect(sendRequest).not.toHaveBeenCalled()
})

test('signing out deletes temporary files, such as a shared export', async () => {
  const deleteTemporaryFiles = jest.spyOn(device.files, 'deleteTemporaryFiles')

  await runtime.signOut()

  expect(deleteTemporaryFiles).toHaveBeenCalled()
})

test('an account that was deleted elsewhere is erased from this phone', async () => {
  await startScheduler()
  server.refuseRequests('get', '/me', 401, NOT_AUTHENTICATED)
  server.refuseRequests('post', '/auth/refresh', 401, { code: 'account_deleted', message: '' })

  await expect(runtime.api.request('get', '/me')).rejects.toMatchObject({ status: 401 })

  const keys = await device.storage.getAllKeys()
  expect(keys.filter((key) => key.includes('/accounts/'))).toEqual([])
})

describe('losing a household', () => {
  test('deletes its last PDF', async () => {
    await startScheduler()
    const { path } = await downloadReport({
      api: runtime.api,
      files: device.files,
      userId: buildUser().id,
      householdId: SAMPLE_HOUSEHOLD_ID,
      request: { pet_id: SAMPLE_PET_ID, kind: 'record' },
      signal: new AbortController().signal,
      onStep: jest.fn()
    })

    await getAccount().engine.replica.setHouseholds([])

    expect(await device.files.getUri(path)).toBeNull()
  })

  test('deletes the copy that the share sheet left', async () => {
    await startScheduler()
    const deleteSharedCopy = jest.spyOn(device.files, 'deleteSharedCopy')

    await getAccount().engine.replica.setHouseholds([])

    expect(deleteSharedCopy).toHaveBeenCalled()
  })
})
