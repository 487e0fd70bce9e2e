import { getBookAccess } from '@/domain/book_access'
import { getLaunchGiftLastDay } from '@/domain/launch_gift'
import type { Household } from '@/domain/records'

import { buildHousehold, loadCatalog } from '../support/row_builders'
import { setTimeZone } from '../support/time_zone'

const catalog = loadCatalog()
const LAST_SECOND = new Date('2026-12-31T23:59:59.999-05:00')
const NEXT_SECOND = new Date('2027-01-01T00:00:00-05:00')
const PREMIUM_LOOK = { theme: 'candles', decoration: 'crown' }

function getAccess(household: Partial<Household>, now = NEXT_SECOND) {
  return getBookAccess(catalog, buildHousehold({ plan: 'free', ...household }), now)
}

test('the gift unlocks the book and every look in its last second in Colombia', () => {
  expect(getAccess(PREMIUM_LOOK, LAST_SECOND)).toMatchObject({
    isGiftActive: true,
    canOpenBook: true,
    appearance: PREMIUM_LOOK
  })
})

test('one second later a locked look is Classic with no decoration', () => {
  expect(getAccess(PREMIUM_LOOK, NEXT_SECOND)).toMatchObject({
    isGiftActive: false,
    canOpenBook: false,
    appearance: { theme: 'classic', decoration: '' }
  })
})

test('the saved look returns with a plan that includes it', () => {
  expect(getAccess({ ...PREMIUM_LOOK, plan: 'premium' }).appearance).toEqual(PREMIUM_LOOK)
})

test('a free decoration stays when only the theme is locked', () => {
  const { appearance } = getAccess({ theme: 'candles', decoration: 'bow_tie' })

  expect(appearance).toEqual({ theme: 'classic', decoration: 'bow_tie' })
})

test.each([
  ['free', 2, 2],
  ['standard', 7, 5],
  ['premium', 10, 7]
] as const)('the %s plan has %i themes and %i decorations', (plan, themeCount, decorationCount) => {
  const { unlockedThemes, unlockedDecorations } = getAccess({ plan })

  expect([unlockedThemes.length, unlockedDecorations.length]).toEqual([themeCount, decorationCount])
})

test("the gift's last day is Colombia's on a phone in another time zone", () => {
  setTimeZone('Asia/Tokyo')

  expect(getLaunchGiftLastDay(catalog)).toBe('2026-12-31')
})
