import { randomUUID } from 'node:crypto'

import type { Schemas } from '@/domain/records'

import { SAMPLE_PET_ID } from '../record_defaults'
import { defineRoute, type Route } from '../route'

const REPORT_LIFETIME_MS = 60 * 60 * 1000

export function buildReport(fields: Partial<Schemas['Report']>): Schemas['Report'] {
  return {
    id: randomUUID(),
    pet_id: SAMPLE_PET_ID,
    kind: 'record',
    scope: 'full',
    year: null,
    status: 'queued',
    expires_at: new Date(Date.now() + REPORT_LIFETIME_MS).toISOString(),
    ...fields
  }
}

/** Every report is ready at the first poll. */
export const reportRoutes: Route[] = [
  defineRoute('post', '/reports', ({ body }) => buildReport(body), 202),

  defineRoute('get', '/reports/{id}', ({ params }) =>
    buildReport({ id: params.id, status: 'ready' })
  ),

  defineRoute('get', '/reports/{id}/pdf', () => ({
    contentType: 'application/pdf',
    bytes: new TextEncoder().encode('%PDF-1.7')
  }))
]
