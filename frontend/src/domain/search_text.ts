/** Returns `text` without case, accents or repeated spaces, for comparison and search. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase()
}

/** True when `text` contains every word of `query`, ignoring case and accents. */
export function matchesQuery(text: string, query: string): boolean {
  const normalizedText = normalizeText(text)
  return normalizeText(query)
    .split(' ')
    .every((word) => normalizedText.includes(word))
}
