import { useId, type ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import Svg, { Defs, G, Path, Pattern, Rect } from 'react-native-svg'

import type { ThemeCode } from '@/domain/book_access'
import { bookThemes } from '@/theme/book_themes'
import { radius } from '@/theme/tokens'

import { SURFACE_PATTERNS } from '../artwork/surface_patterns'

const SPINE_WIDTH = 10

interface ThemedSurfaceProps {
  theme: ThemeCode
  surface: 'paper' | 'cover'
  /** Shrinks the pattern and the spine of a miniature. */
  scale?: number
  style?: StyleProp<ViewStyle>
  children?: ReactNode
}

/** A page or the cover: the theme's colour and pattern, bound along its left edge. */
export function ThemedSurface(props: ThemedSurfaceProps): ReactNode {
  const { theme, surface, scale = 1, style, children } = props
  const patternId = useId()
  const { spine, [surface]: colors } = bookThemes[theme]
  const { tileSize, layers } = SURFACE_PATTERNS[theme]
  const side = tileSize * scale
  const spineWidth = SPINE_WIDTH * scale * (surface === 'cover' ? 2 : 1)

  return (
    <View
      testID={`${surface}-${theme}`}
      style={[styles.surface, { backgroundColor: colors.color, paddingLeft: spineWidth }, style]}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <Pattern id={patternId} width={side} height={side} patternUnits="userSpaceOnUse">
              <G transform={`scale(${scale})`} strokeLinecap="round" strokeLinejoin="round">
                {layers.map(({ path, strokeWidth }, index) => (
                  <Path
                    key={path}
                    d={path}
                    fill={strokeWidth ? 'none' : colors.patternColors[index]}
                    stroke={strokeWidth ? colors.patternColors[index] : 'none'}
                    strokeWidth={strokeWidth}
                  />
                ))}
              </G>
            </Pattern>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
          <Rect width={spineWidth} height="100%" fill={spine} />
        </Svg>
      </View>
      {children}
    </View>
  )
}

export const bookShape = {
  borderTopLeftRadius: 4,
  borderBottomLeftRadius: 4,
  borderTopRightRadius: radius.card,
  borderBottomRightRadius: radius.card
}

const styles = StyleSheet.create({ surface: { ...bookShape, overflow: 'hidden' } })
