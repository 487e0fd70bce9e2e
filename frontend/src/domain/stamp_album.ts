import { toCalendarDate, type CalendarDate } from './calendar_date'
import type { Catalog, Stamp } from './records'
import { measureProgress, type ProgressInput, type StampRule } from './stamp_progress'

export type StampDefinition = Catalog['stamps'][number]
type StampCatalog = Pick<Catalog, 'stamps' | 'stamp_rules' | 'stamp_slots'>

export interface StampSlot {
  definition: StampDefinition
  /** Null for a milestone, which a member claims. */
  rule: StampRule | null
  /** Null while the slot is locked. */
  stamp: Stamp | null
  /** Null for an inactive pet, to which the server awards no stamp. */
  progress: number | null
  /** False for Rescued, Welcome and the stamps earned before the pet's species was corrected. */
  isCounted: boolean
}

export interface StampAlbum {
  /** The uncounted stamps that the pet has, then the slots of its species. */
  slots: StampSlot[]
  earnedCount: number
  slotCount: number
}

export function getStampDate(stamp: Stamp): CalendarDate {
  return toCalendarDate(new Date(stamp.awarded_at))
}

export function buildAlbum(
  catalog: StampCatalog,
  stamps: Stamp[],
  input: Omit<ProgressInput, 'earnedCount'>
): StampAlbum {
  const slotCodes =
    catalog.stamp_slots.find((row) => row.species === input.pet.species)?.codes ?? []
  // A queued claim has version 0, so another member's accepted claim of that code replaces it.
  const sortedStamps = [...stamps].sort((first, second) => first.version - second.version)
  const stampsByCode = new Map(sortedStamps.map((stamp) => [stamp.code, stamp]))
  const earnedCount = slotCodes.filter((code) => stampsByCode.has(code)).length

  const slots = catalog.stamps
    .filter(({ code }) => slotCodes.includes(code) || stampsByCode.has(code))
    .sort((first, second) => slotCodes.indexOf(first.code) - slotCodes.indexOf(second.code))
    .map((definition) => {
      const rule = catalog.stamp_rules.find(({ code }) => code === definition.rule) ?? null
      const stamp = stampsByCode.get(definition.code) ?? null
      const stepCount = rule && !stamp ? measureProgress(rule, { ...input, earnedCount }) : 0
      const progress = input.pet.active ? stepCount : null
      return { definition, rule, stamp, progress, isCounted: slotCodes.includes(definition.code) }
    })
  return { slots, earnedCount, slotCount: slotCodes.length }
}

/** Returns the locked slot that the fewest records would fill, else an unclaimed milestone. */
export function findNextSlot({ slots }: StampAlbum): StampSlot | undefined {
  const lockedSlots = slots.filter(({ stamp }) => !stamp)
  const countMissing = ({ rule, progress }: StampSlot): number =>
    (rule?.threshold ?? 1) - (progress ?? 0)
  const [nearestSlot] = lockedSlots
    .filter(({ rule }) => rule && rule.type !== 'age')
    .sort((first, second) => countMissing(first) - countMissing(second))
  return nearestSlot ?? lockedSlots.find(({ rule }) => !rule) ?? lockedSlots[0]
}
