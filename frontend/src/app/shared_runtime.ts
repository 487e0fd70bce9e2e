import { getLocales } from 'expo-localization'

import { i18n } from '@/i18n/i18n'
import { resolveLanguage } from '@/i18n/language'
import type { DeviceServices } from '@/platform/device_services'
import { AppRuntime } from '@/sync/session/app_runtime'

import type { AppConfig } from './app_config'

const sharedRuntimes = new WeakMap<DeviceServices, { runtime: AppRuntime; userCount: number }>()

/**
 * Returns the device's one runtime. The screens and the background task can run in the same
 * process, and two runtimes would overwrite each other's cache partitions.
 */
export function acquireRuntime(device: DeviceServices, config: AppConfig): AppRuntime {
  const entry = sharedRuntimes.get(device) ?? {
    runtime: createRuntime(device, config),
    userCount: 0
  }
  entry.userCount += 1
  sharedRuntimes.set(device, entry)
  return entry.runtime
}

export async function releaseRuntime(device: DeviceServices): Promise<void> {
  const entry = sharedRuntimes.get(device)
  if (!entry || --entry.userCount > 0) return
  sharedRuntimes.delete(device)
  await entry.runtime.state.getState().account?.stop()
}

function createRuntime(device: DeviceServices, config: AppConfig): AppRuntime {
  // The signed-in user's language replaces this one when the session loads.
  void i18n.changeLanguage(resolveLanguage(getLocales()[0].languageTag))
  return new AppRuntime(device, config)
}
