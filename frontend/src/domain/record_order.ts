import type { CalendarDate } from './calendar_date'

/** Returns a copy of `rows`, oldest `getDate` first. Ties break by creation time. */
export function sortByDate<Item extends { created_at: string }>(
  rows: readonly Item[],
  getDate: (row: Item) => CalendarDate
): Item[] {
  return rows
    .map((row) => ({ row, day: Date.parse(getDate(row)), creation: Date.parse(row.created_at) }))
    .sort((first, second) => first.day - second.day || first.creation - second.creation)
    .map(({ row }) => row)
}
