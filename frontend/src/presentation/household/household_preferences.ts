import type { MembershipSnapshot } from '@/domain/memberships'
import type { Preference } from '@/sync/storage/preference_store'

/** Device preference: the invite link that was opened and has not been answered yet. */
export const PENDING_INVITE_TOKEN: Preference<string | null> = {
  name: 'pending_invite_token',
  defaultValue: null
}

/** Account preference: links created on this phone. The server keeps only their hashes. */
export const INVITE_LINKS: Preference<{ inviteId: string; url: string; expiresAt: string }[]> = {
  name: 'invite_links',
  defaultValue: []
}

/** Account preference: the user's memberships as they last saw them. */
export const MEMBERSHIP_SNAPSHOTS: Preference<MembershipSnapshot[]> = {
  name: 'membership_snapshots',
  defaultValue: []
}

/** Account preference: the household that the user is leaving or deleting, whose loss needs no notice. */
export const EXITING_HOUSEHOLD_ID: Preference<string | null> = {
  name: 'exiting_household_id',
  defaultValue: null
}
