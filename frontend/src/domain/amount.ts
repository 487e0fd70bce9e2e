import { normalizeText } from './search_text'

export const MAXIMUM_AMOUNT_COP = 2_000_000_000

const CURRENCY_PATTERN = /^(?:cop|col)? ?\$? ?(.*?) ?(?:cop|(?:de )?pesos?|\$)?$/
const QUANTITY_PATTERN = /^(\d[\d.,' ]*?) ?([a-z]*)$/
/** "1.200.000", "1,200,000", "1 200 000", and the Colombian "1'200.000". */
const GROUPED_PATTERN = /^[1-9]\d{0,2}(?:(?:'\d{3})+|(?:'\d{3})*([., ])\d{3}(?:\1\d{3})*)$/
const DECIMAL_PATTERN = /^(.+)[.,](\d{1,2})$/
/** "45.00" and "450.00" are more likely thousands with a missing zero than a price with cents. */
const MINIMUM_AMOUNT_WITH_CENTS = 1000

const MULTIPLIERS = new Map([
  ['', 1],
  ...['mil', 'k', 'lucas', 'thousand'].map((word) => [word, 1e3] as const),
  ...['millon', 'millones', 'million'].map((word) => [word, 1e6] as const)
])

/** Returns the whole pesos in `text`, or null if it is unreadable, ambiguous or out of range. */
export function parseAmountCop(text: string): number | null {
  const amount = parsePesos(text)
  return amount !== null && amount > 0 && amount <= MAXIMUM_AMOUNT_COP ? amount : null
}

/** As `parseAmountCop`, without the range check. */
export function parsePesos(text: string): number | null {
  const cleanText = normalizeText(text.replace(/[’‘´`]/g, "'"))
  const quantity = CURRENCY_PATTERN.exec(cleanText)?.[1] ?? ''
  const [, digits, unit = ''] = QUANTITY_PATTERN.exec(quantity) ?? []
  const multiplier = MULTIPLIERS.get(unit)
  if (digits === undefined || multiplier === undefined) return null

  const [, integerText = digits, fractionText] = DECIMAL_PATTERN.exec(digits) ?? []
  if (!/^\d+$/.test(integerText) && !GROUPED_PATTERN.test(integerText)) return null
  const integer = Number(integerText.replace(/\D/g, ''))
  if (fractionText === undefined) return integer * multiplier

  // In "1.200.00" one character would be both the group and the decimal separator.
  if (integerText.includes(digits.charAt(integerText.length))) return null
  const hundredths = Number(fractionText.padEnd(2, '0'))
  if (multiplier > 1) return integer * multiplier + (hundredths * multiplier) / 100
  return hundredths === 0 && integer >= MINIMUM_AMOUNT_WITH_CENTS ? integer : null
}
