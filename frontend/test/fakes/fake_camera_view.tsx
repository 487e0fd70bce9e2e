import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle } from 'react'
import { View } from 'react-native'

import type { CameraViewProps } from '@/platform/camera'

import { SAMPLE_IMAGE } from './sample_image'

export function FakeCameraView({ ref, isTorchOn, onReady }: CameraViewProps): ReactElement {
  const reportReady = useEffectEvent(onReady)
  useEffect(() => reportReady(), [])
  useImperativeHandle(ref, () => ({ takePhoto: async () => SAMPLE_IMAGE }))
  return <View testID={isTorchOn ? 'camera-view-torch' : 'camera-view'} />
}
