import type { DeviceServices } from '@/platform/device_services'
import { expoImageEditor } from '@/platform/universal/expo_image_editor'
import { expoMediaPicker } from '@/platform/universal/expo_media_picker'

import { createServerIssuer } from '../credential_issuer'
import { DEFAULT_DEVICE_SCRIPT, type DeviceScript } from '../device_script'
import { FakeQrScannerView } from '../fake_qr_scanner_view'
import { createFakeServices } from '../fake_services'
import type { HttpTransport } from '../http_transport'
import type { PreviewDevice } from '../preview_device'
import { BrowserCameraView } from './browser_camera_view'
import { BrowserDateTimePicker } from './browser_date_time_picker'
import { BrowserPdfView } from './browser_pdf_view'
import { attachPageClock } from './clocked_notifications'
import { createIndexedDbTable } from './indexed_db_table'
import { createObjectUrlCodec } from './object_urls'

const sendRequest: HttpTransport = async ({ url, ...options }) => {
  const response = await fetch(url, { ...options, cache: 'no-store' })
  return { status: response.status, body: new Uint8Array(await response.arrayBuffer()) }
}

function startDownload(bytes: Uint8Array, fileName: string, contentType: string): void {
  const anchor = document.createElement('a')
  anchor.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: contentType }))
  anchor.download = fileName
  anchor.click()
}

export function createBrowserDevice(
  apiUrl: string,
  scriptOverrides: Partial<DeviceScript> = {}
): PreviewDevice & DeviceServices {
  const script = { ...DEFAULT_DEVICE_SCRIPT, ...scriptOverrides }
  const services = createFakeServices({
    script,
    sendRequest,
    createTable: createIndexedDbTable,
    uriCodec: createObjectUrlCodec(),
    issuer: createServerIssuer(apiUrl, sendRequest)
  })

  services.network.setConnected(navigator.onLine)
  addEventListener('online', () => services.network.setConnected(true))
  addEventListener('offline', () => services.network.setConnected(false))

  return {
    ...services,
    script,
    notifications: attachPageClock(services.notifications),
    imageEditor: expoImageEditor,
    mediaPicker: {
      ...expoMediaPicker,
      pickPortrait: async (source) =>
        source === 'camera' && (await services.camera.requestPermission()) === 'denied'
          ? { status: 'permission_denied' }
          : expoMediaPicker.pickPortrait(source)
    },
    links: {
      ...services.links,
      async openWebPage(url) {
        await services.links.openWebPage(url)
        open(url, '_blank', 'noopener')
      }
    },
    shareSheet: {
      ...services.shareSheet,
      async shareFile(file) {
        await services.shareSheet.shareFile(file)
        startDownload(await services.files.readPath(file.path), file.fileName, file.contentType)
      }
    },
    DateTimePicker: BrowserDateTimePicker,
    CameraView: BrowserCameraView,
    QrScannerView: FakeQrScannerView,
    PdfView: BrowserPdfView
  }
}
