import { PDFDocument } from 'pdf-lib/cjs'

export const BYTES_PER_MEGABYTE = 1024 * 1024
export const MAXIMUM_PAGE_COUNT = 100
/** With the PDF's own structure, 20 pages of this size stay under 10 MB. */
export const MAXIMUM_PAGE_BYTES = 500 * 1024

/** An upper bound of what the PDF's structure adds for each page. */
const PAGE_OVERHEAD_BYTES = 2048
/** The long side of US Letter, the usual paper size in Colombia. */
const PAGE_LONG_SIDE_POINTS = 792
/** Readers accept a PDF whose header is within this distance of the file's start. */
const PDF_HEADER_RANGE_BYTES = 1024
const PDF_END_MARKER = Array.from('%%EOF', (character) => character.charCodeAt(0))
const PERCENT_SIGN_BYTE = 0x25
/** An object, the end of a stream or a cross-reference table: the PDF continues after the marker. */
const PDF_SYNTAX_PATTERN = /\d\s+\d+\s+obj\b|\bendstream\b|\bxref\s+\d/
const PDF_SYNTAX_RANGE_BYTES = 64 * 1024
const MAXIMUM_TITLE_LENGTH = 120

export type PdfProblem = 'empty' | 'notPdf' | 'truncated'

/**
 * Returns why `bytes` cannot be a whole PDF, or null. It parses nothing, so it accepts a protected
 * PDF and is quick on a large one. The server checks the structure.
 *
 * A linearized or updated PDF has earlier end markers, which more PDF syntax follows. Other trailing
 * data, such as a portal's HTML, is allowed. test_vectors/pdf_endings.json tests the server too.
 */
export function findPdfProblem(bytes: Uint8Array): PdfProblem | null {
  if (bytes.length === 0) return 'empty'
  if (!readLatin1(bytes, 0, PDF_HEADER_RANGE_BYTES).includes('%PDF-')) return 'notPdf'
  const endOffset = findOffsetAfterLastMarker(bytes)
  if (endOffset === null) return 'truncated'
  const trailingText = readLatin1(bytes, endOffset, PDF_SYNTAX_RANGE_BYTES)
  return PDF_SYNTAX_PATTERN.test(trailingText) ? 'truncated' : null
}

/** The native `lastIndexOf` skips to each candidate, so JavaScript does not visit every byte. */
function findOffsetAfterLastMarker(bytes: Uint8Array): number | null {
  let offset = bytes.length
  while (offset > 0) {
    offset = bytes.lastIndexOf(PERCENT_SIGN_BYTE, offset - 1)
    const isMarker = PDF_END_MARKER.every((byte, index) => bytes[offset + index] === byte)
    if (isMarker) return offset + PDF_END_MARKER.length
  }
  return null
}

function readLatin1(bytes: Uint8Array, offset: number, byteCount: number): string {
  const range = bytes.subarray(offset, offset + byteCount)
  return Array.from(range, (byte) => String.fromCharCode(byte)).join('')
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
