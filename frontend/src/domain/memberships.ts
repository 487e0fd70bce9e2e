import { toCalendarDate, toLocalInstant, type CalendarDate } from './calendar_date'
import type { Household, Membership, Role } from './records'

export const ROLES = ['owner', 'recorder', 'viewer'] as const satisfies Role[]

/** Returns the `ends_at` of a membership that lasts through `endDate`. */
export function toMembershipEnd(endDate: CalendarDate | null): string | null {
  return endDate && toLocalInstant(endDate, '23:59:59').toISOString()
}

export function toEndDate(endsAt: string): CalendarDate {
  return toCalendarDate(new Date(endsAt))
}

export function hasEnded({ ends_at }: Pick<Membership, 'ends_at'>, now: Date): boolean {
  return ends_at !== null && new Date(ends_at) <= now
}

/** The primary owner is the one who can transfer or delete the household. */
export function isPrimaryOwner(household: Household, membership: Membership): boolean {
  return household.owner_id === membership.user_id
}

/** Sorts the primary owner first, then by role and by date of joining. */
export function sortMembers(household: Household, members: Membership[]): Membership[] {
  const getRank = (member: Membership): number =>
    isPrimaryOwner(household, member) ? -1 : ROLES.indexOf(member.role)
  return [...members].sort(
    (first, second) =>
      getRank(first) - getRank(second) || first.joined_at.localeCompare(second.joined_at)
  )
}

/** What the phone remembers of a membership, so that it can describe a change or a removal. */
export interface MembershipSnapshot extends Pick<Membership, 'household_id' | 'role' | 'ends_at'> {
  householdName: string
  isSelected: boolean
}

export interface MembershipChanges {
  snapshots: MembershipSnapshot[]
  lost: MembershipSnapshot[]
  withNewRole: MembershipSnapshot[]
}

/**
 * Compares the user's memberships with the `previous` ones. A household in `accessibleIds` is not
 * lost even when `current` lacks it, because a reload empties its rows for a moment.
 */
export function compareMemberships(
  previous: MembershipSnapshot[],
  current: MembershipSnapshot[],
  accessibleIds: string[]
): MembershipChanges {
  const missing = previous.filter((snapshot) => !findSnapshot(current, snapshot))
  const isAccessible = ({ household_id }: MembershipSnapshot): boolean =>
    accessibleIds.includes(household_id)
  return {
    snapshots: [...current, ...missing.filter(isAccessible)],
    lost: missing.filter((snapshot) => !isAccessible(snapshot)),
    withNewRole: current.filter((snapshot) => {
      const previousSnapshot = findSnapshot(previous, snapshot)
      return previousSnapshot !== undefined && previousSnapshot.role !== snapshot.role
    })
  }
}

function findSnapshot(
  snapshots: MembershipSnapshot[],
  { household_id }: MembershipSnapshot
): MembershipSnapshot | undefined {
  return snapshots.find((snapshot) => snapshot.household_id === household_id)
}
