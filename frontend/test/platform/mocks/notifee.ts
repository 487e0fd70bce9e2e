import { EventType, type Notification } from '@notifee/react-native'
import { DeviceEventEmitter } from 'react-native'

import { createNotifeeScheduler } from '@/platform/native/notifee_scheduler'
import type { NotificationScheduler } from '@/platform/notification_scheduler'

import { createFakeStorage } from '../../../dev/fakes/fake_storage'
import { createMemoryTable } from '../../../dev/fakes/table'
import { notifeeState, resetNotifeeState } from './notifee_native'

jest.mock('@notifee/react-native', () => {
  const { notifeeNativeModule } = jest.requireActual('./notifee_native')
  jest.requireActual('react-native').NativeModules.NotifeeApiModule = notifeeNativeModule
  return jest.requireActual('@notifee/react-native')
})

/** Returns the production adapter on a phone that has no notifications yet. */
export function createMockedNotifeeScheduler(): NotificationScheduler {
  resetNotifeeState()
  return createNotifeeScheduler(createFakeStorage(createMemoryTable()))
}

/** Returns the notifications that the system would show, soonest first. */
export function listTriggers() {
  return [...notifeeState.triggers.values()].sort(
    (first, second) => first.trigger.timestamp - second.trigger.timestamp
  )
}

export function pressInForeground(notification: Notification): void {
  DeviceEventEmitter.emit('app.notifee.notification-event', {
    type: EventType.PRESS,
    detail: { notification }
  })
}
