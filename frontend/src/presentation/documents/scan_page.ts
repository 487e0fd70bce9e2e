import { MAXIMUM_PAGE_BYTES } from '@/domain/document_file'
import type { DeviceServices } from '@/platform/device_services'

/** From the sharpest to the smallest. The last one fits MAXIMUM_PAGE_BYTES even for pure noise. */
const PAGE_ENCODINGS = [
  { maximumSide: 2000, quality: 0.7 },
  { maximumSide: 1700, quality: 0.55 },
  { maximumSide: 1400, quality: 0.45 },
  { maximumSide: 800, quality: 0.4 }
]

export interface ScanPage {
  /** The captured or picked image. A rotation starts from it again, so it loses no quality. */
  sourceUri: string
  rotationDegrees: number
  /** The upright JPEG that goes into the PDF. */
  uri: string
  byteCount: number
}

/** Encodes the page as sharply as MAXIMUM_PAGE_BYTES allows. Rejects for an unreadable image. */
export async function createScanPage(
  { imageEditor, files }: Pick<DeviceServices, 'imageEditor' | 'files'>,
  sourceUri: string,
  rotationDegrees = 0
): Promise<ScanPage> {
  for (const encoding of PAGE_ENCODINGS) {
    const { uri } = await imageEditor.createJpeg(sourceUri, { ...encoding, rotationDegrees })
    const byteCount = (await files.readBytes(uri)).length
    if (byteCount <= MAXIMUM_PAGE_BYTES) return { sourceUri, rotationDegrees, uri, byteCount }
  }
  throw new Error(`No encoding of the page fits MAXIMUM_PAGE_BYTES=${MAXIMUM_PAGE_BYTES}`)
}
