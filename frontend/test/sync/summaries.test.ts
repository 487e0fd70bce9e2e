import { buildExpense, SAMPLE_HOUSEHOLD_ID } from '../support/row_builders'
import { SERVER_ERROR, setUpEngine } from './engine_fixture'

const ROUTE = '/households/{id}/expense-totals'
const TOTALS = {
  householdId: SAMPLE_HOUSEHOLD_ID,
  path: `/households/${SAMPLE_HOUSEHOLD_ID}/expense-totals`
}
const PLAN_REFUSAL = { code: 'plan_limit_reached', message: 'The Free plan lacks totals.' }

async function setUpDownloadedTotals() {
  const fixture = await setUpEngine({ expenses: [buildExpense()] })
  await fixture.engine.summaryDownloader.refreshSummary(TOTALS)
  return fixture
}

async function readAfterRestart(startEngine) {
  const { summaries } = (await startEngine()).replica
  await summaries.loadSummary(TOTALS)
  return summaries.getSummary(TOTALS)
}

test('a downloaded summary is readable offline after a restart', async () => {
  const { server, startEngine } = await setUpDownloadedTotals()
  server.setReachable(false)
  const engine = await startEngine()

  await expect(engine.summaryDownloader.refreshSummary(TOTALS)).rejects.toThrow('status=null')

  expect(engine.replica.summaries.getSummary(TOTALS).body).toHaveLength(1)
})

test('a refresh replaces an outdated summary', async () => {
  const { server, engine, startEngine } = await setUpDownloadedTotals()
  server.records.putRow('expenses', buildExpense())

  await engine.summaryDownloader.refreshSummary(TOTALS)

  expect((await readAfterRestart(startEngine)).body).toHaveLength(2)
})

test('a refresh sends the stored ETag and keeps the summary on 304', async () => {
  const { api, engine } = await setUpEngine()
  const summary = { etag: '"7"', body: [] }
  await engine.replica.storeSummary(TOTALS, summary)
  const send = jest.spyOn(api, 'send').mockResolvedValue({ status: 304, headers: {} })

  await engine.summaryDownloader.refreshSummary(TOTALS)

  expect(send.mock.lastCall[0].headers).toEqual({ 'If-None-Match': '"7"' })
  expect(engine.replica.summaries.getSummary(TOTALS)).toBe(summary)
})

test('a plan refusal deletes the stored summary', async () => {
  const { server, engine, startEngine } = await setUpDownloadedTotals()
  server.refuseRequests('get', ROUTE, 403, PLAN_REFUSAL)

  await expect(engine.summaryDownloader.refreshSummary(TOTALS)).rejects.toThrow('status=403')

  expect(await readAfterRestart(startEngine)).toBeNull()
})

test('a server error keeps the stored summary', async () => {
  const { server, engine, startEngine } = await setUpDownloadedTotals()
  server.refuseRequests('get', ROUTE, 500, SERVER_ERROR)

  await expect(engine.summaryDownloader.refreshSummary(TOTALS)).rejects.toThrow('status=500')

  expect((await readAfterRestart(startEngine)).body).toHaveLength(1)
})

test('a summary is shown when the storage is full', async () => {
  const { device, engine } = await setUpEngine({ expenses: [buildExpense()] })
  jest.spyOn(device.storage, 'setItem').mockRejectedValue(new Error('database or disk is full'))

  await engine.summaryDownloader.refreshSummary(TOTALS)

  expect(engine.replica.summaries.getSummary(TOTALS).body).toHaveLength(1)
})

test('leaving a household erases its summaries', async () => {
  const { engine, startEngine } = await setUpDownloadedTotals()

  await engine.replica.setHouseholds([])

  expect(await readAfterRestart(startEngine)).toBeNull()
})

test('a download that ends after leaving the household is not stored', async () => {
  const { engine, startEngine } = await setUpEngine({ expenses: [buildExpense()] })
  await engine.replica.setHouseholds([])

  await engine.summaryDownloader.refreshSummary(TOTALS)

  expect(await readAfterRestart(startEngine)).toBeNull()
})
