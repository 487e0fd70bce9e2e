import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import type { ThemeCode } from '@/domain/book_access'
import { bookThemes } from '@/theme/book_themes'
import { radius, spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { ThemedSurface } from './themed_surface'

interface BookLeafProps {
  theme: ThemeCode
  title: string
  /** For a grid that needs the page's whole width. */
  isFullWidth?: boolean
  children: ReactNode
}

/** An inner page. It scrolls when large text or a short screen makes it overflow. */
export function BookLeaf({ theme, title, isFullWidth, children }: BookLeafProps): ReactNode {
  const { accent, line } = bookThemes[theme]
  return (
    <ThemedSurface theme={theme} surface="paper" style={styles.leaf}>
      <ScrollView contentContainerStyle={[styles.content, isFullWidth && styles.fullWidth]}>
        <View style={styles.heading}>
          <AppText variant="section" role="heading" color={accent} align="center">
            {title}
          </AppText>
          <View style={[styles.rule, { backgroundColor: line }]} />
        </View>
        {children}
      </ScrollView>
    </ThemedSurface>
  )
}

const styles = StyleSheet.create({
  leaf: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  fullWidth: { paddingHorizontal: spacing.xs },
  heading: { alignItems: 'center', gap: spacing.xs },
  rule: { width: 44, height: 3, borderRadius: radius.pill }
})
