export interface LocalImage {
  uri: string
  width: number
  height: number
}

export type PickResult<Value> =
  { status: 'picked'; value: Value } | { status: 'cancelled' } | { status: 'permission_denied' }

export interface PickedFile {
  uri: string
  name: string
  byteCount: number
}

export interface MediaPicker {
  /** Takes or chooses one photo and lets the user crop it to a square. */
  pickPortrait(source: 'camera' | 'gallery'): Promise<PickResult<LocalImage>>
  pickImages(maximumCount: number): Promise<PickResult<LocalImage[]>>
  pickPdf(): Promise<PickResult<PickedFile>>
}
