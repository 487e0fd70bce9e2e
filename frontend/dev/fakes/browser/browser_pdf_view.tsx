import type { PDFDocumentProxy } from 'pdfjs-dist'
import { type CSSProperties, type ReactElement, useEffect, useEffectEvent, useRef } from 'react'

import type { PdfViewProps } from '@/platform/pdf_view'
import { shadows, spacing } from '@/theme/tokens'

declare global {
  /** Defined by the scripts that the preview's entry point loads. */
  const pdfjsLib: typeof import('pdfjs-dist')
}

async function renderPages(pdf: PDFDocumentProxy, container: HTMLElement): Promise<void> {
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber)
    const viewport = page.getViewport({
      scale: (container.clientWidth * 2) / page.getViewport({ scale: 1 }).width
    })
    const canvas = document.createElement('canvas')
    const canvasContext = canvas.getContext('2d')
    if (!canvasContext) throw new Error('The canvas has no 2D context')
    canvas.width = viewport.width
    canvas.height = viewport.height
    canvas.dataset.testid = 'pdf-page'
    Object.assign(canvas.style, shadows.card, { width: '100%' })
    await page.render({ canvasContext, viewport }).promise
    container.append(canvas)
  }
}

export function BrowserPdfView({ uri, password, ...handlers }: PdfViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null)
  const reportLoad = useEffectEvent(handlers.onLoad)
  const reportFailure = useEffectEvent((error: Error) =>
    error.name === 'PasswordException' ? handlers.onPasswordRequired() : handlers.onError()
  )

  useEffect(() => {
    const container = containerRef.current
    if (!container) return
    let isCurrent = true
    const loadingTask = pdfjsLib.getDocument({ url: uri, password, isEvalSupported: false })
    loadingTask.promise
      .then((pdf) => {
        reportLoad(pdf.numPages)
        return renderPages(pdf, container)
      })
      .catch((error: Error) => isCurrent && reportFailure(error))
    return () => {
      isCurrent = false
      container.replaceChildren()
      void loadingTask.destroy()
    }
  }, [uri, password])

  function reportVisiblePage(container: HTMLElement): void {
    const middle = container.scrollTop + container.clientHeight / 2
    const pages = Array.from(container.querySelectorAll('canvas'))
    handlers.onPageChange(Math.max(1, pages.filter((page) => page.offsetTop <= middle).length))
  }

  return (
    <div
      ref={containerRef}
      data-testid="pdf-view"
      style={containerStyle}
      onScroll={(event) => reportVisiblePage(event.currentTarget)}
    />
  )
}

const containerStyle: CSSProperties = {
  position: 'relative',
  flex: '1 1 0',
  display: 'grid',
  alignContent: 'start',
  gap: spacing.md,
  padding: spacing.md,
  overflowY: 'auto'
}
