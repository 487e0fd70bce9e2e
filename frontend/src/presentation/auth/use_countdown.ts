import { useEffect, useState } from 'react'

interface Countdown {
  remainingSeconds: number
  restart(): void
}

/** Counts against the clock, because timers stop while the user is in their mail app. */
export function useCountdown(durationSeconds: number): Countdown {
  const [startedAt, setStartedAt] = useState(Date.now)
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds)

  useEffect(() => {
    const interval = setInterval(() => {
      const elapsedSeconds = Math.round((Date.now() - startedAt) / 1000)
      setRemainingSeconds(Math.max(0, durationSeconds - elapsedSeconds))
    }, 1000)
    return () => clearInterval(interval)
  }, [startedAt, durationSeconds])

  return {
    remainingSeconds,
    restart() {
      setStartedAt(Date.now())
      setRemainingSeconds(durationSeconds)
    }
  }
}
