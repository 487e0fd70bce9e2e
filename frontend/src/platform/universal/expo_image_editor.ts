import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'

import type { ImageEditor } from '../image_editor'

export const expoImageEditor: ImageEditor = {
  async createJpeg(imageUri, { maximumSide, quality, rotationDegrees = 0 }) {
    // The library applies the EXIF orientation while decoding.
    const context = ImageManipulator.manipulate(imageUri)
    try {
      const original = await context.renderAsync()
      const { width, height } = original
      original.release()

      if (Math.max(width, height) > maximumSide) {
        context.resize(width >= height ? { width: maximumSide } : { height: maximumSide })
      }
      if (rotationDegrees !== 0) context.rotate(rotationDegrees)

      const edited = await context.renderAsync()
      const jpeg = await edited.saveAsync({ format: SaveFormat.JPEG, compress: quality })
      edited.release()
      return { uri: jpeg.uri, width: jpeg.width, height: jpeg.height }
    } finally {
      context.release()
    }
  }
}
