import type { AxiosRequestConfig } from 'axios'

import type { ApiClient } from '@/api/api_client'
import { ApiError, type ErrorBody } from '@/api/api_error'
import type { RecordType, Row } from '@/domain/records'

import { createCoalescedTask } from '../coalesced_task'
import type { FileCache } from '../cache/file_cache'
import type { Outbox } from './outbox'
import { dependsOn, type OutboxEdit } from './outbox_edit'

/** Refusals that say nothing about the edit itself and affect every other edit equally. */
const RETRYABLE_STATUSES = [401, 408, 426, 429]

interface OutboxSenderOptions {
  api: ApiClient
  outbox: Outbox
  fileCache: FileCache
  onAccepted(recordType: RecordType, row: Row): Promise<void>
}

/** Sends the outbox in order. An upload or a failing edit delays only the edits that need it. */
export class OutboxSender {
  /** Sends the edits that are ready. Rejects with the first error that is worth a retry. */
  readonly sendReadyEdits = createCoalescedTask(() => this.sendEdits())
  /** Uploads the queued files, and sends each edit once its files have arrived. */
  readonly uploadFiles = createCoalescedTask(() => this.uploadQueuedFiles())
  private isStopped = false

  constructor(private readonly options: OutboxSenderOptions) {}

  async sendAll(): Promise<void> {
    await Promise.all([this.sendReadyEdits(), this.uploadFiles()])
  }

  /** Ends sending for good, so that no edit goes out with another account's token. */
  stop(): void {
    this.isStopped = true
  }

  private async sendEdits(): Promise<void> {
    const unsentEdits: OutboxEdit[] = []
    const errors: unknown[] = []
    for (const edit of this.options.outbox.listEdits()) {
      const isReady =
        this.isQueued(edit) &&
        edit.uploads.length === 0 &&
        !unsentEdits.some((unsentEdit) => dependsOn(edit, unsentEdit))
      const isAccepted = isReady && (await this.attempt(edit, errors, () => this.sendEdit(edit)))
      if (!isAccepted) unsentEdits.push(edit)
    }
    if (errors.length > 0) throw errors[0]
  }

  private async sendEdit(edit: OutboxEdit): Promise<void> {
    const response = await this.options.api.send(createRequest(edit))
    await this.options.onAccepted(edit.recordType, response.data as Row)
    await this.options.outbox.remove([edit])
  }

  private async uploadQueuedFiles(): Promise<void> {
    const { outbox, fileCache } = this.options
    const errors: unknown[] = []
    for (const edit of outbox.listEdits()) {
      if (edit.uploads.length === 0 || !this.isQueued(edit)) continue
      const isUploaded = await this.attempt(edit, errors, async () => {
        for (const file of edit.uploads) {
          // Without its file the edit is still sent, and the server's refusal explains why.
          if (await fileCache.hasFile(file)) await fileCache.uploadFile(file)
        }
      })
      if (!isUploaded || !this.isQueued(edit)) continue
      await outbox.put([{ ...edit, uploads: [] }])
      await this.sendReadyEdits().catch((error: unknown) => errors.push(error))
    }
    if (errors.length > 0) throw errors[0]
  }

  /**
   * Returns whether `action` succeeded. A refusal marks `edit` as rejected, a server error is added
   * to `errors`, and a failure that would affect every edit is rethrown.
   */
  private async attempt(
    edit: OutboxEdit,
    errors: unknown[],
    action: () => Promise<void>
  ): Promise<boolean> {
    try {
      await action()
      return true
    } catch (error) {
      if (!(error instanceof ApiError) || error.status === null) throw error
      if (RETRYABLE_STATUSES.includes(error.status)) throw error
      if (error.status >= 500 || !error.body) errors.push(error)
      else await this.markRejected(edit, error.body)
      return false
    }
  }

  private async markRejected(edit: OutboxEdit, rejection: ErrorBody): Promise<void> {
    if (this.isQueued(edit)) await this.options.outbox.put([{ ...edit, rejection }])
  }

  /** Returns false after `stop`, and for an edit that is rejected, replaced or discarded. */
  private isQueued(edit: OutboxEdit): boolean {
    return (
      !this.isStopped && edit.rejection === null && this.options.outbox.listEdits().includes(edit)
    )
  }
}

function createRequest(edit: OutboxEdit): AxiosRequestConfig {
  const collectionUrl = `/${edit.recordType.replace('_', '-')}`
  const recordUrl = `${collectionUrl}/${edit.recordId}`
  const headers = { 'Idempotency-Key': edit.idempotencyKey }
  switch (edit.operation) {
    case 'create':
      return { method: 'post', url: collectionUrl, data: edit.body, headers }
    case 'update':
      return { method: 'patch', url: recordUrl, data: edit.body, headers }
    case 'delete':
      return { method: 'delete', url: recordUrl, headers }
    case 'restore':
      return { method: 'post', url: `${recordUrl}/restore`, headers }
  }
}
