import type { Stamp } from './records'

function isOnServer(stamp: Stamp): boolean {
  return stamp.version > 0
}

/** Returns the server's creation time of the newest stamp in epoch milliseconds, or 0. */
export function getLatestCreationTime(stamps: Stamp[]): number {
  return Math.max(0, ...stamps.filter(isOnServer).map((stamp) => Date.parse(stamp.created_at)))
}

/** Returns the stamps created after `seenUntil`, in order. A user's own claim is not news. */
export function listNewStamps(stamps: Stamp[], seenUntil: number, userId: string): Stamp[] {
  return stamps
    .filter((stamp) => isOnServer(stamp) && Date.parse(stamp.created_at) > seenUntil)
    .filter((stamp) => stamp.source === 'auto' || stamp.created_by !== userId)
    .sort((first, second) => first.version - second.version)
}
