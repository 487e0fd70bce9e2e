import { createOcrPattern } from './ocr_pattern'
import { normalizeText } from './search_text'
import { LABEL_PATTERN } from './sticker_batch'
import { STICKER_BRANDS, type StickerBrand, type SuffixRule } from './sticker_brands'

const SUFFIX_WORD = /[^\s/+-]+/g
const QUANTITY = /\d[\d.,]* ?(?:ML|DOSIS|DOSES?|DS?)\b.*/i
/** Text recognition reads the ® after a brand name as an R, before the real suffix. */
const MISREAD_TRADEMARK_SIGN = /^R (?=\S)/

export interface StickerProduct {
  name: string
  vaccineGroups: string[]
}

interface Suffix {
  text: string
  /** Null when no word of `text` names an antigen. */
  groups: string[] | null
}

const BRAND_PATTERNS = STICKER_BRANDS.map((brand) => {
  const name = createOcrPattern([normalizeText(brand.name).toUpperCase()], ' ?')
  return { brand, pattern: new RegExp(`(?<![A-Z])${name}(?:R(?![A-Z]))?`, 'gi') }
})

/** Returns one product for each brand name in `stickerText`. */
export function listProducts(stickerText: string): StickerProduct[] {
  return BRAND_PATTERNS.flatMap(({ brand, pattern }) =>
    [...stickerText.matchAll(pattern)].flatMap(({ 0: brandText, index }) => {
      const followingText = stickerText.slice(index + brandText.length)
      const suffix = readSuffix(brand, followingText)
      const isPartOfLongerWord = /^[A-Z]/i.test(followingText) && !suffix.groups
      if (isPartOfLongerWord) return []
      return {
        name: `${brand.name} ${suffix.text}`.trim(),
        vaccineGroups: [...new Set(suffix.groups ?? brand.defaultGroups)].sort()
      }
    })
  )
}

/** Reads the rest of the brand's line, and the next line when it holds nothing but suffixes. */
function readSuffix(brand: StickerBrand, followingText: string): Suffix {
  const [textBeforeLabel = ''] = followingText.split(LABEL_PATTERN)
  const [line = '', nextLine = ''] = textBeforeLabel
    .split('\n')
    .map((text) => text.replace(QUANTITY, '').replace(/^[ -]+|[ .,]+$/g, ''))
  const continuesSuffix = nextLine.length > 1 && readWords(brand, nextLine).text === nextLine
  const text = continuesSuffix ? `${line} ${nextLine}`.trim() : line
  return readWords(brand, text.replace(MISREAD_TRADEMARK_SIGN, ''))
}

/** Reads `text` up to its first word that is not a suffix of `brand`. */
function readWords(brand: StickerBrand, text: string): Suffix {
  const suffix: Suffix = { text: '', groups: null }
  for (const { 0: word, index } of text.matchAll(SUFFIX_WORD)) {
    const rules = brand.rules.filter((rule) => matchesRule(rule, word, suffix.groups ?? []))
    if (rules.length === 0) break
    suffix.text = text.slice(0, index + word.length)
    for (const { groups } of rules) {
      if (groups) suffix.groups = [...(suffix.groups ?? []), ...groups]
    }
  }
  return suffix
}

function matchesRule(rule: SuffixRule, word: string, earlierGroups: string[]): boolean {
  if (rule.earlierGroup && !earlierGroups.includes(rule.earlierGroup)) return false
  // A lower-case l after P is the i of Pi, and must not become the L of leptospirosis.
  return rule.pattern.test(word.replace(/(?<=[Pp])[l1|!](?!us)/g, 'i').toUpperCase())
}
