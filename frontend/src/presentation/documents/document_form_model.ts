import { array, mixed, object, type AnyObjectSchema } from 'yup'

import { estimatePdfBytes } from '@/domain/document_file'
import type { PetDocument } from '@/domain/records'
import { i18n } from '@/i18n/i18n'
import type { PickedFile } from '@/platform/media_picker'

import { createChoiceRule, createNameRule } from '../components/form/form_rules'
import type { DocumentType } from './document_types'
import type { ScanPage } from './scan_page'

export interface DocumentFormValues {
  title: string
  type: DocumentType | null
  /** The document's new content is either `pages` or `pdf`. */
  pages: ScanPage[]
  pdf: PickedFile | null
  /** The completed fraction while photos are being turned into pages, which blocks saving. */
  importProgress: number | null
}

export function getInitialValues(record: PetDocument | undefined): DocumentFormValues {
  return {
    title: record?.title ?? '',
    type: record?.type ?? null,
    pages: [],
    pdf: null,
    importProgress: null
  }
}

export function createDocumentSchema(hasFile: boolean, maximumBytes: number): AnyObjectSchema {
  return object({
    title: createNameRule(),
    type: createChoiceRule(),
    pages: array(mixed<ScanPage>().required())
      .test(
        'is_imported',
        () => i18n.t('documents:errors.stillImporting'),
        (_, { parent }) => parent.importProgress === null
      )
      .test(
        'has_content',
        () => i18n.t('documents:errors.contentRequired'),
        (pages = [], { parent }) =>
          hasFile || pages.length > 0 || parent.pdf !== null || parent.importProgress !== null
      )
      // A retake or a rotation changes a page's size after the page was accepted.
      .test(
        'fits_plan',
        () => i18n.t('documents:errors.removePage'),
        (pages = []) => estimatePdfBytes(pages) <= maximumBytes
      )
  })
}
