import type { LocalImage } from '@/platform/media_picker'

/** A valid 3 x 4 pixel JPEG that the fake file store can read. */
export const SAMPLE_IMAGE: LocalImage = {
  uri: 'data:image/jpeg;base64,/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAFA3PEY8MlBGQUZaVVBfeMiCeG5uePWvuZHI////////////////////////////////////////////////////wAALCAAEAAMBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAA//EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8Ad//Z',
  width: 3,
  height: 4
}
