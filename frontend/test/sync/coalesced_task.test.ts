import { createCoalescedTask } from '@/sync/coalesced_task'

test('calls made during a run share one further run', async () => {
  const task = jest.fn(() => new Promise<void>((resolve) => setImmediate(resolve)))
  const runTask = createCoalescedTask(task)
  const firstRun = runTask()
  await Promise.resolve()

  await Promise.all([firstRun, runTask(), runTask(), runTask()])

  expect(task).toHaveBeenCalledTimes(2)
})

test('a failed run does not fail the next one', async () => {
  const runTask = createCoalescedTask(
    jest.fn().mockRejectedValueOnce(new Error('offline')).mockResolvedValue(undefined)
  )
  await runTask().catch(() => undefined)

  await expect(runTask()).resolves.toBeUndefined()
})
