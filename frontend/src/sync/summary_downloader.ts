import type { ApiClient } from '@/api/api_client'
import { isPlanRefusal } from '@/api/api_error'

import type { Replica } from './cache/replica'
import { getSummaryName, type SummaryReference } from './cache/summary_cache'
import { createCoalescedTask } from './coalesced_task'

/** Keeps the phone's summaries equal to the server's, which decides whether the plan has each. */
export class SummaryDownloader {
  private readonly tasks = new Map<string, () => Promise<void>>()

  constructor(
    private readonly api: ApiClient,
    private readonly replica: Replica
  ) {}

  /** Loads the stored copy, then replaces it if it is outdated. A plan refusal deletes it. */
  refreshSummary(reference: SummaryReference): Promise<void> {
    const name = getSummaryName(reference)
    const refresh = this.tasks.get(name) ?? createCoalescedTask(() => this.download(reference))
    this.tasks.set(name, refresh)
    return refresh()
  }

  private async download(reference: SummaryReference): Promise<void> {
    const { summaries } = this.replica
    await summaries.loadSummary(reference)
    const etag = summaries.getSummary(reference)?.etag
    const headers = etag ? { 'If-None-Match': etag } : {}
    try {
      const response = await this.api.send({ method: 'get', url: reference.path, headers })
      if (response.status === 304) return
      await this.replica.storeSummary(reference, {
        etag: response.headers.etag as string,
        body: response.data
      })
    } catch (error) {
      if (isPlanRefusal(error)) await summaries.deleteSummary(reference)
      throw error
    }
  }
}
