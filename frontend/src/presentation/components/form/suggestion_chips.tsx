import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { matchesQuery, normalizeText } from '@/domain/search_text'
import { spacing } from '@/theme/tokens'

import { Chip } from '../chip'

const MAXIMUM_SUGGESTION_COUNT = 6

interface SuggestionChipsProps {
  /** Earlier entries, most relevant first. Blank and repeated ones are dropped. */
  suggestions: readonly string[]
  query: string
  onSelect: (suggestion: string) => void
}

export function SuggestionChips({
  suggestions,
  query,
  onSelect
}: SuggestionChipsProps): ReactElement | null {
  const suggestionByKey = new Map(suggestions.map((text) => [normalizeText(text), text]))
  if (query !== '' && suggestionByKey.has(normalizeText(query))) return null

  const matches = [...suggestionByKey.values()]
    .filter((text) => text.trim() !== '' && matchesQuery(text, query))
    .slice(0, MAXIMUM_SUGGESTION_COUNT)
  if (matches.length === 0) return null

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {matches.map((text) => (
        <Chip key={text} label={text} onPress={() => onSelect(text)} />
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  // The row extends over the form card's padding, so that it is cut at the card's edge.
  scrollView: { marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: 2 }
})
