import { type BarcodeScanningResult, CameraView } from 'expo-camera'
import { type ReactElement, useRef } from 'react'
import { StyleSheet } from 'react-native'

import type { QrScannerViewProps } from '../camera'

export function ExpoQrScannerView({ onScan }: QrScannerViewProps): ReactElement {
  const lastText = useRef<string>(null)

  // The camera reports a code repeatedly for as long as it stays in view.
  function handleScan({ data }: BarcodeScanningResult): void {
    if (data === lastText.current) return
    lastText.current = data
    onScan(data)
  }

  return (
    <CameraView
      style={styles.camera}
      facing="back"
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={handleScan}
    />
  )
}

const styles = StyleSheet.create({ camera: { flex: 1 } })
