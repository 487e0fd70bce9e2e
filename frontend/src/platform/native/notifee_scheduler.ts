import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
  TriggerType
} from '@notifee/react-native'
import { Linking, Platform } from 'react-native'

import type { NotificationTarget, PlannedNotification } from '@/domain/notification'
import { colors } from '@/theme/tokens'

import { createBufferedEmitter } from '../emitter'
import type { KeyValueStore } from '../key_value_store'
import type { NotificationPermission, NotificationScheduler } from '../notification_scheduler'

const PROMPT_SHOWN_KEY = 'device:notification_prompt_shown'
const FIRST_ANDROID_API_LEVEL_WITH_PROMPT = 33

function canScheduleExactly(settings: NotificationSettings): boolean {
  return settings.android.alarm !== AndroidNotificationSetting.DISABLED
}

/** On Android, notifee renders the title and the body as HTML. */
function formatText(text: string): string {
  if (Platform.OS !== 'android') return text
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>')
}

function toNotifeeNotification(planned: PlannedNotification): Notification {
  const body = formatText(planned.body)
  return {
    id: planned.id,
    title: formatText(planned.title),
    body,
    data: { target: JSON.stringify(planned.target), pressId: `${planned.id}@${planned.fireAt}` },
    android: {
      channelId: planned.channel,
      importance: getImportance(planned),
      smallIcon: 'notification_icon',
      color: colors.primary,
      showTimestamp: true,
      timestamp: planned.fireAt,
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: body }
    },
    ios: {
      sound: 'default',
      interruptionLevel: planned.channel === 'doses' ? 'timeSensitive' : 'active'
    }
  }
}

function getImportance({ channel }: PlannedNotification): AndroidImportance {
  return channel === 'doses' ? AndroidImportance.HIGH : AndroidImportance.DEFAULT
}

async function scheduleNotification(planned: PlannedNotification): Promise<void> {
  // Creating an existing channel updates its name after a language change.
  await notifee.createChannel({
    id: planned.channel,
    name: planned.channelName,
    importance: getImportance(planned),
    sound: 'default'
  })
  // Without the exact alarm permission, notifee stores an exact trigger but sets no alarm.
  const alarmType = canScheduleExactly(await notifee.getNotificationSettings())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE

  await notifee.createTriggerNotification(toNotifeeNotification(planned), {
    type: TriggerType.TIMESTAMP,
    // notifee throws for a past timestamp, and `fireAt` can pass while a plan is being applied.
    timestamp: Math.max(planned.fireAt, Date.now() + 1_000),
    alarmManager: { type: alarmType }
  })
}

/** Call it at module scope: notifee needs its background handler before any component mounts. */
export function createNotifeeScheduler(storage: KeyValueStore): NotificationScheduler {
  const presses = createBufferedEmitter<NotificationTarget>()
  const reportedPressIds = new Set<unknown>()

  // The press that launches the app arrives both as an event and as the initial notification,
  // which Android returns again on every call.
  function reportPress(notification: Notification | undefined): void {
    const { target, pressId } = notification?.data ?? {}
    if (typeof target !== 'string' || reportedPressIds.has(pressId)) return
    reportedPressIds.add(pressId)
    presses.emit(JSON.parse(target))
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) reportPress(detail.notification)
  }

  notifee.onBackgroundEvent(handleEvent)
  notifee.onForegroundEvent(handleEvent)

  async function getStatus(
    authorizationStatus: AuthorizationStatus
  ): Promise<NotificationPermission['status']> {
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined'
    if (authorizationStatus === AuthorizationStatus.DENIED) {
      // Android reports a permission that was never requested as denied.
      const canPrompt =
        Platform.OS === 'android' &&
        Platform.Version >= FIRST_ANDROID_API_LEVEL_WITH_PROMPT &&
        (await storage.getItem(PROMPT_SHOWN_KEY)) === null
      return canPrompt ? 'undetermined' : 'denied'
    }
    const channels = await notifee.getChannels()
    return channels.some((channel) => channel.blocked) ? 'denied' : 'granted'
  }

  async function getPermission(): Promise<NotificationPermission> {
    const settings = await notifee.getNotificationSettings()
    return {
      status: await getStatus(settings.authorizationStatus),
      canScheduleExactly: canScheduleExactly(settings)
    }
  }

  return {
    getPermission,
    async requestPermission() {
      await notifee.requestPermission({ alert: true, sound: true, badge: false, carPlay: false })
      await storage.setItem(PROMPT_SHOWN_KEY, 'true')
      return getPermission()
    },
    schedule: scheduleNotification,
    cancel: (notificationIds) => notifee.cancelTriggerNotifications(notificationIds),
    listScheduledIds: () => notifee.getTriggerNotificationIds(),
    openNotificationSettings: () =>
      Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings(),
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    subscribeToPresses(listener) {
      void notifee.getInitialNotification().then((initial) => reportPress(initial?.notification))
      return presses.subscribe(listener)
    }
  }
}
