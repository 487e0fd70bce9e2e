import { useFormikContext } from 'formik'
import { useState } from 'react'

import { parseVaccineSticker } from '@/domain/vaccine_sticker'
import { useDevice } from '@/platform/device_context'

import { playHaptic } from '../components/haptics'
import type { VaccineFormContext, VaccineFormValues } from '../vaccines/vaccine_form_model'
import { createStickerReading, type StickerReading } from './sticker_reading'

const STICKER_JPEG_OPTIONS = { maximumSide: 2000, quality: 0.75 }

interface StickerScan {
  /** The result of the last scan. */
  reading: StickerReading | null
  readSticker(imageUri: string): Promise<void>
  removePhoto(): void
}

export function useStickerScan(context: VaccineFormContext): StickerScan {
  const { imageEditor, textRecognizer } = useDevice()
  const { values, setValues } = useFormikContext<VaccineFormValues>()
  const [reading, setReading] = useState<StickerReading | null>(null)

  function changeValues(changes: Partial<VaccineFormValues>): void {
    void setValues((currentValues) => ({ ...currentValues, ...changes }))
  }

  return {
    reading,

    async readSticker(imageUri) {
      const photo = await imageEditor.createJpeg(imageUri, STICKER_JPEG_OPTIONS).catch(() => null)
      if (!photo) return setReading({ outcome: 'unreadableImage', changes: {}, missingFields: [] })
      // The photo is worth keeping also when the recognizer fails.
      const text = await textRecognizer.recognizeText(photo.uri).catch(() => '')
      const newReading = createStickerReading(context, values, parseVaccineSticker(text))
      changeValues({ ...newReading.changes, newStickerUri: photo.uri })
      setReading(newReading)
      playHaptic(newReading.outcome === 'complete' ? 'success' : 'warning')
    },

    removePhoto() {
      changeValues({ sticker_key: null, newStickerUri: null })
      setReading(null)
    }
  }
}
