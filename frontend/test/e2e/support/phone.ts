import { expect, type Page } from '@playwright/test'

import type { PlannedNotification } from '@/domain/notification'
import type { Schemas } from '@/domain/records'

import type { DeviceCalls, DeviceScript } from '../../../dev/fakes/device_script'
import type {} from '../../../dev/fakes/preview_device'
import { BLANK_PAGE_PATH, type PhoneProxy } from './phone_proxy'

const LAUNCH_TIMEOUT_MS = 60_000

/** The preview in a browser context of its own. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly proxy: PhoneProxy
  ) {}

  /** Starts the app anew with its stored data, at the deep link `path` if one is given. */
  async restart(path = '/'): Promise<void> {
    await this.page.goto(this.proxy.url + path)
    await expect(this.page.locator('#root')).toHaveText(/\S/, { timeout: LAUNCH_TIMEOUT_MS })
  }

  /** Airplane mode, which lasts through restarts. */
  goOffline(): Promise<void> {
    return this.setConnected(false)
  }

  goOnline(): Promise<void> {
    return this.setConnected(true)
  }

  /** Sets what the simulated system answers from now on, through restarts too. */
  async setScript(script: Partial<DeviceScript>): Promise<void> {
    await this.page.addInitScript((values) => {
      window.initialDeviceScript = { ...window.initialDeviceScript, ...values }
    }, script)
    await this.page.evaluate(
      (values) => Object.assign(window.previewDevice?.script ?? {}, values),
      script
    )
  }

  /** Fills the open date or time picker with `YYYY-MM-DD` or `HH:mm` and confirms it. */
  async confirmPicker(value: string): Promise<void> {
    await this.page.getByTestId('date-time-picker-input').fill(value)
    await this.page.getByTestId('date-time-picker-confirm').click()
  }

  listPendingNotifications(): Promise<PlannedNotification[]> {
    return this.page.evaluate(() => window.previewDevice.notifications.listPending())
  }

  getDeviceCalls(): Promise<DeviceCalls> {
    return this.page.evaluate(() => window.previewDevice.calls)
  }

  /** Writes `session` where the preview's secret store keeps it. The next start is signed in. */
  async storeSession(session: Schemas['SessionTokens']): Promise<void> {
    await this.page.goto(this.proxy.url + BLANK_PAGE_PATH)
    await this.page.evaluate(
      (sessionJson) =>
        new Promise((resolve) => {
          const request = indexedDB.open('alpelo-secrets')
          request.onupgradeneeded = () =>
            request.result.createObjectStore('secrets').put(sessionJson, 'session')
          request.onsuccess = () => resolve(request.result.close())
        }),
      JSON.stringify(session)
    )
  }

  private async setConnected(isConnected: boolean): Promise<void> {
    this.proxy.setConnected(isConnected)
    // `context.setOffline` would also stop the bundle from loading at a restart.
    const reportConnectivity = (value: boolean) => {
      Object.defineProperty(navigator, 'onLine', { value, configurable: true })
      dispatchEvent(new Event(value ? 'online' : 'offline'))
    }
    await this.page.addInitScript(reportConnectivity, isConnected)
    await this.page.evaluate(reportConnectivity, isConnected)
  }
}
