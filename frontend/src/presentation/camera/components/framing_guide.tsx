import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { BAR_MAXIMUM_FONT_SCALE, colors, radius, spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'

const CORNER_POSITIONS = [
  { top: 0, left: 0, transform: [{ rotate: '0deg' }] },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] }
]

export interface FramingGuideProps {
  shape: 'sticker' | 'page'
  hint: string
}

export function FramingGuide({ shape, hint }: FramingGuideProps): ReactNode {
  return (
    <View style={styles.layer}>
      <View style={[styles.frame, styles[shape]]}>
        {CORNER_POSITIONS.map((position, index) => (
          <View key={index} style={[styles.corner, position]} />
        ))}
      </View>
      <AppText
        variant="captionMedium"
        align="center"
        color={colors.onPrimary}
        maxFontSizeMultiplier={BAR_MAXIMUM_FONT_SCALE}
        style={styles.hint}
      >
        {hint}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  layer: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
    overflow: 'hidden',
    pointerEvents: 'none'
  },
  // The shadow's spread dims everything outside the frame.
  frame: { borderRadius: radius.card, boxShadow: `0 0 0 600px ${colors.backdrop}` },
  sticker: { aspectRatio: 1.7 },
  page: { flex: 1 },
  corner: {
    position: 'absolute',
    width: 40,
    height: 40,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: radius.card,
    borderColor: colors.highlight
  },
  hint: {
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.row,
    overflow: 'hidden',
    backgroundColor: colors.inverseSurface
  }
})
