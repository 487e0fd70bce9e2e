import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type UseQueryResult
} from '@tanstack/react-query'

import type { Schemas } from '@/domain/records'
import { useHousehold, useMembers } from '@/sync/hooks/use_household'
import { useAccountPreference } from '@/sync/hooks/use_preference'
import { useApi, useIsOffline } from '@/sync/hooks/use_runtime'

import { INVITE_LINKS } from './household_preferences'

export type Invite = Schemas['Invite']

const INVITES_KEY = 'invites'

/** Invites are not synced, so they load again when the members change or the network returns. */
function useInvitesQuery<Data>(id: string, queryFn: () => Promise<Data>): UseQueryResult<Data> {
  const memberVersions = useMembers().map(({ version }) => version)
  return useQuery({
    queryKey: [INVITES_KEY, id, memberVersions, useIsOffline()],
    queryFn,
    placeholderData: keepPreviousData
  })
}

export function usePendingInvites(): UseQueryResult<Invite[]> {
  const api = useApi()
  const { id } = useHousehold().household
  return useInvitesQuery(id, () => api.request('get', '/invites', { query: { household_id: id } }))
}

export function useInvite(id: string): UseQueryResult<Invite> {
  const api = useApi()
  return useInvitesQuery(id, () => api.request('get', '/invites/{id}', { path: { id } }))
}

/** Returns undefined for an invite that another phone created. */
export function useInviteUrl(inviteId: string): string | undefined {
  const [links] = useAccountPreference(INVITE_LINKS)
  return links.find((link) => link.inviteId === inviteId)?.url
}

interface InviteActions {
  createInvite(body: Schemas['InviteRequest']): Promise<Invite>
  cancelInvite(id: string): Promise<void>
  refreshInvites(): Promise<void>
}

export function useInviteActions(): InviteActions {
  const api = useApi()
  const queryClient = useQueryClient()
  const [links, setLinks] = useAccountPreference(INVITE_LINKS)
  const refreshInvites = (): Promise<void> =>
    queryClient.invalidateQueries({ queryKey: [INVITES_KEY] })

  return {
    async createInvite(body) {
      const { invite, url } = await api.request('post', '/invites', { body })
      void refreshInvites()
      await setLinks([
        ...links.filter(({ expiresAt }) => new Date(expiresAt) > new Date()),
        { inviteId: invite.id, url, expiresAt: invite.expires_at }
      ])
      return invite
    },
    async cancelInvite(id) {
      await api.request('delete', '/invites/{id}', { path: { id } })
      void refreshInvites()
    },
    refreshInvites
  }
}
