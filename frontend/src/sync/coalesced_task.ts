/**
 * Wraps `task` so that it never runs concurrently. Calls made during a run share one further run,
 * so each caller's promise settles after a run that started after its call.
 */
export function createCoalescedTask(task: () => Promise<void>): () => Promise<void> {
  let lastRun: Promise<void> = Promise.resolve()
  let waitingRun: Promise<void> | null = null

  function startRun(): Promise<void> {
    waitingRun = null
    return task()
  }

  return () => {
    if (!waitingRun) lastRun = waitingRun = lastRun.then(startRun, startRun)
    return waitingRun
  }
}
