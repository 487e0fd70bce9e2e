import AsyncStorage from '@react-native-async-storage/async-storage'
import NetInfo from '@react-native-community/netinfo'
import * as Sentry from '@sentry/react-native'
import { BackgroundTaskResult } from 'expo-background-task'
import Constants from 'expo-constants'
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, setItemAsync } from 'expo-secure-store'
import { defineTask } from 'expo-task-manager'
import { Platform } from 'react-native'

import { registerBackgroundTask } from '@/platform/native/background_task'
import { readBuildSettings } from '@/platform/native/build_settings'
import { nativeSecrets } from '@/platform/native/native_secrets'
import { nativeStorage } from '@/platform/native/native_storage'
import { createNetInfoMonitor } from '@/platform/native/net_info_monitor'
import { startCrashReporter } from '@/platform/native/sentry_crash_reporter'

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
)
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
)
jest.mock('@sentry/react-native', () => ({ init: jest.fn() }))
jest.mock('expo-constants', () => ({ __esModule: true, default: {} }))
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }))
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn()
}))
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn()
}))

beforeEach(() => jest.clearAllMocks())

describe('the API address', () => {
  function readApiUrl(hostUri: string | undefined, variables: Record<string, string>): string {
    delete process.env.EXPO_PUBLIC_API_URL
    delete process.env.EXPO_PUBLIC_API_PORT
    Object.assign(process.env, variables)
    Constants.expoConfig = { name: 'AlPelo', slug: 'alpelo', version: '1.0.0', extra: {}, hostUri }
    return readBuildSettings().apiUrl
  }

  test("is port 8000 of Metro's host in development", () => {
    expect(readApiUrl('192.168.1.20:8081', {})).toBe('http://192.168.1.20:8000')
  })

  test('uses EXPO_PUBLIC_API_PORT in development', () => {
    const variables = { EXPO_PUBLIC_API_PORT: '9000' }
    expect(readApiUrl('192.168.1.20:8081', variables)).toBe('http://192.168.1.20:9000')
  })

  test('is EXPO_PUBLIC_API_URL without its trailing slash', () => {
    const variables = { EXPO_PUBLIC_API_URL: 'https://api.test/' }
    expect(readApiUrl(undefined, variables)).toBe('https://api.test')
  })

  test('is required in a release', () => {
    expect(() => readApiUrl(undefined, {})).toThrow('EXPO_PUBLIC_API_URL is required')
  })
})

test('a value of 3 MB takes several AsyncStorage keys on Android only', async () => {
  await nativeStorage.setItem('key', 'a'.repeat(3_000_000))

  expect((await nativeStorage.getItem('key'))?.length).toBe(3_000_000)
  expect((await AsyncStorage.getAllKeys()).length > 1).toBe(Platform.OS === 'android')
})

describe('the network monitor', () => {
  test("probes the API's health endpoint", () => {
    createNetInfoMonitor('https://api.test')
    expect(NetInfo.configure).toHaveBeenCalledWith(
      expect.objectContaining({ reachabilityUrl: 'https://api.test/health' })
    )
  })

  test.each([
    [true, true, true],
    [true, null, true],
    [true, false, false],
    [false, null, false]
  ])('maps connected=%s and reachable=%s to %s', (isConnected, isInternetReachable, expected) => {
    const listener = jest.fn()
    createNetInfoMonitor('https://api.test').subscribe(listener)
    const addEventListener = NetInfo.addEventListener as jest.Mock
    addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable })
    expect(listener).toHaveBeenCalledWith(expected)
  })
})

describe('the crash reporter', () => {
  function getSentryOptions() {
    startCrashReporter({ sentryDsn: 'https://key@sentry.test/1', variant: 'production' })
    return jest.mocked(Sentry.init).mock.lastCall?.[0]
  }

  test('does not start Sentry without a DSN', () => {
    startCrashReporter({ variant: 'production' })
    expect(Sentry.init).not.toHaveBeenCalled()
  })

  test('sends no sessions, client reports, breadcrumbs or traces', () => {
    const options = getSentryOptions()
    expect(options).toMatchObject({
      enableAutoSessionTracking: false,
      sendClientReports: false,
      maxBreadcrumbs: 0
    })
    expect(options).not.toHaveProperty('tracesSampleRate')
  })

  test('removes personal data from an event', () => {
    const event: Sentry.ErrorEvent = {
      type: undefined,
      user: { email: 'ana@example.com' },
      request: { url: 'https://api.test/invite/token' },
      contexts: { device: { name: 'iPhone de Ana', model: 'iPhone17,1' } }
    }
    expect(getSentryOptions()?.beforeSend?.(event, {})).toEqual({
      contexts: { device: { model: 'iPhone17,1' } }
    })
  })
})

describe('the background task', () => {
  test.each([
    ['succeeds', () => Promise.resolve(), BackgroundTaskResult.Success],
    ['fails', () => Promise.reject(new Error('offline')), BackgroundTaskResult.Failed]
  ])('tells the system when the refresh %s', async (_outcome, runRefresh, expected) => {
    await registerBackgroundTask(runRefresh)
    const runTask = (defineTask as jest.Mock).mock.lastCall[1]
    expect(await runTask()).toBe(expected)
  })
})

test('secrets stay readable while the phone is locked', async () => {
  await nativeSecrets.setSecret('session', 'token')
  expect(setItemAsync).toHaveBeenCalledWith('session', 'token', {
    keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
  })
})
