import { Platform } from 'react-native'

import type { DeviceServices } from '../device_services'
import { expoImageEditor } from '../universal/expo_image_editor'
import { expoMediaPicker } from '../universal/expo_media_picker'
import { AndroidDateTimePicker } from './android_date_time_picker'
import type { BuildSettings } from './build_settings'
import { expoCameraAccess } from './expo_camera_access'
import { ExpoCameraView } from './expo_camera_view'
import { ExpoQrScannerView } from './expo_qr_scanner_view'
import { IosDateTimePicker } from './ios_date_time_picker'
import { nativeBilling } from './native_billing'
import { nativeFiles } from './native_files'
import { createNativeIdentity } from './native_identity'
import { nativeLinks } from './native_links'
import { NativePdfView } from './native_pdf_view'
import { nativeSecrets } from './native_secrets'
import { nativeShareSheet } from './native_share_sheet'
import { nativeStorage } from './native_storage'
import { nativeTextRecognizer } from './native_text_recognizer'
import { nativeZipArchiver } from './native_zip_archiver'
import { createNetInfoMonitor } from './net_info_monitor'
import { createNotifeeScheduler } from './notifee_scheduler'
import { startCrashReporter } from './sentry_crash_reporter'

/** Call it once, at module scope: it installs the crash and notification handlers. */
export function createNativeDevice(settings: BuildSettings): DeviceServices {
  return {
    crashReporter: startCrashReporter(settings),
    storage: nativeStorage,
    secrets: nativeSecrets,
    network: createNetInfoMonitor(settings.apiUrl),
    notifications: createNotifeeScheduler(nativeStorage),
    files: nativeFiles,
    links: nativeLinks,
    mediaPicker: expoMediaPicker,
    imageEditor: expoImageEditor,
    camera: expoCameraAccess,
    textRecognizer: nativeTextRecognizer,
    shareSheet: nativeShareSheet,
    zipArchiver: nativeZipArchiver,
    identity: createNativeIdentity(settings),
    billing: nativeBilling,
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
    CameraView: ExpoCameraView,
    QrScannerView: ExpoQrScannerView,
    PdfView: NativePdfView
  }
}
