import type { ReactElement } from 'react'

import { App } from '@/app/app'
import { navigationRef } from '@/app/navigation_ref'

import { version as appVersion } from '../../package.json'
import { createBrowserDevice } from '../fakes/browser/browser_device'
import { keepCoveredScreensSized } from './covered_screens'
import { simulateFontScale } from './font_scale'

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${location.hostname}:8000`
const config = { apiUrl, appVersion }
const device = createBrowserDevice(apiUrl, window.initialDeviceScript)
window.previewDevice = device
window.previewNavigation = navigationRef
keepCoveredScreensSized()
if (window.initialFontScale) simulateFontScale(window.initialFontScale)
performance.mark('app-loaded')

export function PreviewApp(): ReactElement {
  return <App device={device} config={config} />
}
