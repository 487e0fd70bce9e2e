import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/max'

/**
 * Returns the E.164 form of the number in `text`, or null when it is not a valid number.
 * `country` (ISO 3166-1 alpha-2) applies when `text` has no international prefix.
 */
export function parsePhoneNumber(text: string, country: string): string | null {
  // Numbers copied from a contact or a chat carry invisible direction marks.
  const visibleText = text
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/\s/g, ' ')
  const phoneNumber = parsePhoneNumberFromString(
    visibleText,
    isSupportedCountry(country) ? country : undefined
  )
  return phoneNumber?.isValid() ? phoneNumber.number : null
}

/** Formats an E.164 number nationally when it belongs to `country`, else internationally. */
export function formatPhoneNumber(e164Number: string, country: string): string {
  const phoneNumber = parsePhoneNumberFromString(e164Number)
  if (!phoneNumber) return e164Number
  return phoneNumber.format(phoneNumber.country === country ? 'NATIONAL' : 'INTERNATIONAL')
}
