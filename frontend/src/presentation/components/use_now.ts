import { useMemo, useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

import { toCalendarDate, type CalendarDate } from '@/domain/calendar_date'

const MILLISECONDS_PER_MINUTE = 60_000

const listeners = new Set<() => void>()
let stopTicker: (() => void) | undefined

/** Notifies `listeners` at the start of each minute and when the app state changes. */
function startTicker(): () => void {
  let timeout: ReturnType<typeof setTimeout>

  function scheduleTick(): void {
    clearTimeout(timeout)
    timeout = setTimeout(emitTick, MILLISECONDS_PER_MINUTE - (Date.now() % MILLISECONDS_PER_MINUTE))
  }

  function emitTick(): void {
    scheduleTick()
    listeners.forEach((listener) => listener())
  }

  scheduleTick()
  const subscription = AppState.addEventListener('change', emitTick)
  return () => {
    clearTimeout(timeout)
    subscription.remove()
  }
}

function subscribeToTicker(listener: () => void): () => void {
  if (listeners.size === 0) stopTicker = startTicker()
  listeners.add(listener)
  return () => {
    listeners.delete(listener)
    if (listeners.size === 0) stopTicker?.()
  }
}

/** Returns the start of the current minute, and renders again when it changes. */
export function useNow(): Date {
  const epochMinute = useSyncExternalStore(subscribeToTicker, () =>
    Math.floor(Date.now() / MILLISECONDS_PER_MINUTE)
  )
  return useMemo(() => new Date(epochMinute * MILLISECONDS_PER_MINUTE), [epochMinute])
}

/** Returns the device's current day, and renders again only when it changes. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToTicker, () => toCalendarDate(new Date()))
}
