import { Camera, type PermissionResponse } from 'expo-camera'

import type { CameraAccess, CameraPermission } from '../camera'

function toCameraPermission({ granted, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) return 'granted'
  return canAskAgain ? 'undetermined' : 'denied'
}

export const expoCameraAccess: CameraAccess = {
  getPermission: async () => toCameraPermission(await Camera.getCameraPermissionsAsync()),
  // A refusal that Android would let us ask about again is still a refusal of this request.
  requestPermission: async () =>
    (await Camera.requestCameraPermissionsAsync()).granted ? 'granted' : 'denied'
}
