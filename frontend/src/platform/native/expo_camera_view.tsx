import { CameraView } from 'expo-camera'
import { type ReactElement, useImperativeHandle, useRef } from 'react'
import { StyleSheet } from 'react-native'

import type { CameraViewProps } from '../camera'

export function ExpoCameraView({
  ref,
  isTorchOn,
  onReady,
  onError
}: CameraViewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null)

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const photo = await cameraRef.current?.takePictureAsync()
      if (!photo) throw new Error('takePhoto was called while the camera is not running')
      return { uri: photo.uri, width: photo.width, height: photo.height }
    }
  }))

  return (
    <CameraView
      ref={cameraRef}
      style={styles.camera}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
    />
  )
}

const styles = StyleSheet.create({ camera: { flex: 1 } })
