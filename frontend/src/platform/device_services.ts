import type { CameraAccess, CameraView, QrScannerView } from './camera'
import type { CrashReporter } from './crash_reporter'
import type { DateTimePicker } from './date_time_picker'
import type { ExternalLinks } from './external_links'
import type { FileStore } from './file_store'
import type { IdentityProviders } from './identity_providers'
import type { ImageEditor } from './image_editor'
import type { KeyValueStore } from './key_value_store'
import type { MediaPicker } from './media_picker'
import type { NetworkMonitor } from './network_monitor'
import type { NotificationScheduler } from './notification_scheduler'
import type { PdfView } from './pdf_view'
import type { SecretStore } from './secret_store'
import type { ShareSheet } from './share_sheet'
import type { StoreBilling } from './store_billing'
import type { TextRecognizer } from './text_recognizer'
import type { ZipArchiver } from './zip_archiver'

/** Every device capability that the app uses. An entry point supplies the implementations. */
export interface DeviceServices {
  storage: KeyValueStore
  secrets: SecretStore
  network: NetworkMonitor
  notifications: NotificationScheduler
  files: FileStore
  links: ExternalLinks
  mediaPicker: MediaPicker
  imageEditor: ImageEditor
  camera: CameraAccess
  textRecognizer: TextRecognizer
  shareSheet: ShareSheet
  zipArchiver: ZipArchiver
  identity: IdentityProviders
  billing: StoreBilling
  crashReporter: CrashReporter
  DateTimePicker: DateTimePicker
  CameraView: CameraView
  QrScannerView: QrScannerView
  PdfView: PdfView
}
