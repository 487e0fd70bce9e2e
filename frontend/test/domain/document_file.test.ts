import { PDFDocument } from 'pdf-lib/cjs'

import {
  BYTES_PER_MEGABYTE,
  createPdf,
  createSharedFileName,
  createTitleFromFileName,
  estimatePdfBytes,
  findPdfProblem,
  MAXIMUM_PAGE_BYTES
} from '@/domain/document_file'

import vectors from '../../../test_vectors/pdf_endings.json'
import { SAMPLE_IMAGE_BYTES } from '../e2e/support/sample_files'

const jpeg = new Uint8Array(SAMPLE_IMAGE_BYTES)

test('a PDF has one page for each image', async () => {
  const pdf = await PDFDocument.load(await createPdf([jpeg, jpeg, jpeg]))

  expect(pdf.getPageCount()).toBe(3)
})

test.each([1, 100])('the estimate is not below the size of a PDF of %d pages', async (length) => {
  const bytes = await createPdf(Array.from({ length }, () => jpeg))

  const pages = Array.from({ length }, () => ({ byteCount: jpeg.length }))
  expect(estimatePdfBytes(pages)).toBeGreaterThanOrEqual(bytes.length)
})

test('20 pages of the maximum size fit in 10 MB', () => {
  const pages = Array.from({ length: 20 }, () => ({ byteCount: MAXIMUM_PAGE_BYTES }))

  expect(estimatePdfBytes(pages)).toBeLessThanOrEqual(10 * BYTES_PER_MEGABYTE)
})

test.each([
  ['a whole PDF', '%PDF-1.7 content %%EOF\n', null],
  ['a PDF with a prefix and padding', `\n\n%PDF-1.4 content %%EOF${'\0'.repeat(5000)}`, null],
  ['an empty file', '', 'empty'],
  ['a web page', '<html>Session expired</html>', 'notPdf'],
  ['a PDF without its end', '%PDF-1.7 content', 'truncated']
])('findPdfProblem of %s', (_, content, problem) => {
  expect(findPdfProblem(Buffer.from(content))).toBe(problem)
})

test.each(vectors.cases)('findPdfProblem of a PDF: $title', ({ content, filler, is_complete }) => {
  const bytes = Buffer.from(content + filler.repeat(vectors.filler_count))

  expect(findPdfProblem(bytes)).toBe(is_complete ? null : 'truncated')
})

test.each([
  ['Cuadro_hemático  Toby.PDF', 'Cuadro hemático Toby'],
  [`${'a'.repeat(119)}🐶.pdf`, 'a'.repeat(119)]
])('the title of the file %j', (fileName, title) => {
  expect(createTitleFromFileName(fileName)).toBe(title)
})

test('a shared file has the title, the pet and one extension', () => {
  expect(createSharedFileName('Hemograma.pdf', 'Ñoño 🐶')).toBe('Hemograma - Ñoño 🐶.pdf')
})
