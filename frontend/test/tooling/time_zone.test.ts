import { setTimeZone } from '../support/time_zone'

test('setTimeZone changes the UTC offset of local dates', () => {
  setTimeZone('Asia/Tokyo')

  expect(new Date(2026, 0, 1).toISOString()).toBe('2025-12-31T15:00:00.000Z')
})

test('a test starts in America/Bogota', () => {
  expect(new Date(2026, 0, 1).toISOString()).toBe('2026-01-01T05:00:00.000Z')
})
