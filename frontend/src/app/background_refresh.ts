import type { DeviceServices } from '@/platform/device_services'

import type { AppConfig } from './app_config'
import { acquireRuntime, releaseRuntime } from './shared_runtime'

/** Syncs if the server is reachable, and in any case schedules the next reminders. */
export async function runBackgroundRefresh(
  device: DeviceServices,
  config: AppConfig
): Promise<void> {
  const runtime = acquireRuntime(device, config)
  try {
    await runtime.load()
    const { account } = runtime.state.getState()
    // The system can end the task during a slow sync, so the reminders are rebuilt first too.
    await account?.reminders.rebuild()
    await account?.scheduler.syncNow()
    await account?.reminders.rebuild()
  } finally {
    await releaseRuntime(device)
  }
}
