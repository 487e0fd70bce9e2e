import { randomBytes, randomUUID } from 'node:crypto'

import type { Schemas } from '@/domain/records'

import { createNotFoundError, HttpError } from '../http_error'
import { SAMPLE_HOUSEHOLD_ID, SAMPLE_USER_ID } from '../record_defaults'
import { defineRoute, type Route, type ServerState } from '../route'

type Invite = Schemas['Invite']

const INVITE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000

/** Stores a pending invite with `fields` over the defaults. */
export function addInvite(
  { invitesByToken }: ServerState,
  fields: Partial<Invite> = {},
  token = randomBytes(16).toString('hex')
): Schemas['CreatedInvite'] {
  const invite: Invite = {
    id: randomUUID(),
    household_id: SAMPLE_HOUSEHOLD_ID,
    role: 'recorder',
    invitee_name: '',
    membership_ends_at: null,
    status: 'pending',
    expires_at: new Date(Date.now() + INVITE_LIFETIME_MS).toISOString(),
    created_by: SAMPLE_USER_ID,
    used_by: null,
    ...fields
  }
  invitesByToken.set(token, invite)
  return { invite, url: `alpelo://invite/${token}` }
}

function getInviteById({ invitesByToken }: ServerState, id?: string): Invite {
  const invite = [...invitesByToken.values()].find((entry) => entry.id === id)
  if (!invite) throw createNotFoundError()
  return invite
}

function getPendingInvite({ invitesByToken }: ServerState, token: string): Invite {
  const invite = invitesByToken.get(token)
  if (invite?.status === 'pending') return invite
  const code = `invite_${invite?.status ?? 'not_found'}`
  throw new HttpError(invite ? 410 : 404, { code, message: 'The invitation is not available.' })
}

export const householdRoutes: Route[] = [
  defineRoute('post', '/households/{id}/transfer', ({ params, body }, { records }) => {
    const changes = { role: 'owner', ends_at: null } as const
    const { user_id } = records.updateRow('memberships', body.membership_id, changes)
    return records.updateRow('households', params.id, { owner_id: user_id })
  }),

  defineRoute('delete', '/households/{id}', ({ params }, { records }) => {
    records
      .listRows('memberships')
      .filter((row) => row.household_id === params.id)
      .forEach(({ id }) =>
        records.updateRow('memberships', id, { deleted_at: new Date().toISOString() })
      )
  }),

  defineRoute('get', '/invites', ({ query }, { invitesByToken }) =>
    [...invitesByToken.values()].filter(
      (invite) => invite.household_id === query.household_id && invite.status === 'pending'
    )
  ),

  defineRoute(
    'post',
    '/invites',
    ({ body, getUser }, state) => addInvite(state, { ...body, created_by: getUser().id }),
    201
  ),

  defineRoute('get', '/invites/{id}', ({ params }, state) => getInviteById(state, params.id)),

  defineRoute('delete', '/invites/{id}', ({ params }, state) => {
    Object.assign(getInviteById(state, params.id), { status: 'cancelled' })
  }),

  defineRoute('post', '/invites/preview', ({ body }, state) => {
    const invite = getPendingInvite(state, body.token)
    const members = state.records.listRows('memberships')
    return {
      household_name: state.records.getRow('households', invite.household_id).name,
      inviter_name: members.find((row) => row.user_id === invite.created_by)?.display_name ?? '',
      role: invite.role,
      membership_ends_at: invite.membership_ends_at
    }
  }),

  defineRoute('post', '/invites/accept', ({ body, getUser }, state) => {
    const invite = getPendingInvite(state, body.token)
    const { id: user_id, display_name } = getUser()
    Object.assign(invite, { status: 'used', used_by: user_id })
    const { household_id, role, membership_ends_at: ends_at } = invite
    return state.records.putRow('memberships', {
      household_id,
      user_id,
      display_name,
      role,
      ends_at
    })
  })
]
