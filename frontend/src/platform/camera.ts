import type { ComponentType, Ref } from 'react'

import type { LocalImage } from './media_picker'

/** `undetermined` means that a prompt can be shown; `denied` needs the system settings. */
export type CameraPermission = 'granted' | 'denied' | 'undetermined'

export interface CameraAccess {
  getPermission(): Promise<CameraPermission>
  requestPermission(): Promise<CameraPermission>
}

export interface CameraHandle {
  /** Captures a full-size photo into a temporary file. Call it only after `onReady`. */
  takePhoto(): Promise<LocalImage>
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>
  isTorchOn: boolean
  onReady: () => void
  /** Called when the camera cannot start. */
  onError: () => void
}

export interface QrScannerViewProps {
  /** Called once each time a different QR code comes into view. */
  onScan: (text: string) => void
}

/** The back camera's preview. It fills its parent and needs the `granted` permission. */
export type CameraView = ComponentType<CameraViewProps>

/** A camera preview that reads QR codes. It fills its parent and needs the `granted` permission. */
export type QrScannerView = ComponentType<QrScannerViewProps>
