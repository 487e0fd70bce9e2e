import { getPetId, type RecordFields, type RecordType, type Row } from '@/domain/records'

import { createPatchBody } from './edit_body'
import { getFileReference, type FileCache, type FileReference } from '../cache/file_cache'
import type { Outbox } from './outbox'
import { getEditFile, type EditBody, type OutboxEdit } from './outbox_edit'
import { applyEdits } from './overlay'
import type { RecordCache } from '../cache/record_cache'

export type UndoAction = () => Promise<void>

type RecordIdentity = Pick<
  OutboxEdit,
  'recordType' | 'recordId' | 'householdId' | 'petId' | 'label'
>

interface RecordWriterOptions {
  outbox: Outbox
  cache: RecordCache
  fileCache: FileCache
  userId: string
  createId(): string
}

/** Turns the user's changes into outbox edits. A method resolves once its edit is stored. */
export class RecordWriter {
  private readonly outbox: Outbox

  constructor(private readonly options: RecordWriterOptions) {
    this.outbox = options.outbox
  }

  /**
   * Queues a new record and returns its id. Read-only `fields` are what the phone shows until the
   * server answers; the server ignores them. `uploads` come from `FileCache.addFile`.
   */
  async createRecord<Type extends RecordType>(
    recordType: Type,
    householdId: string,
    fields: RecordFields<Type>,
    uploads: FileReference[] = []
  ): Promise<string> {
    const [recordId = ''] = await this.createRecords(recordType, householdId, [fields], uploads)
    return recordId
  }

  /** Like `createRecord` for several records that are saved together or not at all. */
  async createRecords<Type extends RecordType>(
    recordType: Type,
    householdId: string,
    fieldsList: RecordFields<Type>[],
    uploads: FileReference[] = []
  ): Promise<string[]> {
    const edits = fieldsList.map((fields) => {
      const body = { ...fields, id: this.options.createId(), household_id: householdId }
      return this.createEdit('create', identifyRecord(recordType, body as Row), body, uploads)
    })
    await this.outbox.append(edits)
    return edits.map((edit) => edit.recordId)
  }

  /**
   * Queues the `changes` that differ from `original`, the row that the user started from. When the
   * record has a rejected edit, the changes correct that edit and it is sent again.
   */
  async updateRecord<Type extends RecordType>(
    recordType: Type,
    original: Row<Type>,
    changes: Partial<RecordFields<Type>>,
    uploads: FileReference[] = []
  ): Promise<void> {
    const identity = identifyRecord(recordType, { ...original, ...changes })
    const body = createPatchBody(original, changes)
    const edit = this.createEdit('update', identity, body, uploads)
    const blockedEdits = this.listBlockedEdits(original.id)
    if (blockedEdits.length > 0) await this.mergeIntoRejectedEdit(blockedEdits, edit)
    else if (Object.keys(body).length > 0) await this.outbox.append([edit])
  }

  /** The files of the edits that it discards are deleted at once; Undo holds them in memory. */
  async deleteRecord<Type extends RecordType>(
    recordType: Type,
    row: Row<Type>
  ): Promise<UndoAction> {
    const identity = identifyRecord(recordType, row)
    const [rejectedEdit] = this.listBlockedEdits(row.id)
    const isOnServer = rejectedEdit?.operation !== 'create'
    const discardedEdits = rejectedEdit ? this.listEditsToDiscard(rejectedEdit) : []
    const restoreFiles = await this.options.fileCache.backUpFiles(
      discardedEdits.flatMap((edit) => getEditFile(edit) ?? [])
    )

    if (isOnServer) await this.outbox.append([this.createEdit('delete', identity)], discardedEdits)
    else await this.outbox.remove(discardedEdits)
    await this.deleteUnusedFiles(discardedEdits)

    return async () => {
      await restoreFiles()
      if (!isOnServer) return this.outbox.put(discardedEdits)
      await this.outbox.append([this.createEdit('restore', identity), ...discardedEdits])
    }
  }

  /** Sends a rejected edit again, restoring its record first if another member deleted it. */
  async retryEdit(edit: OutboxEdit): Promise<void> {
    const retriedEdit = { ...edit, idempotencyKey: this.options.createId(), rejection: null }
    if (edit.operation !== 'update' || edit.rejection?.code !== 'record_deleted') {
      return this.outbox.put([retriedEdit])
    }
    const [, ...laterEdits] = this.listBlockedEdits(edit.recordId)
    const restoration = this.createEdit('restore', edit)
    await this.outbox.append([restoration, retriedEdit, ...laterEdits], [edit, ...laterEdits])
  }

  /** Returns `edit` and, when it creates a record, the edits that need that record. */
  listEditsToDiscard(edit: OutboxEdit): OutboxEdit[] {
    if (edit.operation !== 'create') return [edit]
    return this.outbox
      .listEdits()
      .filter(({ recordId, petId }) => [recordId, petId].includes(edit.recordId))
  }

  async discardEdit(edit: OutboxEdit): Promise<void> {
    const edits = this.listEditsToDiscard(edit)
    await this.outbox.remove(edits)
    await this.deleteUnusedFiles(edits)
  }

  /** Returns the record's rejected edit followed by its later edits, none of which was sent. */
  private listBlockedEdits(recordId: string): OutboxEdit[] {
    const edits = this.outbox.listEdits().filter((edit) => edit.recordId === recordId)
    const rejectedIndex = edits.findIndex((edit) => edit.rejection !== null)
    return rejectedIndex < 0 ? [] : edits.slice(rejectedIndex)
  }

  private async mergeIntoRejectedEdit(
    blockedEdits: OutboxEdit[],
    correction: Omit<OutboxEdit, 'sequence'>
  ): Promise<void> {
    const [rejectedEdit, ...laterEdits] = blockedEdits as [OutboxEdit, ...OutboxEdit[]]
    // The user kept the record, so a refused deletion is withdrawn.
    if (rejectedEdit.operation === 'delete') return this.outbox.append([correction], [rejectedEdit])

    const serverRow = await this.findServerRow(rejectedEdit)
    const canMerge =
      rejectedEdit.operation === 'create' || (rejectedEdit.operation === 'update' && serverRow)
    if (!canMerge) {
      await this.outbox.append([correction])
      return this.retryEdit(rejectedEdit)
    }

    const edits = [...blockedEdits, { ...correction, sequence: rejectedEdit.sequence }]
    const [mergedRow = {}] = applyEdits(serverRow ? [serverRow] : [], edits, this.options.userId)
    const body: EditBody = serverRow ? createPatchBody(serverRow, mergedRow) : { ...mergedRow }
    const uploads = edits
      .flatMap((edit) => edit.uploads)
      .filter((file) => Object.values(body).includes(file.key))
    const operation = serverRow ? 'update' : 'create'
    const mergedEdit: OutboxEdit = {
      ...correction,
      sequence: rejectedEdit.sequence,
      operation,
      body,
      uploads
    }
    await this.outbox.put([mergedEdit], laterEdits)
    await this.deleteUnusedFiles(blockedEdits)
  }

  private async deleteUnusedFiles(removedEdits: OutboxEdit[]): Promise<void> {
    for (const removedEdit of removedEdits) {
      const file = getEditFile(removedEdit)
      if (!file) continue
      // Vaccines that were saved together share one sticker.
      const rows = (await this.listServerRows(removedEdit)).filter((row) => !row.deleted_at)
      const usedFiles = [...rows.map(getFileReference), ...this.outbox.listEdits().map(getEditFile)]
      const isUsed = usedFiles.some((usedFile) => usedFile?.key === file.key)
      if (!isUsed) await this.options.fileCache.deleteFile(file)
    }
  }

  private async findServerRow(identity: RecordIdentity): Promise<Row | undefined> {
    return (await this.listServerRows(identity)).find((row) => row.id === identity.recordId)
  }

  /** Returns the cached rows of the record's type and pet. */
  private async listServerRows({ recordType, householdId, petId }: RecordIdentity): Promise<Row[]> {
    const filter = { householdId, petId: petId ?? undefined }
    await this.options.cache.loadRows(recordType, filter)
    return this.options.cache.peekRows(recordType, filter) ?? []
  }

  private createEdit(
    operation: OutboxEdit['operation'],
    identity: RecordIdentity,
    body: EditBody = {},
    uploads: FileReference[] = []
  ): Omit<OutboxEdit, 'sequence'> {
    return {
      ...identity,
      operation,
      body,
      uploads,
      idempotencyKey: this.options.createId(),
      createdAt: new Date().toISOString(),
      rejection: null
    }
  }
}

const LABEL_FIELDS = ['name', 'title', 'medicine', 'product', 'reason', 'food']

function identifyRecord(recordType: RecordType, row: Row): RecordIdentity {
  const labelField = LABEL_FIELDS.find((field) => field in row)
  return {
    recordType,
    recordId: row.id,
    householdId: row.household_id,
    petId: getPetId(row),
    label: labelField ? String((row as EditBody)[labelField]) : ''
  }
}
