import { PDFDocument } from 'pdf-lib/cjs'

export const BYTES_PER_MEGABYTE = 1024 * 1024
export const MAXIMUM_PAGE_COUNT = 100
/** With the PDF's own structure, 20 pages of this size stay under 10 MB. */
export const MAXIMUM_PAGE_BYTES = 500 * 1024

/** An upper bound of what the PDF's structure adds for each page. */
const PAGE_OVERHEAD_BYTES = 2048
/** The long side of US Letter, the usual paper size in Colombia. */
const PAGE_LONG_SIDE_POINTS = 792
/** Readers accept a PDF whose header and end marker are within this distance of the file's ends. */
const PDF_MARKER_RANGE_BYTES = 1024
const PADDING_BYTES = [0x00, 0x0a, 0x0d, 0x20]
const MAXIMUM_TITLE_LENGTH = 120

export type PdfProblem = 'empty' | 'notPdf' | 'truncated'

/**
 * Returns why `bytes` cannot be a whole PDF, or null. It reads only the file's ends, so it accepts
 * a protected PDF and takes no time on a large one. The server checks the structure.
 */
export function findPdfProblem(bytes: Uint8Array): PdfProblem | null {
  if (bytes.length === 0) return 'empty'
  if (!containsMarker(bytes.subarray(0, PDF_MARKER_RANGE_BYTES), '%PDF-')) return 'notPdf'
  let endIndex = bytes.length
  while (PADDING_BYTES.includes(bytes[endIndex - 1] ?? -1)) endIndex -= 1
  const lastBytes = bytes.subarray(0, endIndex).subarray(-PDF_MARKER_RANGE_BYTES)
  return containsMarker(lastBytes, '%%EOF') ? null : 'truncated'
}

function containsMarker(bytes: Uint8Array, marker: string): boolean {
  return String.fromCharCode(...bytes).includes(marker)
}

/** Returns a PDF with one page for each of `jpegs`, in that image's proportions. */
export async function createPdf(jpegs: Uint8Array[]): Promise<Uint8Array> {
  const pdf = await PDFDocument.create()
  for (const jpeg of jpegs) {
    const image = await pdf.embedJpg(jpeg)
    const { width, height } = image.scaleToFit(PAGE_LONG_SIDE_POINTS, PAGE_LONG_SIDE_POINTS)
    pdf.addPage([width, height]).drawImage(image, { width, height })
  }
  return pdf.save()
}

/** Returns an upper bound of the size of `createPdf`'s result. */
export function estimatePdfBytes(pages: { byteCount: number }[]): number {
  return pages.reduce((total, page) => total + page.byteCount + PAGE_OVERHEAD_BYTES, 0)
}

export function createTitleFromFileName(fileName: string): string {
  const title = removePdfExtension(fileName).replace(/[_\s]+/g, ' ')
  // Cutting between the two code units of an emoji would leave an invalid string.
  return title
    .slice(0, MAXIMUM_TITLE_LENGTH)
    .replace(/[\ud800-\udbff]$/, '')
    .trim()
}

/** The share sheet removes the characters that a file name cannot have. */
export function createSharedFileName(title: string, petName: string): string {
  return `${removePdfExtension(title)} - ${petName}.pdf`
}

function removePdfExtension(name: string): string {
  return name.replace(/\.pdf$/i, '')
}
