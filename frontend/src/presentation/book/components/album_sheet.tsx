import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { ThemeCode } from '@/domain/book_access'
import { shadows, spacing } from '@/theme/tokens'

import { bookShape, ThemedSurface } from './themed_surface'

interface AlbumSheetProps {
  theme: ThemeCode
  children: ReactNode
}

/** A loose sheet of the theme's paper, as tall as its content. */
export function AlbumSheet({ theme, children }: AlbumSheetProps): ReactNode {
  return (
    <View style={styles.sheet}>
      <ThemedSurface theme={theme} surface="paper">
        <View style={styles.content}>{children}</View>
      </ThemedSurface>
    </View>
  )
}

const styles = StyleSheet.create({
  sheet: { ...bookShape, ...shadows.card },
  content: { paddingVertical: spacing.md, paddingHorizontal: spacing.xs }
})
