import type { CameraPermission } from '@/platform/camera'
import type { NotificationPermission } from '@/platform/notification_scheduler'
import type { SharedFile } from '@/platform/share_sheet'
import type { PurchaseFailureReason } from '@/platform/store_billing'

/** What the simulated system and user answer. The stand-ins read it on every call. */
export interface DeviceScript {
  notificationPermission: NotificationPermission['status']
  canScheduleExactly: boolean
  cameraPermission: CameraPermission
  /** The user's answer to the prompt for an `undetermined` permission. */
  promptAnswer: 'granted' | 'denied'
  canOpenUrls: boolean
  recognizedText: string
  identityOutcome: 'signed_in' | 'cancelled' | 'failed'
  identityEmail: string
  isStoreAvailable: boolean
  purchaseOutcome: 'purchased' | 'pending' | 'cancelled' | PurchaseFailureReason
}

export const DEFAULT_DEVICE_SCRIPT: DeviceScript = {
  notificationPermission: 'granted',
  canScheduleExactly: true,
  cameraPermission: 'granted',
  promptAnswer: 'granted',
  canOpenUrls: true,
  recognizedText: 'Nobivac Rabia\nLote: A512B01',
  identityOutcome: 'signed_in',
  identityEmail: 'valentina@example.com',
  isStoreAvailable: true,
  purchaseOutcome: 'purchased'
}

/** The calls that would leave the app on a phone, oldest first. */
export interface DeviceCalls {
  openedUrls: string[]
  openedWebPages: string[]
  openedSettings: ('app' | 'notifications' | 'exact_alarms' | 'subscriptions')[]
  sharedTexts: string[]
  sharedFiles: SharedFile[]
  crashes: unknown[]
}

export function createDeviceCalls(): DeviceCalls {
  return {
    openedUrls: [],
    openedWebPages: [],
    openedSettings: [],
    sharedTexts: [],
    sharedFiles: [],
    crashes: []
  }
}
