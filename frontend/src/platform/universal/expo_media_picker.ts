import { getDocumentAsync } from 'expo-document-picker'
import {
  type ImagePickerAsset,
  type ImagePickerOptions,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync
} from 'expo-image-picker'

import type { LocalImage, MediaPicker } from '../media_picker'

const PORTRAIT_OPTIONS: ImagePickerOptions = {
  mediaTypes: ['images'],
  allowsEditing: true,
  aspect: [1, 1]
}

function toLocalImage({ uri, width, height }: ImagePickerAsset): LocalImage {
  return { uri, width, height }
}

/** The system's photo and document pickers need no permission; only the camera does. */
export const expoMediaPicker: MediaPicker = {
  async pickPortrait(source) {
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
      return { status: 'permission_denied' }
    }
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync
    const asset = (await launchPicker(PORTRAIT_OPTIONS)).assets?.[0]
    return asset ? { status: 'picked', value: toLocalImage(asset) } : { status: 'cancelled' }
  },

  async pickImages(maximumCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: maximumCount
    })
    return assets ? { status: 'picked', value: assets.map(toLocalImage) } : { status: 'cancelled' }
  },

  async pickPdf() {
    const { assets } = await getDocumentAsync({ type: 'application/pdf', base64: false })
    const asset = assets?.[0]
    if (!asset) return { status: 'cancelled' }
    return {
      status: 'picked',
      value: { uri: asset.uri, name: asset.name, byteCount: asset.size ?? 0 }
    }
  }
}
