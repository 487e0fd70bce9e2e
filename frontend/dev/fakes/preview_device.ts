import type { navigationRef } from '@/app/navigation_ref'

import type { DeviceScript } from './device_script'
import type { FakeServices } from './fake_services'

export interface PreviewDevice extends FakeServices {
  script: DeviceScript
}

declare global {
  interface Window {
    /** Set it before the page loads to override the default script. */
    initialDeviceScript?: Partial<DeviceScript>
    /** Set it before the page loads to simulate the system font size; 2 is 200%. */
    initialFontScale?: number
    /** The preview's stand-ins, for end-to-end tests and the browser console. */
    previewDevice: PreviewDevice
    /** Opens any screen, for the benchmark and the browser console. */
    previewNavigation: typeof navigationRef
  }
}
