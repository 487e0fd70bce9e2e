import { useEffect, useState, type ReactNode } from 'react'

import type { Stamp } from '@/domain/records'
import { getLatestCreationTime, listNewStamps } from '@/domain/stamp_celebration'
import { useUser } from '@/sync/hooks/use_account'
import { useHousehold } from '@/sync/hooks/use_household'
import { useAccountPreference } from '@/sync/hooks/use_preference'
import { useRecords } from '@/sync/hooks/use_records'
import { useSyncPosition } from '@/sync/hooks/use_sync_position'
import type { Preference } from '@/sync/storage/preference_store'

import { CelebrationToast } from './celebration_toast'

const DURATION_MS = 4000

/** By household id, the creation time of the newest stamp that this phone has seen. */
const STAMPS_SEEN_UNTIL: Preference<Record<string, number>> = {
  name: 'stamps_seen_until',
  defaultValue: {}
}

/** Celebrates each new stamp once. The stamps of a household's first sync count as seen. */
export function StampCelebration(): ReactNode {
  const householdId = useHousehold().household.id
  const userId = useUser().id
  const { isComplete } = useSyncPosition()
  const { rows: stamps, isLoading, error } = useRecords('stamps', { householdId })
  const [seenTimes, setSeenTimes] = useAccountPreference(STAMPS_SEEN_UNTIL)
  const [celebratedStamps, setCelebratedStamps] = useState<Stamp[]>([])

  const seenUntil = seenTimes[householdId]
  const latestTime = getLatestCreationTime(stamps)
  const isOutdated = isComplete && !isLoading && !error && latestTime > (seenUntil ?? -1)
  const newStamps = isOutdated ? listNewStamps(stamps, seenUntil ?? latestTime, userId) : []
  if (newStamps.length > 0 && newStamps[0]?.id !== celebratedStamps[0]?.id) {
    setCelebratedStamps(newStamps)
  }

  useEffect(() => {
    // With full storage the time is kept in memory only: at worst a restart celebrates again.
    if (isOutdated) setSeenTimes({ ...seenTimes, [householdId]: latestTime }).catch(() => {})
  }, [isOutdated, seenTimes, setSeenTimes, householdId, latestTime])

  useEffect(() => {
    if (celebratedStamps.length === 0) return
    const timeout = setTimeout(() => setCelebratedStamps([]), DURATION_MS)
    return () => clearTimeout(timeout)
  }, [celebratedStamps])

  const [firstStamp, ...otherStamps] = celebratedStamps
  if (!firstStamp) return null
  return <CelebrationToast key={firstStamp.id} stamp={firstStamp} otherCount={otherStamps.length} />
}
