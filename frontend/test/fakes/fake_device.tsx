import type { DeviceServices } from '@/platform/device_services'

import { FakeQrScannerView } from '../../dev/fakes/fake_qr_scanner_view'
import { FakeCameraView } from './fake_camera_view'
import { FakeDateTimePicker } from './fake_date_time_picker'
import { FakePdfView } from './fake_pdf_view'
import {
  createHeadlessDevice,
  type FakeDeviceOptions,
  type HeadlessDevice
} from './headless_device'

export type FakeDevice = HeadlessDevice & DeviceServices

/** An in-memory device. Rendering the app again with the same one simulates a restart. */
export function createFakeDevice(options?: FakeDeviceOptions): FakeDevice {
  const device = createHeadlessDevice(options)
  return {
    ...device,
    DateTimePicker: FakeDateTimePicker,
    CameraView: FakeCameraView,
    QrScannerView: FakeQrScannerView,
    PdfView: (props) => <FakePdfView {...props} pdf={device.script.pdf} />
  }
}
