import { findBatch } from './sticker_batch'
import { listProducts } from './sticker_product'

export interface VaccineSticker {
  product: string | null
  /** Codes of the catalog's vaccine groups, sorted. */
  vaccineGroups: string[]
  batch: string | null
}

/** Reads the recognized text of a vaccine's sticker. Whatever is uncertain is left empty. */
export function parseVaccineSticker(text: string): VaccineSticker {
  const stickerText = cleanStickerText(text)
  const products = listProducts(stickerText)
  const vaccines = products.filter(({ vaccineGroups }) => vaccineGroups.length > 0)

  // A photo of a vaccination card can show the stickers of other vaccines and other years.
  const hasSeveralVaccines = new Set(vaccines.map((entry) => entry.vaccineGroups.join())).size > 1
  if (hasSeveralVaccines) return { product: null, vaccineGroups: [], batch: null }

  const product = vaccines[0] ?? products[0]
  return {
    product: product?.name ?? null,
    vaccineGroups: product?.vaccineGroups ?? [],
    batch: findBatch(stickerText)
  }
}

/** Removes accents, trademark signs, empty lines and repeated spaces, and keeps the case. */
function cleanStickerText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[®™©@*]|\(R\)/gi, ' ')
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/₂/g, '2')
    .split(/[\r\n]/)
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n')
}
