import type { SyncEngine } from '../sync_engine'

/** Sends the treatment's queued edits, and returns whether the server has accepted them all. */
export async function sendTreatmentEdits(
  engine: SyncEngine,
  treatmentId: string
): Promise<boolean> {
  const hasEdits = (): boolean =>
    engine.replica.outbox.listEdits().some((edit) => edit.recordId === treatmentId)
  if (!hasEdits()) return true
  await engine.sender.sendReadyEdits().catch((error: unknown) => {
    // The failure may belong to an edit of another record.
    if (hasEdits()) throw error
  })
  return !hasEdits()
}
