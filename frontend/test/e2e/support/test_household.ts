import { randomUUID } from 'node:crypto'

import type { Household, RecordType, Role, Row, Schemas } from '@/domain/records'

import { getCollectionPath, RECORD_DEFAULTS } from '../../../dev/memory_server/record_defaults'
import type { TestServer } from './test_server'
import type { TestUser } from './test_user'

/** A household on the Django server. Its records are written through the API by its owner. */
export class TestHousehold {
  constructor(
    private readonly server: TestServer,
    readonly id: string,
    readonly owner: TestUser
  ) {}

  setPlan(plan: Household['plan'], expiresAt = '2099-01-01T00:00:00Z'): Promise<void> {
    const body = { plan, expires_at: plan === 'free' ? null : expiresAt }
    return this.server.send('post', `/e2e/households/${this.id}/plan`, body)
  }

  /** The plan's people limit applies. */
  async addMember(role: Role, name = 'Andrés'): Promise<TestUser> {
    const user = await this.server.createUser({ name })
    await this.server.send('post', `/e2e/households/${this.id}/members`, {
      email: user.email,
      role
    })
    return user
  }

  /** Omitted `fields` take the values of the row builders. */
  createRecord<Type extends RecordType>(
    recordType: Type,
    fields?: Partial<Row<Type>>
  ): Promise<Row<Type>> {
    const body = { id: randomUUID(), household_id: this.id, ...RECORD_DEFAULTS[recordType] }
    return this.owner.send('post', getCollectionPath(recordType), { ...body, ...fields })
  }

  /** Returns the key for a `photo_key`, `sticker_key` or `file_key`. */
  async uploadFile(bytes: Uint8Array, mimeType: string): Promise<string> {
    const key = randomUUID()
    const file = { name: key, mimeType, buffer: Buffer.from(bytes) }
    const multipart = { household_id: this.id, key, file }
    await this.owner.send('post', '/files', undefined, { multipart })
    return key
  }

  /** Returns the rows that a first sync delivers, without the deleted ones. */
  async listRecords<Type extends RecordType>(recordType: Type): Promise<Row<Type>[]> {
    const rows: Row<Type>[] = []
    let page: Schemas['SyncPage'] | undefined
    do {
      const params = { household_id: this.id, ...(page && { since: page.cursor }) }
      page = await this.owner.send<Schemas['SyncPage']>('get', '/sync', undefined, { params })
      rows.push(...((page.changes[recordType] ?? []) as Row<Type>[]))
    } while (page.has_more)
    return rows.filter((row) => !row.deleted_at)
  }
}
