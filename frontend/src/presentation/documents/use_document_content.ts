import { useFormikContext } from 'formik'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import {
  BYTES_PER_MEGABYTE,
  createTitleFromFileName,
  estimatePdfBytes,
  findPdfProblem,
  MAXIMUM_PAGE_COUNT
} from '@/domain/document_file'
import { useFormatters } from '@/i18n/use_formatters'
import { useDevice } from '@/platform/device_context'
import { useCatalog } from '@/sync/hooks/use_account'
import { usePlan } from '@/sync/hooks/use_plan'

import { useUpgradePrompt } from '../plans/use_upgrade_prompt'
import type { DocumentFormValues } from './document_form_model'
import { createScanPage, type ScanPage } from './scan_page'

interface DocumentContent {
  /** Why the last import or capture was refused, in whole or in part. */
  problem: string | null
  /** Returns whether the photo was added and there is room for another. */
  addPhoto(photoUri: string): Promise<boolean>
  importPhotos(): Promise<void>
  importPdf(): Promise<void>
}

/** Adds pages or a PDF to the document form, within the page limit and the plan's file size. */
export function useDocumentContent(): DocumentContent {
  const { t } = useTranslation('documents')
  const { formatFileSize } = useFormatters()
  const device = useDevice()
  const megabytes = usePlan().limits.file_megabytes
  const maximumBytes = megabytes * BYTES_PER_MEGABYTE
  const { plans } = useCatalog()
  const { checkLimit } = useUpgradePrompt()
  const { values, setValues, setFieldValue } = useFormikContext<DocumentFormValues>()
  const [problem, setProblem] = useState<string | null>(null)

  /** Opens the upgrade prompt if only a larger plan allows a file of `byteCount`. */
  function offerUpgrade(byteCount: number): void {
    const requestedMegabytes = byteCount / BYTES_PER_MEGABYTE
    if (!plans.some(({ limits }) => limits.file_megabytes >= requestedMegabytes)) return
    void checkLimit('file_megabytes', requestedMegabytes)
  }

  function findPageLimitProblem(pages: ScanPage[]): string | null {
    if (pages.length > MAXIMUM_PAGE_COUNT) {
      return t('errors.tooManyPages', { count: MAXIMUM_PAGE_COUNT })
    }
    return estimatePdfBytes(pages) > maximumBytes ? t('errors.documentFull', { megabytes }) : null
  }

  /** Adds the images that are readable and fit, and returns whether that was all of them. */
  async function addImages(imageUris: string[]): Promise<boolean> {
    const newPages: ScanPage[] = []
    let unreadableCount = 0
    let limitProblem: string | null = null
    for (const [index, imageUri] of imageUris.entries()) {
      await setFieldValue('importProgress', index / imageUris.length, false)
      const page = await createScanPage(device, imageUri).catch(() => null)
      if (!page) {
        unreadableCount += 1
        continue
      }
      const pages = [...values.pages, ...newPages, page]
      limitProblem = findPageLimitProblem(pages)
      if (limitProblem) {
        offerUpgrade(estimatePdfBytes(pages))
        break
      }
      newPages.push(page)
    }
    await setValues((current) => ({
      ...current,
      pages: [...current.pages, ...newPages],
      importProgress: null
    }))
    const imageProblem =
      unreadableCount > 0 && t('errors.unreadablePhotos', { count: unreadableCount })
    setProblem([imageProblem, limitProblem].filter(Boolean).join(' ') || null)
    return newPages.length === imageUris.length
  }

  return {
    problem,

    async addPhoto(photoUri) {
      const isAdded = await addImages([photoUri])
      return isAdded && values.pages.length + 1 < MAXIMUM_PAGE_COUNT
    },

    async importPhotos() {
      const result = await device.mediaPicker.pickImages(MAXIMUM_PAGE_COUNT - values.pages.length)
      if (result.status === 'picked') await addImages(result.value.map((image) => image.uri))
    },

    async importPdf() {
      const result = await device.mediaPicker.pickPdf()
      if (result.status !== 'picked') return
      const file = result.value
      // The picker's size spares reading a huge file, but some providers report none.
      const bytes = file.byteCount > maximumBytes ? null : await device.files.readBytes(file.uri)
      const byteCount = bytes?.length ?? file.byteCount
      if (!bytes || byteCount > maximumBytes) {
        offerUpgrade(byteCount)
        return setProblem(t('errors.tooLarge', { size: formatFileSize(byteCount), megabytes }))
      }
      const pdfProblem = findPdfProblem(bytes)
      setProblem(pdfProblem && t(`errors.${pdfProblem}`))
      if (pdfProblem) return
      await setValues((current) => ({
        ...current,
        pdf: { ...file, byteCount },
        title: current.title || createTitleFromFileName(file.name)
      }))
    }
  }
}
