import type { ApiClient } from '@/api/api_client'
import type { Schemas } from '@/domain/records'
import type { FileStore } from '@/platform/file_store'

import { getReportDirectory } from '../cache/file_cache'

const POLL_INTERVAL_MS = 1000
const DELAYED_AFTER_POLL_COUNT = 20

export type ReportStep = 'queued' | 'delayed' | 'rendering' | 'downloading'

export interface ReportFile {
  path: string
  uri: string
}

export class ReportFailedError extends Error {}

interface DownloadReportOptions {
  api: ApiClient
  files: FileStore
  userId: string
  householdId: string
  request: Schemas['ReportRequest']
  /** Stops the polling. */
  signal: AbortSignal
  onStep(step: ReportStep): void
}

/** Has the server render a PDF and downloads it. The phone keeps each household's latest. */
export async function downloadReport(options: DownloadReportOptions): Promise<ReportFile> {
  const { api, files, userId, householdId, request, onStep } = options
  onStep('queued')
  const report = await api.request('post', '/reports', { body: request })
  await waitUntilReady(report, options)

  onStep('downloading')
  const directoryPath = getReportDirectory(userId, householdId)
  const path = `${directoryPath}/${request.pet_id}/${report.id}.pdf`
  await files.deletePath(directoryPath)
  await api.transfer(`/reports/${report.id}/pdf`, (transfer) => files.download(path, transfer))
  const uri = await files.getUri(path)
  if (!uri) throw new Error(`The download created no file at path ${path}`)
  return { path, uri }
}

async function waitUntilReady(
  report: Schemas['Report'],
  { api, signal, onStep }: DownloadReportOptions
): Promise<void> {
  for (let pollCount = 1; ; pollCount++) {
    const { status } = await api.request('get', '/reports/{id}', { path: { id: report.id } })
    if (signal.aborted) throw new Error(`Polling of report ${report.id} was aborted`)
    if (status === 'ready') return
    if (status === 'failed') throw new ReportFailedError(`Report ${report.id} has status failed`)
    onStep(status === 'queued' && pollCount > DELAYED_AFTER_POLL_COUNT ? 'delayed' : status)
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS))
  }
}
