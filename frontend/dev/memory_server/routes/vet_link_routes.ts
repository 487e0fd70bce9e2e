import { randomBytes, randomUUID } from 'node:crypto'

import type { Schemas } from '@/domain/records'

import { SAMPLE_PET_ID, SAMPLE_USER_ID } from '../record_defaults'
import { defineRoute, type Route, type ServerState } from '../route'

const DAY_MS = 24 * 60 * 60 * 1000

/** Stores an active link with `fields` over the defaults. */
export function addVetLink(
  { vetLinks }: ServerState,
  { days = 7, ...fields }: Partial<Schemas['VetLink']> & { days?: number } = {}
): Schemas['CreatedVetLink'] {
  const link: Schemas['VetLink'] = {
    id: randomUUID(),
    pet_id: SAMPLE_PET_ID,
    scope: 'card',
    recipient_name: '',
    created_at: new Date().toISOString(),
    created_by: SAMPLE_USER_ID,
    expires_at: new Date(Date.now() + days * DAY_MS).toISOString(),
    last_opened_at: null,
    ...fields
  }
  vetLinks.set(link.id, link)
  return { link, url: `https://alpelo.example/vet/${randomBytes(16).toString('hex')}` }
}

export const vetLinkRoutes: Route[] = [
  defineRoute('get', '/vet-links', ({ query }, { vetLinks, records }) =>
    [...vetLinks.values()]
      .filter((link) => records.getRow('pets', link.pet_id).household_id === query.household_id)
      .reverse()
  ),

  defineRoute('post', '/vet-links', ({ body }, state) => addVetLink(state, body), 201),

  defineRoute('delete', '/vet-links/{id}', ({ params }, { vetLinks }) => {
    vetLinks.delete(params.id ?? '')
  })
]
