import { Camera } from 'expo-camera'
import { ImageManipulator } from 'expo-image-manipulator'
import { launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker'

import { expoCameraAccess } from '@/platform/native/expo_camera_access'
import { expoImageEditor } from '@/platform/universal/expo_image_editor'
import { expoMediaPicker } from '@/platform/universal/expo_media_picker'

jest.mock('expo-camera', () => ({ Camera: { getCameraPermissionsAsync: jest.fn() } }))
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' }
}))
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn()
}))

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied']
])('the camera permission %j is %s', async (response, expected) => {
  const getPermission = Camera.getCameraPermissionsAsync as jest.Mock
  getPermission.mockResolvedValue(response)
  expect(await expoCameraAccess.getPermission()).toBe(expected)
})

test('pickPortrait reports a denied camera', async () => {
  const requestPermission = requestCameraPermissionsAsync as jest.Mock
  requestPermission.mockResolvedValue({ granted: false })
  expect(await expoMediaPicker.pickPortrait('camera')).toEqual({ status: 'permission_denied' })
})

test('pickImages reports a closed gallery', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null })
  expect(await expoMediaPicker.pickImages(5)).toEqual({ status: 'cancelled' })
})

test.each([
  [4000, 3000, [[{ width: 1600 }]]],
  [3000, 4000, [[{ height: 1600 }]]],
  [800, 600, []]
])('createJpeg limits the longer side of a %i x %i image', async (width, height, expected) => {
  const image = { width, height, release: jest.fn(), saveAsync: async () => ({ uri: 'jpeg' }) }
  const context = { resize: jest.fn(), release: jest.fn(), renderAsync: async () => image }
  const manipulate = ImageManipulator.manipulate as jest.Mock
  manipulate.mockReturnValue(context)
  await expoImageEditor.createJpeg('photo', { maximumSide: 1600, quality: 0.7 })
  expect(context.resize.mock.calls).toEqual(expected)
})
