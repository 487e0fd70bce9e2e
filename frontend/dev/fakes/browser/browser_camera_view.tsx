import {
  type CSSProperties,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef
} from 'react'

import type { CameraViewProps } from '@/platform/camera'

export function BrowserCameraView({ ref, onReady, onError }: CameraViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null)
  const reportError = useEffectEvent(onError)

  useEffect(() => {
    const request = navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment' } })
    request.then(
      (stream) => videoRef.current && (videoRef.current.srcObject = stream),
      () => reportError()
    )
    return () =>
      void request.then(
        (stream) => stream.getTracks().forEach((track) => track.stop()),
        () => undefined
      )
  }, [])

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const video = videoRef.current
      if (!video) throw new Error('takePhoto was called while the camera is not running')
      const { videoWidth: width, videoHeight: height } = video
      const canvas = new OffscreenCanvas(width, height)
      canvas.getContext('2d')?.drawImage(video, 0, 0)
      const jpeg = await canvas.convertToBlob({ type: 'image/jpeg' })
      return { uri: URL.createObjectURL(jpeg), width, height }
    }
  }))

  return <video ref={videoRef} autoPlay muted playsInline onLoadedData={onReady} style={style} />
}

const style: CSSProperties = { flex: '1 1 0', minHeight: 0, width: '100%', objectFit: 'cover' }
