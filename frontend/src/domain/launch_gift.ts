import type { CalendarDate } from './calendar_date'
import type { Catalog } from './records'

type GiftCatalog = Pick<Catalog, 'launch_gift_ends_at'>

/** Colombia has no daylight saving time. */
const COLOMBIA_UTC_OFFSET_MS = -5 * 3_600_000

/** Tells whether the gift applies at `instant`. The catalog names its last whole second. */
export function isWithinLaunchGift(catalog: GiftCatalog, instant: Date): boolean {
  return instant.getTime() < Date.parse(catalog.launch_gift_ends_at) + 1000
}

/** Returns the gift's last day in Colombia, whatever the device's time zone. */
export function getLaunchGiftLastDay(catalog: GiftCatalog): CalendarDate {
  const shiftedTime = Date.parse(catalog.launch_gift_ends_at) + COLOMBIA_UTC_OFFSET_MS
  return new Date(shiftedTime).toISOString().slice(0, 10)
}
