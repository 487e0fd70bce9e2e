import { matchesQuery } from './search_text'

const CONTEXT_WORD_COUNT = 5

/**
 * Returns the part of `hiddenText` around a word of `query` that `visibleText` lacks, which tells
 * why a row matched. Returns '' when there is no such word.
 */
export function findExcerpt(hiddenText: string, visibleText: string, query: string): string {
  const queryWords = query.split(/\s+/).filter((word) => !matchesQuery(visibleText, word))
  const words = hiddenText.split(/\s+/).filter(Boolean)
  const index = words.findIndex((word) =>
    queryWords.some((queryWord) => matchesQuery(word, queryWord))
  )
  if (index < 0) return ''
  const start = Math.max(0, index - CONTEXT_WORD_COUNT)
  const end = index + CONTEXT_WORD_COUNT + 1
  return (
    (start > 0 ? '…' : '') + words.slice(start, end).join(' ') + (end < words.length ? '…' : '')
  )
}
