import type { ReactElement } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'

import type { QrScannerViewProps } from '@/platform/camera'

/** Reports the text entered into its input as a scanned code. */
export function FakeQrScannerView({ onScan }: QrScannerViewProps): ReactElement {
  return (
    <View style={styles.scanner}>
      <TextInput
        testID="qr-scanner-input"
        aria-label="QR"
        placeholder="Pega aquí el texto del QR"
        value=""
        onChangeText={onScan}
        style={styles.input}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  scanner: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  input: { width: 200, padding: 12, borderRadius: 8, backgroundColor: 'white', textAlign: 'center' }
})
