import {
  compareMemberships,
  sortMembers,
  toEndDate,
  toMembershipEnd,
  type MembershipSnapshot
} from '@/domain/memberships'

import { buildHousehold, buildMembership } from '../support/row_builders'
import { setTimeZone } from '../support/time_zone'

describe('the end date', () => {
  it('includes the whole local day', () => {
    expect(toMembershipEnd('2027-01-31')).toBe('2027-02-01T04:59:59.000Z')
  })

  it.each(['America/Bogota', 'Asia/Tokyo', 'America/Santiago'])('reads back in %s', (timeZone) => {
    setTimeZone(timeZone)

    expect(toEndDate(toMembershipEnd('2027-04-03')!)).toBe('2027-04-03')
  })
})

test('members are sorted by role, after the primary owner', () => {
  const members = [
    buildMembership({ user_id: 'viewer', role: 'viewer' }),
    buildMembership({ user_id: 'owner', role: 'owner' }),
    buildMembership({ user_id: 'recorder', role: 'recorder' }),
    buildMembership({ user_id: 'primary', role: 'owner' })
  ]

  const sorted = sortMembers(buildHousehold({ owner_id: 'primary' }), members)

  expect(sorted.map(({ user_id }) => user_id)).toEqual(['primary', 'owner', 'recorder', 'viewer'])
})

describe('compareMemberships', () => {
  const snapshot: MembershipSnapshot = {
    household_id: 'first',
    householdName: 'Casa Rincón',
    role: 'recorder',
    ends_at: null,
    isSelected: true
  }
  const unchanged = { snapshots: [snapshot], lost: [], withNewRole: [] }

  it('reports nothing for a new membership', () => {
    expect(compareMemberships([], [snapshot], ['first'])).toEqual(unchanged)
  })

  it('reports nothing while a reload empties the rows', () => {
    expect(compareMemberships([snapshot], [], ['first'])).toEqual(unchanged)
  })

  it('reports and forgets a lost household', () => {
    expect(compareMemberships([snapshot], [], [])).toEqual({
      snapshots: [],
      lost: [snapshot],
      withNewRole: []
    })
  })

  it('reports a new role', () => {
    const demoted = { ...snapshot, role: 'viewer' } as const

    expect(compareMemberships([snapshot], [demoted], ['first']).withNewRole).toEqual([demoted])
  })
})
