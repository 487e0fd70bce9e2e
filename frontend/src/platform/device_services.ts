import type { DateTimePicker } from './date_time_picker'
import type { ExternalLinks } from './external_links'
import type { FileStore } from './file_store'
import type { KeyValueStore } from './key_value_store'
import type { MediaPicker } from './media_picker'
import type { NetworkMonitor } from './network_monitor'
import type { NotificationScheduler } from './notification_scheduler'
import type { SecretStore } from './secret_store'

/** Every device capability that the app uses. An entry point supplies the implementations. */
export interface DeviceServices {
  storage: KeyValueStore
  secrets: SecretStore
  network: NetworkMonitor
  notifications: NotificationScheduler
  files: FileStore
  links: ExternalLinks
  mediaPicker: MediaPicker
  DateTimePicker: DateTimePicker
}
