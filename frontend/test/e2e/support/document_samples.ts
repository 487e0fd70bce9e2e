import { execFileSync } from 'node:child_process'
import { readFile } from 'node:fs/promises'

import type { Locator, Page } from '@playwright/test'

import { BACKEND_DIRECTORY } from '../../../dev/scripts/project_paths'

export interface SampleFile {
  name: string
  mimeType: string
  buffer: Buffer
}

interface SheetOptions {
  heading: string
  width?: number
  height?: number
  /** Fills the top left corner, which shows the page's identity and orientation. */
  cornerColor?: string
  /** The largest random change of a colour channel, as from a camera's sensor. */
  noiseAmplitude?: number
}

/** An APP1 segment whose only EXIF tag is orientation 6: rotate clockwise to display. */
const EXIF_ORIENTATION_6 = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex'
)

/** Draws a photo of a printed sheet and returns it as a JPEG. */
export async function createSheetPhoto(page: Page, options: SheetOptions): Promise<SampleFile> {
  const dataUrl = await page.evaluate(
    ({ heading, width = 900, height = 1200, cornerColor = 'steelblue', noiseAmplitude = 0 }) => {
      const canvas = Object.assign(document.createElement('canvas'), { width, height })
      const context = canvas.getContext('2d', { willReadFrequently: true })!
      const unit = width / 30
      context.fillStyle = 'floralwhite'
      context.fillRect(0, 0, width, height)
      context.fillStyle = cornerColor
      context.fillRect(0, 0, unit * 5, unit * 5)
      context.fillStyle = 'darkslategray'
      context.font = `bold ${unit * 2}px sans-serif`
      context.fillText(heading, unit * 6, unit * 3.5)
      context.font = `${unit * 0.9}px sans-serif`
      for (let y = unit * 8; y < height - unit; y += unit * 1.6) {
        context.fillText('Hematocrito 45 %   Hemoglobina 15,2 g/dL   Plaquetas 310', unit * 2, y)
      }
      const image = context.getImageData(0, 0, width, height)
      let seed = 1
      for (let index = 0; index < image.data.length; index += 1) {
        seed = (Math.imul(seed, 1664525) + 1013904223) | 0
        if (index % 4 !== 3) image.data[index]! += (seed / 2 ** 31) * noiseAmplitude
      }
      context.putImageData(image, 0, 0)
      return canvas.toDataURL('image/jpeg', 0.9)
    },
    options
  )
  const buffer = Buffer.from(dataUrl.replace(/^.*,/, ''), 'base64')
  return { name: `${options.heading}.jpg`, mimeType: 'image/jpeg', buffer }
}

export function addExifOrientation6({ buffer, ...file }: SampleFile): SampleFile {
  const parts = [buffer.subarray(0, 2), EXIF_ORIENTATION_6, buffer.subarray(2)]
  return { ...file, buffer: Buffer.concat(parts) }
}

export function createPdfFile(name: string, bytes: Uint8Array): SampleFile {
  return { name, mimeType: 'application/pdf', buffer: Buffer.from(bytes) }
}

/** Uses the server's pikepdf, because pdf-lib cannot encrypt. */
export function encryptPdf(bytes: Uint8Array, password: string): Buffer {
  const script = [
    'import io, sys, pikepdf',
    'output = io.BytesIO()',
    'encryption = pikepdf.Encryption(user=sys.argv[1], owner=sys.argv[1])',
    'pikepdf.open(io.BytesIO(sys.stdin.buffer.read())).save(output, encryption=encryption)',
    'sys.stdout.buffer.write(output.getvalue())'
  ].join('\n')
  return execFileSync('poetry', ['run', 'python', '-c', script, password], {
    cwd: BACKEND_DIRECTORY,
    input: bytes
  })
}

export async function chooseFiles(button: Locator, files: SampleFile[]): Promise<void> {
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()])
  await chooser.setFiles(files)
}

export async function readSharedFile(button: Locator): Promise<{ name: string; bytes: Buffer }> {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.click()])
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) }
}
