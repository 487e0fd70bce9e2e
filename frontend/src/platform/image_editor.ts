import type { LocalImage } from './media_picker'

export interface JpegOptions {
  /** The limit for the longer side, in pixels. A smaller image is not enlarged. */
  maximumSide: number
  /** From 0 to 1. */
  quality: number
  /** Clockwise, applied after the EXIF orientation. */
  rotationDegrees?: number
}

export interface ImageEditor {
  /**
   * Writes a temporary JPEG with upright pixels and no metadata.
   * Rejects when `imageUri` is not a decodable image.
   */
  createJpeg(imageUri: string, options: JpegOptions): Promise<LocalImage>
}
