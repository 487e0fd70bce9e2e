import { useEffect, useState } from 'react'

import type { DeviceServices } from '@/platform/device_services'
import type { AppRuntime } from '@/sync/session/app_runtime'

import type { AppConfig } from './app_config'
import { acquireRuntime, releaseRuntime } from './shared_runtime'

interface RuntimeLoader {
  /** Null until the stored session and caches have been read. */
  runtime: AppRuntime | null
  hasFailed: boolean
  retry(): void
}

export function useRuntimeLoader(device: DeviceServices, config: AppConfig): RuntimeLoader {
  const { apiUrl, appVersion } = config
  const [runtime, setRuntime] = useState<AppRuntime | null>(null)
  const [hasFailed, setHasFailed] = useState(false)
  const [attemptCount, setAttemptCount] = useState(0)

  useEffect(() => {
    const acquiredRuntime = acquireRuntime(device, { apiUrl, appVersion })
    acquiredRuntime.load().then(
      () => setRuntime(acquiredRuntime),
      (error: unknown) => {
        device.crashReporter.reportCrash(error)
        setHasFailed(true)
      }
    )
    return () => void releaseRuntime(device)
  }, [device, apiUrl, appVersion, attemptCount])

  return { runtime, hasFailed, retry: () => setAttemptCount(attemptCount + 1) }
}
