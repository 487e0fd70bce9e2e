import type { ComponentType } from 'react'

export interface PdfViewProps {
  /** A URI returned by `FileStore.getUri`. */
  uri: string
  /** Changing it loads the document again. */
  password?: string
  onLoad: (pageCount: number) => void
  /** `pageNumber` starts at 1. */
  onPageChange: (pageNumber: number) => void
  /** Called when the document is protected and `password` is absent or wrong. */
  onPasswordRequired: () => void
  /** Called when the document cannot be read. */
  onError: () => void
}

/** A vertically scrolling PDF viewer that fills its parent. */
export type PdfView = ComponentType<PdfViewProps>
