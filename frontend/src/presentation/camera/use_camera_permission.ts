import { useEffect, useState } from 'react'
import { AppState } from 'react-native'

import type { CameraPermission } from '@/platform/camera'
import { useDevice } from '@/platform/device_context'

interface CameraPermissionState {
  /** Null until the system has answered. */
  permission: CameraPermission | null
  requestPermission(): void
}

/** Asks for the camera on mount, and checks again when the user returns from the settings. */
export function useCameraPermission(): CameraPermissionState {
  const { camera } = useDevice()
  const [permission, setPermission] = useState<CameraPermission | null>(null)

  useEffect(() => {
    void camera.requestPermission().then(setPermission)
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void camera.getPermission().then(setPermission)
    })
    return () => subscription.remove()
  }, [camera])

  return {
    permission,
    requestPermission: () => void camera.requestPermission().then(setPermission)
  }
}
