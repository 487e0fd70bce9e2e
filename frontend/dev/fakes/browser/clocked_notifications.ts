import { Mutex } from 'async-mutex'

import type { FakeNotifications } from '../fake_notifications'
import { showToast } from './notification_toast'

const POLL_INTERVAL_MS = 500

/** Makes `notifications` fire by the page's clock and show as toasts. */
export function attachPageClock(notifications: FakeNotifications): FakeNotifications {
  const mutex = new Mutex()
  const deliverDue = (): Promise<void> =>
    mutex.runExclusive(() => notifications.deliverDue(Date.now()))

  notifications.subscribeToDeliveries(({ title, body, target }) =>
    showToast(title, body, () => notifications.press(target))
  )
  setInterval(deliverDue, POLL_INTERVAL_MS)

  return {
    ...notifications,
    // After a clock jump the app could cancel a notification that a phone had already shown.
    async cancel(notificationIds) {
      await deliverDue()
      await notifications.cancel(notificationIds)
    }
  }
}
