import type { Notification, TimestampTrigger } from '@notifee/react-native'

interface Trigger {
  notification: Notification
  trigger: TimestampTrigger
}

function createState() {
  return {
    /** -1 is not determined, 0 is denied and 1 is authorized. */
    authorizationStatus: 1,
    promptAnswer: 1,
    isExactAlarmAllowed: true,
    triggers: new Map<string | undefined, Trigger>(),
    channels: new Map<
      string,
      { id: string; name: string; importance: number; blocked?: boolean }
    >(),
    initialNotification: null as Notification | null
  }
}

/** The operating system's state behind notifee's native module. */
export const notifeeState = createState()

export function resetNotifeeState(): void {
  Object.assign(notifeeState, createState())
}

async function getNotificationSettings() {
  return {
    authorizationStatus: notifeeState.authorizationStatus,
    android: { alarm: Number(notifeeState.isExactAlarmAllowed) },
    ios: {}
  }
}

async function cancelTriggers(ids: string[]): Promise<void> {
  ids.forEach((id) => notifeeState.triggers.delete(id))
}

/** Replaces only the native module, so that notifee's own JavaScript validates every call. */
export const notifeeNativeModule = {
  ANDROID_API_LEVEL: 35,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  openNotificationSettings: jest.fn(async () => undefined),
  openAlarmPermissionSettings: jest.fn(async () => undefined),
  getNotificationSettings,
  requestPermission() {
    notifeeState.authorizationStatus = notifeeState.promptAnswer
    return getNotificationSettings()
  },
  async createChannel(channel: { id: string; name: string; importance: number }) {
    notifeeState.channels.set(channel.id, { ...notifeeState.channels.get(channel.id), ...channel })
  },
  getChannels: async () => [...notifeeState.channels.values()],
  async createTriggerNotification(notification: Notification, trigger: TimestampTrigger) {
    notifeeState.triggers.set(notification.id, { notification, trigger })
  },
  getTriggerNotificationIds: async () => [...notifeeState.triggers.keys()],
  cancelAllNotificationsWithIds: cancelTriggers,
  cancelTriggerNotificationsWithIds: cancelTriggers,
  async getInitialNotification() {
    const notification = notifeeState.initialNotification
    notifeeState.initialNotification = null
    return notification && { notification, pressAction: { id: 'default' } }
  }
}
