import { Linking, Platform } from 'react-native'

import type { PlannedNotification } from '@/domain/notification'
import type { NotificationScheduler } from '@/platform/notification_scheduler'

import { createMockedNotifeeScheduler, listTriggers, pressInForeground } from './mocks/notifee'
import { notifeeNativeModule, notifeeState } from './mocks/notifee_native'

// Loaded after ./mocks/notifee has installed the native module.
const {
  default: notifee,
  AlarmType,
  AndroidImportance,
  EventType
} = jest.requireMock<typeof import('@notifee/react-native')>('@notifee/react-native')

const DOSE: PlannedNotification = {
  id: 'dose-1',
  fireAt: Date.parse('2100-03-01T13:00:00Z'),
  channel: 'doses',
  channelName: 'Dosis',
  title: 'Dosis de Luna',
  body: 'Revisa si alguien ya se la dio.',
  target: { kind: 'dose', householdId: 'household', petId: 'pet', doseId: 'dose' }
}

const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent')
let scheduler: NotificationScheduler

async function scheduleDose(overrides: Partial<PlannedNotification> = {}) {
  await scheduler.schedule({ ...DOSE, ...overrides })
  const [scheduled] = listTriggers()
  if (!scheduled) throw new Error('No trigger was created')
  return scheduled
}

const flushPromises = () => new Promise((resolve) => setImmediate(resolve))

beforeEach(() => {
  scheduler = createMockedNotifeeScheduler()
})

describe('scheduling', () => {
  test('creates a one-shot trigger at fireAt', async () => {
    const { trigger } = await scheduleDose()
    expect(trigger).toMatchObject({ timestamp: DOSE.fireAt, repeatFrequency: -1 })
  })

  test('replaces the trigger that has the same id', async () => {
    await scheduleDose()
    await scheduleDose({ fireAt: DOSE.fireAt + 60_000 })
    expect(listTriggers().map(({ trigger }) => trigger.timestamp)).toEqual([DOSE.fireAt + 60_000])
  })

  test('still shows a notification whose time has just passed', async () => {
    const now = Date.now()
    const { trigger } = await scheduleDose({ fireAt: now - 1 })
    expect(trigger.timestamp).toBeGreaterThan(now)
  })

  test('cancels only the given ids', async () => {
    await scheduleDose()
    await scheduleDose({ id: 'dose-2' })
    await scheduler.cancel(['dose-1'])
    expect(await scheduler.listScheduledIds()).toEqual(['dose-2'])
  })
})

describe('presses', () => {
  const listener = jest.fn()
  beforeEach(() => listener.mockClear())

  test('reports a press in the foreground', async () => {
    const unsubscribe = scheduler.subscribeToPresses(listener)
    pressInForeground((await scheduleDose()).notification)
    unsubscribe()
    expect(listener.mock.calls).toEqual([[DOSE.target]])
  })

  test('keeps a background press until the app subscribes', async () => {
    const { notification } = await scheduleDose()
    await onBackgroundEvent.mock.lastCall?.[0]({ type: EventType.PRESS, detail: { notification } })
    scheduler.subscribeToPresses(listener)()
    expect(listener.mock.calls).toEqual([[DOSE.target]])
  })

  test('ignores a delivery event', async () => {
    const { notification } = await scheduleDose()
    const detail = { notification }
    await onBackgroundEvent.mock.lastCall?.[0]({ type: EventType.DELIVERED, detail })
    scheduler.subscribeToPresses(listener)()
    expect(listener).not.toHaveBeenCalled()
  })

  test('reports the press that launched the app', async () => {
    notifeeState.initialNotification = (await scheduleDose()).notification
    const unsubscribe = scheduler.subscribeToPresses(listener)
    await flushPromises()
    unsubscribe()
    expect(listener.mock.calls).toEqual([[DOSE.target]])
  })

  test('reports a launch press once when it also arrives as an event', async () => {
    const { notification } = await scheduleDose()
    notifeeState.initialNotification = notification
    pressInForeground(notification)
    const unsubscribe = scheduler.subscribeToPresses(listener)
    await flushPromises()
    unsubscribe()
    expect(listener).toHaveBeenCalledTimes(1)
  })

  test('does not repeat the launch press for a later subscription', async () => {
    const { notification } = await scheduleDose()
    notifeeState.initialNotification = notification
    const unsubscribeFirst = scheduler.subscribeToPresses(jest.fn())
    await flushPromises()
    pressInForeground({ ...notification, data: { ...notification.data, pressId: 'another' } })
    unsubscribeFirst()

    const unsubscribe = scheduler.subscribeToPresses(listener)
    await flushPromises()
    unsubscribe()

    expect(listener).not.toHaveBeenCalled()
  })
})

describe('permission', () => {
  test('is granted when the system authorizes notifications', async () => {
    expect(await scheduler.getPermission()).toEqual({ status: 'granted', canScheduleExactly: true })
  })

  test('is denied after the user refuses the prompt', async () => {
    notifeeState.promptAnswer = 0
    expect((await scheduler.requestPermission()).status).toBe('denied')
  })
})

if (Platform.OS === 'ios') {
  describe('iOS', () => {
    test('makes a dose time-sensitive and audible', async () => {
      const { notification } = await scheduleDose()
      expect(notification.ios).toMatchObject({
        interruptionLevel: 'timeSensitive',
        sound: 'default'
      })
    })

    test('leaves markup characters unchanged', async () => {
      expect((await scheduleDose({ title: 'Tom & <b>' })).notification.title).toBe('Tom & <b>')
    })

    test('reports an undetermined permission', async () => {
      notifeeState.authorizationStatus = -1
      expect((await scheduler.getPermission()).status).toBe('undetermined')
    })

    test("opens the app's page in the system settings", async () => {
      await scheduler.openNotificationSettings()
      expect(Linking.openSettings).toHaveBeenCalled()
    })
  })
} else {
  describe('Android', () => {
    test.each([
      [true, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
      [false, AlarmType.SET_AND_ALLOW_WHILE_IDLE]
    ])('with exact alarms allowed=%s, sets alarm type %s', async (isAllowed, type) => {
      notifeeState.isExactAlarmAllowed = isAllowed
      expect((await scheduleDose()).trigger.alarmManager).toEqual({ type })
    })

    test('reports denied exact alarms', async () => {
      notifeeState.isExactAlarmAllowed = false
      expect((await scheduler.getPermission()).canScheduleExactly).toBe(false)
    })

    test('puts a dose on a high-importance channel', async () => {
      const { notification } = await scheduleDose()
      expect(notifeeState.channels.get(notification.android?.channelId ?? '')).toMatchObject({
        name: 'Dosis',
        importance: AndroidImportance.HIGH
      })
    })

    test('opens the app when pressed', async () => {
      const { notification } = await scheduleDose()
      expect(notification.android?.pressAction).toMatchObject({ launchActivity: 'default' })
    })

    test('escapes user text, which notifee renders as HTML', async () => {
      const { notification } = await scheduleDose({ body: 'Tom & <b>\n5 mg' })
      expect(notification.body).toBe('Tom &amp; &lt;b><br>5 mg')
    })

    test.each([
      [33, 'undetermined'],
      [32, 'denied']
    ])('on API level %i, reports a denial before any prompt as %s', async (apiLevel, expected) => {
      jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel)
      notifeeState.authorizationStatus = 0
      expect((await scheduler.getPermission()).status).toBe(expected)
    })

    test('on API level 33, reports a refused prompt as denied', async () => {
      jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33)
      notifeeState.promptAnswer = 0
      expect((await scheduler.requestPermission()).status).toBe('denied')
    })

    test('reports a blocked channel as denied', async () => {
      notifeeState.channels.set('doses', { id: 'doses', name: '', importance: 0, blocked: true })
      expect((await scheduler.getPermission()).status).toBe('denied')
    })

    test('opens the exact alarm settings', async () => {
      await scheduler.openExactAlarmSettings()
      expect(notifeeNativeModule.openAlarmPermissionSettings).toHaveBeenCalled()
    })
  })
}
