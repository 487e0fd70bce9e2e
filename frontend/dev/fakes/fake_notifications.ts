import type { NotificationTarget, PlannedNotification } from '@/domain/notification'
import { createBufferedEmitter, createEmitter } from '@/platform/emitter'
import type {
  NotificationPermission,
  NotificationScheduler
} from '@/platform/notification_scheduler'

import type { DeviceCalls, DeviceScript } from './device_script'
import { listValues, type Table } from './table'

export interface FakeNotifications extends NotificationScheduler {
  /** The notifications shown so far, oldest first. */
  delivered: PlannedNotification[]
  /** Returns the pending notifications, soonest first. */
  listPending(): Promise<PlannedNotification[]>
  /** Removes the notifications due at `now` and shows them if the permission is granted. */
  deliverDue(now: number): Promise<void>
  subscribeToDeliveries(listener: (notification: PlannedNotification) => void): () => void
  press(target: NotificationTarget): void
}

export function createFakeNotifications(
  table: Table<PlannedNotification>,
  script: DeviceScript,
  calls: DeviceCalls
): FakeNotifications {
  const presses = createBufferedEmitter<NotificationTarget>()
  const deliveries = createEmitter<PlannedNotification>()
  const delivered: PlannedNotification[] = []

  async function getPermission(): Promise<NotificationPermission> {
    return { status: script.notificationPermission, canScheduleExactly: script.canScheduleExactly }
  }

  async function listPending(): Promise<PlannedNotification[]> {
    return (await listValues(table)).sort((first, second) => first.fireAt - second.fireAt)
  }

  return {
    delivered,
    listPending,
    getPermission,
    requestPermission() {
      if (script.notificationPermission === 'undetermined') {
        script.notificationPermission = script.promptAnswer
      }
      return getPermission()
    },
    schedule: (notification) => table.setEntries([[notification.id, notification]]),
    cancel: (notificationIds) => table.deleteKeys(notificationIds),
    listScheduledIds: () => table.listKeys(),
    openNotificationSettings: async () => void calls.openedSettings.push('notifications'),
    openExactAlarmSettings: async () => void calls.openedSettings.push('exact_alarms'),
    subscribeToPresses: presses.subscribe,
    press: presses.emit,
    subscribeToDeliveries: deliveries.subscribe,
    async deliverDue(now) {
      const due = (await listPending()).filter(({ fireAt }) => fireAt <= now)
      await table.deleteKeys(due.map(({ id }) => id))
      if (script.notificationPermission !== 'granted') return
      delivered.push(...due)
      due.forEach(deliveries.emit)
    }
  }
}
