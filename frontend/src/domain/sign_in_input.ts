export const CODE_LENGTH = 6

const COMPLETE_CODE_PATTERN = /(?:^|\D)(\d{3})[\s-]?(\d{3})(?!\d)/

/** Returns the six-digit code in pasted `text`, such as a whole line of the email, or null. */
export function findCode(text: string): string | null {
  const match = COMPLETE_CODE_PATTERN.exec(text)
  return match ? `${match[1]}${match[2]}` : null
}

/** Returns the digits to show after an edit. A complete pasted code replaces `previousCode`. */
export function parseCodeInput(text: string, previousCode: string): string {
  const insertedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text
  return findCode(insertedText) ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH)
}

/** Removes outer spaces and the invisible characters that copying from a chat or contact adds. */
export function normalizeEmail(text: string): string {
  return text
    .replace(/[\u200B-\u200F\u202A-\u202E\u2060]/g, '')
    .trim()
    .toLowerCase()
}

/** Checks the shape only. The server decides whether the address is valid. */
export function hasEmailShape(email: string): boolean {
  return /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(email)
}
