import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query'

import type { Schemas } from '@/domain/records'
import { useHousehold } from '@/sync/hooks/use_household'
import { useAccountPreference } from '@/sync/hooks/use_preference'
import { useApi, useIsOffline } from '@/sync/hooks/use_runtime'
import type { Preference } from '@/sync/storage/preference_store'

export type VetLink = Schemas['VetLink']

const VET_LINKS_KEY = 'vet_links'

/** The URLs of links created on this phone. The server keeps only their hashes. */
const VET_LINK_URLS: Preference<{ linkId: string; url: string; expiresAt: string }[]> = {
  name: 'vet_link_urls',
  defaultValue: []
}

/**
 * Loads the active links of all the household's pets, for an owner. They are not synced, so they
 * load again when the network returns.
 */
export function useVetLinks(): UseQueryResult<VetLink[]> {
  const api = useApi()
  const { household, isOwner } = useHousehold()
  return useQuery({
    queryKey: [VET_LINKS_KEY, household.id, useIsOffline()],
    queryFn: () => api.request('get', '/vet-links', { query: { household_id: household.id } }),
    enabled: isOwner
  })
}

/** Returns undefined for a link that another phone created. */
export function useVetLinkUrl(linkId: string): string | undefined {
  const [urls] = useAccountPreference(VET_LINK_URLS)
  return urls.find((entry) => entry.linkId === linkId)?.url
}

interface VetLinkActions {
  createLink(body: Schemas['VetLinkRequest']): Promise<VetLink>
  revokeLink(id: string): Promise<void>
}

export function useVetLinkActions(): VetLinkActions {
  const api = useApi()
  const queryClient = useQueryClient()
  const [urls, setUrls] = useAccountPreference(VET_LINK_URLS)

  function updateList(update: (links: VetLink[]) => VetLink[]): void {
    const filters = { queryKey: [VET_LINKS_KEY] }
    queryClient.setQueriesData<VetLink[]>(filters, (links) => update(links ?? []))
    void queryClient.invalidateQueries(filters)
  }

  return {
    async createLink(body) {
      const { link, url } = await api.request('post', '/vet-links', { body })
      updateList((links) => [link, ...links])
      const unexpiredUrls = urls.filter(({ expiresAt }) => new Date(expiresAt) > new Date())
      const entry = { linkId: link.id, url, expiresAt: link.expires_at }
      // With the storage full, the URL still stays in memory until the app closes.
      await setUrls([...unexpiredUrls, entry]).catch(() => undefined)
      return link
    },
    async revokeLink(id) {
      await api.request('delete', '/vet-links/{id}', { path: { id } })
      updateList((links) => links.filter((link) => link.id !== id))
    }
  }
}
