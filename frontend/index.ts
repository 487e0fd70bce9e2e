import { registerRootComponent } from 'expo'
import { createElement } from 'react'

import { App } from '@/app/app'
import { runBackgroundRefresh } from '@/app/background_refresh'
import { registerBackgroundTask } from '@/platform/native/background_task'
import { readBuildSettings } from '@/platform/native/build_settings'
import { createNativeDevice } from '@/platform/native/native_device'

const settings = readBuildSettings()
const config = { apiUrl: settings.apiUrl, appVersion: settings.appVersion }
const device = createNativeDevice(settings)

registerBackgroundTask(() => runBackgroundRefresh(device, config)).catch(
  device.crashReporter.reportCrash
)
registerRootComponent(() => createElement(App, { device, config }))
