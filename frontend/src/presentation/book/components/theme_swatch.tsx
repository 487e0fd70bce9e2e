import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { ThemeCode } from '@/domain/book_access'
import { bookThemes } from '@/theme/book_themes'

import { ThemedSurface } from './themed_surface'

interface ThemeSwatchProps {
  theme: ThemeCode
}

export function ThemeSwatch({ theme }: ThemeSwatchProps): ReactNode {
  const pageStyle = [styles.leaf, styles.page, { borderColor: bookThemes[theme].line }]
  return (
    <View aria-hidden style={styles.swatch}>
      <ThemedSurface theme={theme} surface="paper" scale={0.45} style={pageStyle} />
      <ThemedSurface theme={theme} surface="cover" scale={0.45} style={styles.leaf} />
    </View>
  )
}

const styles = StyleSheet.create({
  swatch: { width: 72, height: 68 },
  leaf: {
    position: 'absolute',
    width: 52,
    height: 68,
    borderTopRightRadius: 8,
    borderBottomRightRadius: 8
  },
  page: { top: 3, right: 0, height: 62, borderWidth: 1 }
})
