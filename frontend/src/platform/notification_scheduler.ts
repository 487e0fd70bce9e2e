import type { NotificationTarget, PlannedNotification } from '@/domain/notification'

export interface NotificationPermission {
  /** `undetermined` means that the system prompt has not been shown yet. */
  status: 'granted' | 'denied' | 'undetermined'
  /** False when Android denies exact alarms, so that notifications can arrive late. */
  canScheduleExactly: boolean
}

export interface NotificationScheduler {
  getPermission(): Promise<NotificationPermission>
  requestPermission(): Promise<NotificationPermission>
  /** Schedules one notification, replacing a pending one with the same `id`. */
  schedule(notification: PlannedNotification): Promise<void>
  cancel(notificationIds: string[]): Promise<void>
  listScheduledIds(): Promise<string[]>
  openNotificationSettings(): Promise<void>
  openExactAlarmSettings(): Promise<void>
  /** Reports taps, including the one that launched the app. Returns the unsubscribe function. */
  subscribeToPresses(listener: (target: NotificationTarget) => void): () => void
}
